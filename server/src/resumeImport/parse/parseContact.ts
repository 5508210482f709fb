import { replaceTabs, type Line } from '../extract/line.ts';
import type { JsonResume } from '../schemas.ts';
import { EMAIL, WEB_ADDRESS } from './addresses.ts';
import { findDateRange } from './dates.ts';
import { isProse, splitFields } from './fields.ts';
import { isLocation } from './isLocation.ts';
import { JOB_TITLE_WORD } from './vocabulary.ts';

type Basics = NonNullable<JsonResume['basics']>;

const PHONE = /(?<![\w/])\(?\+?\d[\d ().‑–/-]{5,}\d(?: ?(?:x|ext\.?) ?\d+)?(?!\w)/;
const FIELD_LABEL =
  /^(?:e-?mail|(?:tele|cell |mobile )?phone|tel|mobile|cell|address|location|website|web|name)\b\.?(?::\s*|$)|^[empt]:\s*/i;
const SOCIAL_PROFILE =
  /^(linkedin|github|gitlab|twitter|x|instagram|behance|dribbble): (@?[\w.-]+)$/i;
const NON_ADDRESS =
  /[:@]|^\P{L}*$|^(linkedin|github|portfolio)$|\b(citizen|visa|years?|available|relocat\w+)\b/iu;
const MAX_HEADLINE_LENGTH = 60;
const MAX_DETAILS_LENGTH = 1000;
const DOCUMENT_TITLE = /^(r[eé]sum[eé]|curriculum vitae|cv)$/i;

function findPhone(text: string): string | undefined {
  const phone = PHONE.exec(text)?.[0];
  const digitCount = phone?.replace(/\D/g, '').length ?? 0;
  const isDate = findDateRange(text)?.text === phone;
  const isPostalCode = /^\d{5}-\d{4}$/.test(phone ?? '');
  return digitCount >= 7 && digitCount <= 18 && !isDate && !isPostalCode ? phone : undefined;
}

function isPossibleName(text: string): boolean {
  const isNameText = /^\p{L}[\p{L}\p{M} .,'’"“”()-]*$/u.test(text) && text.split(' ').length <= 7;
  return isNameText && !DOCUMENT_TITLE.test(text) && !WEB_ADDRESS.test(text);
}

/** The name is the largest text, or the first among texts of one size. */
function findName(lines: Line[]): string | undefined {
  const candidates = lines.flatMap(({ text, fieldText, fontSize }) => {
    // A name can change weight between its words, and a title can follow it in another font.
    const [firstField = '', secondField = ''] = splitFields(fieldText);
    const field = JOB_TITLE_WORD.test(secondField) ? firstField : (splitFields(text)[0] ?? '');
    const name = field.replace(FIELD_LABEL, '');
    return isPossibleName(name) ? [{ name, fontSize }] : [];
  });
  return candidates.sort((a, b) => b.fontSize - a.fontSize)[0]?.name;
}

function addLink(basics: Basics, url: string, network: string): void {
  if (!network && !basics.url && !basics.profiles) basics.url = url;
  else (basics.profiles ??= []).push({ network: network || undefined, url });
}

/** Moves an email address, a link and a phone number from `field` to `basics`; returns the rest. */
function extractContactDetails(field: string, basics: Basics): string {
  let remainder = field.replace(FIELD_LABEL, '');
  const email = EMAIL.exec(remainder)?.[0];
  if (email && (basics.email ??= email) === email) remainder = remainder.replace(email, '\t');

  const url = EMAIL.test(remainder) ? undefined : WEB_ADDRESS.exec(remainder)?.[0];
  if (url) {
    const [before = '', after = ''] = remainder.split(url, 2);
    const [labelText = '', network = ''] = /([^\t:,]+):\s*$/.exec(before) ?? [];
    addLink(basics, url, network.trim());
    return extractContactDetails(`${before.replace(labelText, '')}\t${after}`, basics);
  }

  const phone = findPhone(remainder);
  if (phone && (basics.phone ??= phone) === phone) remainder = remainder.replace(phone, '\t');
  return remainder;
}

/** True for a line that has only an email address or a phone number, in any section. */
export function isContactLine({ text }: Line): boolean {
  const value = text.replace(FIELD_LABEL, '');
  return EMAIL.exec(value)?.[0] === value || findPhone(value) === value;
}

function endsWithLocation(field: string): boolean {
  return isLocation(field.split(', ').slice(-2).join(', '));
}

function removeName(text: string, name = ''): string {
  return text.replace(FIELD_LABEL, '').startsWith(name) ? text.replace(name, '') : text;
}

/** Returns false when `basics` has no free property for `field`. */
function assignField(field: string, basics: Basics, mayBeAddress: boolean): boolean {
  const [, network, username] = SOCIAL_PROFILE.exec(field) ?? [];
  if (network) (basics.profiles ??= []).push({ network, username });
  else if (!basics.label && JOB_TITLE_WORD.test(field)) basics.label = field;
  else if (!basics.location && mayBeAddress && !NON_ADDRESS.test(field))
    basics.location = { address: field };
  else return false;
  return true;
}

/** Adds the line's fields to `basics`, and returns those that were not assigned. */
function addContactLine(text: string, basics: Basics): string[] {
  const hasDetails = EMAIL.test(text) || findPhone(text) !== undefined;
  if (!hasDetails && isProse(text) && text.length > MAX_HEADLINE_LENGTH) {
    basics.summary = [basics.summary, replaceTabs(text)].filter(Boolean).join('\n');
    return [];
  }
  if (text.length > MAX_DETAILS_LENGTH) return [text];
  const fields = splitFields(text)
    .flatMap(field => splitFields(extractContactDetails(field, basics)))
    .filter(field => !DOCUMENT_TITLE.test(field) && field.replace(FIELD_LABEL, '') !== '');
  const location = fields.find(endsWithLocation);
  const isDetailsLine = hasDetails || FIELD_LABEL.test(text) || !!(basics.email ?? basics.label);
  if (!isDetailsLine && !location && fields.length > 0 && !WEB_ADDRESS.test(text)) {
    basics.label = replaceTabs(text).replace(/^[\s,|–—-]+/, '');
    return [];
  }
  return fields.filter(
    field => !assignField(field, basics, location ? field === location : isDetailsLine),
  );
}

/** Reads the lines above the first heading and those of a Contact section. */
export function parseContact(lines: Line[]): { basics: Basics; unplacedTexts: string[] } {
  const basics: Basics = { name: findName(lines) };
  const unplacedTexts = lines.flatMap(({ text }) =>
    addContactLine(removeName(text, basics.name), basics),
  );
  return { basics, unplacedTexts };
}
