import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Resume, ResumeContact, ResumeItem, ResumeSectionKind } from '../../../api/generated';
import { isEndBeforeStart, isNewestFirst, sortNewestFirst } from '../dates';
import type { ItemAddress, ResumeEdit } from '../edits';
import { isLongerThan, MAX_SUMMARY_LENGTH } from '../limits';
import {
  DEFAULT_HEADINGS,
  getHeading,
  isBlank,
  isItemEmpty,
  ITEM_TEXT_FIELDS,
  type ItemSectionKind,
  type ResumeSection,
} from '../sections';
import { hasStandardHeading } from './standardHeadings';
import { checkBullet, findPlaceholder, getOpeningWord } from './textRules';

/** Most serious first. */
export const ATS_RULES = [
  'longBullet',
  'missingName',
  'missingEmail',
  'invalidEmail',
  'missingPhone',
  'placeholder',
  'incompleteJob',
  'endBeforeStart',
  'itemOrder',
  'nonStandardHeading',
  'emptySection',
  'longSummary',
  'unquantifiedBullet',
  'weakOpening',
  'repeatedOpening',
] as const;
export type AtsRule = (typeof ATS_RULES)[number];

export type ContactField = Exclude<keyof ResumeContact, 'links'>;

/** An item's `field` is the name of a text field, `keywords`, `dates` or the id of a bullet. */
export type FindingTarget =
  | { type: 'contact'; field: ContactField }
  | { type: 'section'; kind: ResumeSectionKind; field: 'heading' | 'content' }
  | ({ type: 'item'; field: string } & ItemAddress);

export interface Finding {
  rule: AtsRule;
  target: FindingTarget;
  /** The user's text that the finding is about; empty when the text is missing. */
  excerpt: string;
  /** Set when the correction needs no input from the user. */
  fix?: ResumeEdit;
}

const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_USES_OF_OPENING_WORD = 2;
const CHRONOLOGICAL_KINDS: ItemSectionKind[] = ['experience', 'education', 'volunteering'];

function checkPlaceholder(text: string, target: FindingTarget): Finding[] {
  const excerpt = findPlaceholder(text);
  return excerpt ? [{ rule: 'placeholder', target, excerpt }] : [];
}

function checkContact(contact: ResumeContact): Finding[] {
  const findings = (['fullName', 'headline', 'email', 'phone', 'location'] as const).flatMap(
    field => checkPlaceholder(contact[field], { type: 'contact', field }),
  );
  const addFinding = (rule: AtsRule, field: ContactField): void => {
    findings.push({ rule, target: { type: 'contact', field }, excerpt: contact[field].trim() });
  };
  if (isBlank(contact.fullName)) addFinding('missingName', 'fullName');
  if (isBlank(contact.email)) addFinding('missingEmail', 'email');
  else if (!EMAIL_ADDRESS.test(contact.email.trim())) addFinding('invalidEmail', 'email');
  if (isBlank(contact.phone)) addFinding('missingPhone', 'phone');
  return findings;
}

function checkHeading(section: ResumeSection): Finding[] {
  if (hasStandardHeading(section)) return [];
  const { kind, heading } = section;
  const fix: ResumeEdit = draft => {
    const draftSection = draft.sections.find(other => other.kind === kind);
    if (draftSection) draftSection.heading = DEFAULT_HEADINGS[kind];
  };
  const target = { type: 'section', kind, field: 'heading' } as const;
  return [{ rule: 'nonStandardHeading', target, excerpt: heading, fix }];
}

function findMissingJobField(job: ResumeItem): string | undefined {
  if (isItemEmpty(job)) return undefined;
  const hasDates = job.start !== null && (job.end !== null || job.isCurrent);
  const textField = (['title', 'organization'] as const).find(field => isBlank(job[field]));
  return textField ?? (hasDates ? undefined : 'dates');
}

function checkItem(item: ResumeItem, kind: ItemSectionKind): Finding[] {
  const getTarget = (field: string): FindingTarget => ({
    type: 'item',
    kind,
    itemId: item.id,
    field,
  });
  const findings = [
    ...ITEM_TEXT_FIELDS.flatMap(field => checkPlaceholder(item[field], getTarget(field))),
    ...checkPlaceholder(item.keywords.join(', '), getTarget('keywords')),
  ];
  const excerpt = item.title || item.organization;
  const missingField = kind === 'experience' && findMissingJobField(item);
  if (missingField)
    findings.push({ rule: 'incompleteJob', target: getTarget(missingField), excerpt });
  if (isEndBeforeStart(item))
    findings.push({ rule: 'endBeforeStart', target: getTarget('dates'), excerpt });
  for (const { id, text } of item.bullets) {
    for (const rule of checkBullet(text, kind))
      findings.push({ rule, target: getTarget(id), excerpt: text });
  }
  return findings;
}

/** An edit replaces only the item that it touches, so a keystroke checks one item. */
const getItemFindings = weakMapMemoize(checkItem);

function checkRepeatedOpenings(experience: ResumeItem[]): Finding[] {
  const findings: Finding[] = [];
  const useCountByWord = new Map<string, number>();
  for (const item of experience) {
    for (const { id, text } of item.bullets) {
      const word = getOpeningWord(text).toLowerCase();
      const useCount = (useCountByWord.get(word) ?? 0) + 1;
      useCountByWord.set(word, useCount);
      if (word === '' || useCount <= MAX_USES_OF_OPENING_WORD) continue;
      const target = { type: 'item', kind: 'experience', itemId: item.id, field: id } as const;
      findings.push({ rule: 'repeatedOpening', target, excerpt: text });
    }
  }
  return findings;
}

function checkContent(resume: Resume, section: ResumeSection): Finding[] {
  const { kind } = section;
  const target = { type: 'section', kind, field: 'content' } as const;
  const excerpt = getHeading(section);
  if (kind === 'summary' ? isBlank(resume.summary) : resume[kind].every(isItemEmpty))
    return [{ rule: 'emptySection', target, excerpt }];

  if (kind === 'summary') {
    const findings = checkPlaceholder(resume.summary, target);
    if (isLongerThan(resume.summary, MAX_SUMMARY_LENGTH))
      findings.push({ rule: 'longSummary', target, excerpt: resume.summary });
    return findings;
  }

  const findings = resume[kind].flatMap(item => getItemFindings(item, kind));
  if (CHRONOLOGICAL_KINDS.includes(kind) && !isNewestFirst(resume[kind])) {
    const fix: ResumeEdit = draft => {
      draft[kind] = sortNewestFirst(draft[kind]);
    };
    findings.push({ rule: 'itemOrder', target, excerpt, fix });
  }
  return findings;
}

/** Ordered as `ATS_RULES`, then by position in the resume. */
export function checkResume(resume: Resume): Finding[] {
  const findings = [
    ...checkContact(resume.contact),
    ...resume.sections.flatMap(checkHeading),
    ...resume.sections.flatMap(section => checkContent(resume, section)),
    ...checkRepeatedOpenings(resume.experience),
  ];
  return ATS_RULES.flatMap(rule => findings.filter(finding => finding.rule === rule));
}
