import { replaceTabs, type Line } from '../extract/line.ts';
import { isWebAddress } from './addresses.ts';
import { findDateRange, type DateRange } from './dates.ts';
import { splitFields } from './fields.ts';
import { isLocation } from './isLocation.ts';
import { hasEntryDate, isHeaderLine, isLinkLine, MAX_HEADER_LINE_COUNT } from './splitEntries.ts';

/** The parts of a job, degree or other entry, before its names are classified. */
export interface Entry {
  /** The title, the organization and any other header fields, in reading order. */
  names: string[];
  dates?: DateRange;
  location?: string;
  url?: string;
  paragraphs: string[];
  bullets: string[];
}

/** Splits `Acme, Austin, TX` and `Acme (Remote)` into the name and the location. */
function splitLocation(field: string): [name: string, location?: string] {
  const [, name = '', parenthesized = ''] = /^(.+?) \((.+)\)$/.exec(field) ?? [];
  if (isLocation(parenthesized)) return [name, parenthesized];
  const parts = field.split(', ');
  const tail = parts.slice(-2).join(', ');
  if (parts.length > 2 && isLocation(tail)) return [parts.slice(0, -2).join(', '), tail];
  if (isLocation(field)) return ['', field];
  const last = parts.at(-1) ?? '';
  return parts.length > 1 && isLocation(last) ? [parts.slice(0, -1).join(', '), last] : [field];
}

function addHeaderLine(entry: Entry, line: Line): void {
  const dates = !entry.dates && hasEntryDate(line) ? findDateRange(line.fieldText) : undefined;
  entry.dates ??= dates;
  for (const field of splitFields(dates?.remainder ?? line.fieldText)) {
    // After both names, `Pune, Maharashtra, India` cannot be an employer with its location.
    const isWholeLocation = entry.names.length >= 2 && isLocation(field);
    const parts = isWholeLocation ? ['', field] : splitLocation(field);
    const [name = '', location] = entry.location ? [field] : parts;
    entry.location ??= location;
    const isUrl = isWebAddress(name) && /^(http|www)|\//.test(name);
    if (isUrl && !entry.url) entry.url = name;
    else if (name && !/^(at|@|in|((issued|awarded|published) )?by)$/i.test(name))
      entry.names.push(name);
  }
}

/** Past its two names, a header only continues with its date or location. */
function continuesHeader(entry: Entry, line: Line, laterLines: Line[]): boolean {
  if (!isHeaderLine(line) || /^(gpa|grade|score)\b/i.test(line.text)) return false;
  if (entry.names.length < 2) return true;
  if (!entry.dates && [line, ...laterLines].some(hasEntryDate)) return true;
  return !entry.location && splitFields(line.fieldText).some(isLocation);
}

export function parseEntry(lines: Line[]): Entry {
  const entry: Entry = { names: [], paragraphs: [], bullets: [] };
  let isInHeader = true;
  for (const [index, line] of lines.entries()) {
    const laterLines = lines.slice(index + 1, MAX_HEADER_LINE_COUNT);
    const isLink = index > 0 && isLinkLine(line) && !entry.url;
    const isFirstName = index === 0 && !line.isBullet && line.text.length < 120;
    isInHeader &&= isFirstName || isLink || continuesHeader(entry, line, laterLines);
    if (isLink && (entry.names.length > 1 || !isInHeader || /^(http|www)/.test(line.text)))
      entry.url = line.text;
    else if (isInHeader || (!entry.dates && hasEntryDate(line))) addHeaderLine(entry, line);
    else (line.isBullet ? entry.bullets : entry.paragraphs).push(replaceTabs(line.text));
  }
  return entry;
}
