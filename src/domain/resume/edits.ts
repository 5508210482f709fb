import type { Resume, ResumeBullet, ResumeItem } from '../../api/generated';
import { STORAGE_LIMITS } from './limits';
import type { ItemSectionKind, ResumeSection } from './sections';

/** Mutates an Immer draft of the stored resume, so the fields that it does not touch survive. */
export type ResumeEdit = (draft: Resume) => void;

export interface ItemAddress {
  kind: ItemSectionKind;
  itemId: string;
}

const LIST_MARKER = /^\s*(?:[•●▪◦·]|[-*–]\s)\s*/;
const LINE_BREAK_BEFORE_MARKER = /\s*\n(?=\s*(?:[•●▪◦·]|[-*–]\s))/;
const KEYWORD = /(?:\([^()]*\)|[^,;\n])+/g;

export function findItem(resume: Resume, { kind, itemId }: ItemAddress): ResumeItem | undefined {
  return resume[kind].find(item => item.id === itemId);
}

export function findBullet(
  resume: Resume,
  address: ItemAddress,
  bulletId: string,
): ResumeBullet | undefined {
  return findItem(resume, address)?.bullets.find(bullet => bullet.id === bulletId);
}

/** Does nothing when either index is outside `list`. */
export function moveElement(list: unknown[], fromIndex: number, toIndex: number): void {
  if ([fromIndex, toIndex].some(index => index < 0 || index >= list.length)) return;
  list.splice(toIndex, 0, ...list.splice(fromIndex, 1));
}

/** A pasted list becomes one bullet per list marker, unless that exceeds `STORAGE_LIMITS.bulletCount`. */
export function setBulletText(
  item: ResumeItem,
  bulletId: string,
  text: string,
  createId: () => string,
): void {
  const index = item.bullets.findIndex(bullet => bullet.id === bulletId);
  const bullet = item.bullets[index];
  if (!bullet) return;
  const [firstText = '', ...otherTexts] = text
    .split(LINE_BREAK_BEFORE_MARKER)
    .map(part => part.replace(LIST_MARKER, ''));
  const isWithinLimit = item.bullets.length + otherTexts.length <= STORAGE_LIMITS.bulletCount;
  bullet.text = isWithinLimit ? firstText : text;
  if (isWithinLimit)
    item.bullets.splice(index + 1, 0, ...otherTexts.map(part => ({ id: createId(), text: part })));
}

/** The lines of `text` that are not blank, without their list markers. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.replace(LIST_MARKER, '').trim())
    .filter(Boolean);
}

/** Splits at commas, semicolons and line breaks outside parentheses. */
export function parseKeywords(text: string): string[] {
  return (text.match(KEYWORD) ?? []).map(keyword => keyword.trim()).filter(Boolean);
}

/** Does nothing when the resume already has the section. */
export function insertSection(
  draft: Resume,
  section: ResumeSection,
  index = draft.sections.length,
): void {
  if (!draft.sections.some(({ kind }) => kind === section.kind))
    draft.sections.splice(index, 0, section);
}
