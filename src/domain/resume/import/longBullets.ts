import type { Resume, ResumeBullet, ResumeItem } from '../../../api/generated';
import { splitLines } from '../edits';
import { isLongerThan, MAX_BULLET_LENGTH } from '../limits';
import { listItems } from '../sections';

export interface LongBullet extends ResumeBullet {
  item: ResumeItem;
}

/** Requires a word of four letters or a figure before a full stop, which excludes "Inc." and "U.S.". */
const SENTENCE_END = /((?:[a-z]{4}|[\d%)])[.!?])\s+(?=[A-ZÀ-Þ])|;\s+/g;

export function listLongBullets(resume: Resume): LongBullet[] {
  return listItems(resume).flatMap(item =>
    item.bullets
      .filter(bullet => isLongerThan(bullet.text, MAX_BULLET_LENGTH))
      .map(bullet => ({ ...bullet, item })),
  );
}

/** Puts each sentence of `text` on a line of its own. */
export function separateSentences(text: string): string {
  return text.replace(SENTENCE_END, '$1\n');
}

/** Replaces a bullet with one bullet per line of `text`, so blank text removes it. */
export function replaceBullet(
  draft: Resume,
  bulletId: string,
  text: string,
  createId: () => string,
): void {
  for (const item of listItems(draft)) {
    const index = item.bullets.findIndex(bullet => bullet.id === bulletId);
    if (index >= 0)
      item.bullets.splice(
        index,
        1,
        ...splitLines(text).map(line => ({ id: createId(), text: line })),
      );
  }
}
