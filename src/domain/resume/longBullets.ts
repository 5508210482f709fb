import type { Resume, ResumeBullet, ResumeItem } from '../../api/generated';
import { splitLines } from './edits';
import { isLongerThan, MAX_BULLET_LENGTH } from './limits';
import { ITEM_SECTION_KINDS, listItems, type ItemSectionKind } from './sections';

export interface LongBullet extends ResumeBullet {
  kind: ItemSectionKind;
  item: ResumeItem;
}

/** Requires a word of four letters or a figure before a period, which excludes "Inc." and "U.S.". */
const SENTENCE_END = /((?:[a-z]{4}|[\d%)])[.!?])\s+(?=[A-ZÀ-Þ])|;\s+/g;

export function listLongBullets(resume: Resume): LongBullet[] {
  return ITEM_SECTION_KINDS.flatMap(kind =>
    resume[kind].flatMap(item =>
      item.bullets
        .filter(bullet => isLongerThan(bullet.text, MAX_BULLET_LENGTH))
        .map(bullet => ({ ...bullet, kind, item })),
    ),
  );
}

/** A line break inside a sentence, as in text copied from a PDF, becomes a space. */
export function splitSentences(text: string): string[] {
  return splitLines(text.replace(/\s+/g, ' ').replace(SENTENCE_END, '$1\n'));
}

/** Replaces a bullet with one bullet per element of `texts`, so an empty list removes it. */
export function replaceBullet(
  draft: Resume,
  bulletId: string,
  texts: string[],
  createId: () => string,
): void {
  for (const item of listItems(draft)) {
    const index = item.bullets.findIndex(bullet => bullet.id === bulletId);
    if (index >= 0) item.bullets.splice(index, 1, ...texts.map(text => ({ id: createId(), text })));
  }
}
