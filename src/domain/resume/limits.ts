import type { Resume, ResumeItem } from '../../api/generated';
import {
  vResume,
  vResumeContact,
  vResumeItem,
  vResumeItems,
  vResumeLine,
  vResumeName,
  vResumeText,
} from '../../api/generated/valibot.gen';
import type { ItemSectionKind } from './sections';

/** A longer bullet is stored as a draft, and blocks the PDF export of an editable resume. */
export const MAX_BULLET_LENGTH = 200;
/** A longer summary is stored and printed, and the editor and the ATS check flag it. */
export const MAX_SUMMARY_LENGTH = 600;

/** The bounds that the record schema declares. */
export const STORAGE_LIMITS = {
  nameLength: vResumeName.pipe[2].requirement,
  lineLength: vResumeLine.pipe[1].requirement,
  textLength: vResumeText.pipe[1].requirement,
  linkCount: vResumeContact.entries.links.pipe[1].requirement,
  bulletCount: vResumeItem.entries.bullets.pipe[1].requirement,
  keywordCount: vResumeItem.entries.keywords.pipe[1].requirement,
} as const;

/** At up to 3 UTF-8 bytes per UTF-16 code unit, this fits the server's 512 kB request limit. */
const MAX_JSON_LENGTH = 160_000;

export function getMaxItemCount(kind: ItemSectionKind): number {
  return (kind === 'experience' ? vResume.entries.experience : vResumeItems).pipe[1].requirement;
}

/** The number of characters that `value` adds to the record. */
export function getStoredLength(value: Resume | ResumeItem): number {
  return JSON.stringify(value).length;
}

export function getExcessLength(resume: Resume): number {
  return Math.max(0, getStoredLength(resume) - MAX_JSON_LENGTH);
}

export function isTooLargeToSync(resume: Resume): boolean {
  return getExcessLength(resume) > 0;
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '_').length;
}

export function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCharacters(text) > maxLength;
}

/** Removes NUL and lone surrogates, which the server refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
