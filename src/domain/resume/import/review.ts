import * as v from 'valibot';
import type { Resume, ResumeImportResult, ResumeItem } from '../../../api/generated';
import { vResume, vResumeItem } from '../../../api/generated/valibot.gen';
import { joinTexts } from '../../text/joinTexts';
import type { OmittedValue } from '../jsonResume/ObjectReader';
import { readJsonResume } from '../jsonResume/readJsonResume';
import { SECTION_MAPPINGS } from '../jsonResume/sectionMappings';
import { getMaxItemCount, isTooLargeToSync } from '../limits';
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
  /** Long bullets that the user chose to shorten after saving. */
  deferredBulletIds: string[];
}

export const MAX_JOB_COUNT = getMaxItemCount('experience');
const KEY_SEPARATOR = ' › ';

function formatValue(value: unknown): string {
  if (typeof value === 'string') return value;
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return JSON.stringify(value);
  return joinTexts(Object.values(value).map(formatValue), '\n');
}

function findSectionHeading(key: string | undefined): string | undefined {
  const kind = ITEM_SECTION_KINDS.find(candidate => SECTION_MAPPINGS[candidate].key === key);
  return kind && DEFAULT_HEADINGS[kind];
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Gives "Experience › Start date" for the JSON Resume keys "work › startDate". */
function formatKeyPath(path: string): string {
  const formatKey = (key: string): string =>
    capitalizeText(key.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase());
  return path
    .split(KEY_SEPARATOR)
    .filter(key => key !== 'basics')
    .map(key => findSectionHeading(key) ?? formatKey(key))
    .join(KEY_SEPARATOR);
}

/** `settings` apply unless the file is the app's own export, which has its own. */
export function createReview(
  { format, resume: source, unplacedTexts }: ResumeImportResult,
  settings: Pick<Resume, 'name' | 'templateId' | 'paperSize'>,
  createId: () => string,
): ImportReview {
  const { resume, omittedValues } = readJsonResume(source, createId, { maxJobCount: Infinity });
  const texts = [
    ...unplacedTexts.map(({ heading, text }) => ({
      heading: format === 'json' ? formatKeyPath(heading) : capitalizeText(heading),
      text,
      reason: 'unplaced' as const,
    })),
    ...omittedValues.map(({ path, value, reason }) => ({
      heading: findSectionHeading(path.split(/[.[]/)[0]) ?? '',
      text: formatValue(value),
      reason,
    })),
  ];
  return {
    resume: source.meta ? resume : { ...resume, ...settings },
    pendingTexts: texts.map(text => ({ ...text, id: createId() })),
    deferredBulletIds: [],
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
