import * as v from 'valibot';
import type { Resume, ResumeImportResult, ResumeItem } from '../../../api/generated';
import { vResume, vResumeItem } from '../../../api/generated/valibot.gen';
import type { OmittedValue } from '../jsonResume/ObjectReader';
import { readJsonResume } from '../jsonResume/readJsonResume';
import { SECTION_MAPPINGS } from '../jsonResume/sectionMappings';
import { getMaxItemCount, isTooLargeToSync } from '../limits';
import { joinTexts } from '../render/buildOutline';
import { DEFAULT_HEADINGS, ITEM_SECTION_KINDS, listItems } from '../sections';

/** Text of the imported file that the resume does not hold yet. */
export interface PendingText {
  id: string;
  /** The heading that the text stood under, or empty. */
  heading: string;
  text: string;
  reason: 'unplaced' | OmittedValue['reason'];
}

export interface ImportReview {
  /** Holds every job that was found, which may be more than a stored resume can. */
  resume: Resume;
  pendingTexts: PendingText[];
  /** Long bullets that the user chose to keep unchanged. */
  acceptedBulletIds: string[];
}

export const MAX_JOB_COUNT = getMaxItemCount('experience');

function formatValue(value: unknown): string {
  if (typeof value === 'string') return value;
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return JSON.stringify(value);
  return joinTexts(Object.values(value).map(formatValue), '\n');
}

function findHeading(path: string): string {
  const [key] = path.split(/[.[]/);
  const kind = ITEM_SECTION_KINDS.find(candidate => SECTION_MAPPINGS[candidate].key === key);
  return kind ? DEFAULT_HEADINGS[kind] : '';
}

/** `settings` apply unless the file is the app's own export, which has its own. */
export function createReview(
  { resume: source, unplacedTexts }: ResumeImportResult,
  settings: Pick<Resume, 'name' | 'templateId' | 'paperSize'>,
  createId: () => string,
): ImportReview {
  const { resume, omittedValues } = readJsonResume(source, createId, { maxJobCount: Infinity });
  const texts = [
    ...unplacedTexts.map(unplaced => ({ ...unplaced, reason: 'unplaced' as const })),
    ...omittedValues.map(({ path, value, reason }) => ({
      heading: findHeading(path),
      text: formatValue(value),
      reason,
    })),
  ];
  return {
    resume: source.meta ? resume : { ...resume, ...settings },
    pendingTexts: texts.map(text => ({ ...text, id: createId() })),
    acceptedBulletIds: [],
  };
}

export function removePendingText(draft: ImportReview, id: string): void {
  draft.pendingTexts = draft.pendingTexts.filter(text => text.id !== id);
}

export function listExcessJobIds(resume: Resume): string[] {
  return resume.experience.slice(MAX_JOB_COUNT).map(job => job.id);
}

export function excludeItems(resume: Resume, itemIds: string[]): Resume {
  const result = { ...resume };
  for (const kind of ITEM_SECTION_KINDS)
    result[kind] = resume[kind].filter(item => !itemIds.includes(item.id));
  return result;
}

/** The items that the user chooses among. Empty when `resume` can be stored whole and none is excluded. */
export function listChoosableItems(resume: Resume, excludedIds: string[]): ResumeItem[] {
  if (isTooLargeToSync(resume)) return listItems(resume);
  const jobs = resume.experience.length > MAX_JOB_COUNT ? resume.experience : [];
  return listItems(resume).filter(item => jobs.includes(item) || excludedIds.includes(item.id));
}

/** Checks every bound of the record except its size and the number of jobs, which the user settles last. */
export function isWithinStorageLimits(resume: Resume): boolean {
  return (
    v.is(vResume, { ...resume, experience: [] }) && v.is(v.array(vResumeItem), resume.experience)
  );
}

export function formatItemName({ title, organization }: ResumeItem): string {
  return joinTexts([title, organization], ', ');
}
