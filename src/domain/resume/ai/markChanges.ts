import { diffArrays } from 'diff';

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

/** A word keeps the whitespace after it. Splitting at spaces keeps `1,200` and `18%` whole, in any script. */
function splitWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

function normalizeWord(word: string): string {
  return word.trim().replace(/[.,;:]$/, '');
}

/** Splits `text` into runs of words, and marks those that `otherText` does not have in that position. */
export function markChanges(text: string, otherText: string): TextSegment[] {
  return diffArrays(splitWords(otherText), splitWords(text), {
    comparator: (left, right) => normalizeWord(left) === normalizeWord(right),
  })
    .filter(change => !change.removed)
    .map(change => ({ text: change.value.join(''), isChanged: change.added }));
}
