import { findLines, findValue } from './lineTable';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** A rarer word is accepted as typed, but is never the result of a correction. */
const MIN_CORRECTION_FREQUENCY = 3;

/** An edit is an insertion, a deletion, a substitution or a swap of adjacent letters. */
function isWithinEdits(left: string, right: string, editCount: number): boolean {
  if (left === right) return true;
  if (editCount === 0 || Math.abs(left.length - right.length) > editCount) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const isRestWithinEdits = (leftSkip: number, rightSkip: number): boolean =>
    isWithinEdits(left.slice(index + leftSkip), right.slice(index + rightSkip), editCount - 1);
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1) ||
    (isSwap && isRestWithinEdits(2, 2))
  );
}

/** The most frequent word within `editCount` edits that has the same first letter. */
function findCorrection(vocabulary: string, word: string, editCount: number): string | undefined {
  let correction: string | undefined;
  let maxFrequency = MIN_CORRECTION_FREQUENCY - 1;
  for (let length = word.length - editCount; length <= word.length + editCount; length += 1) {
    for (const line of findLines(vocabulary, `${length} ${word.charAt(0)}`)) {
      const tabIndex = line.indexOf('\t');
      const frequency = Number(line.slice(tabIndex + 1));
      if (frequency <= maxFrequency) continue;
      const candidate = line.slice(tabIndex - length, tabIndex);
      if (!isWithinEdits(word, candidate, editCount)) continue;
      correction = candidate;
      maxFrequency = frequency;
    }
  }
  return correction;
}

export function isKnownWord(vocabulary: string, word: string): boolean {
  return findValue(vocabulary, `${word.length} ${word}`) !== undefined;
}

/** Returns `word` unchanged when it is in `vocabulary`, too short, or close to no word. */
export function correctSpelling(vocabulary: string, word: string): string {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || isKnownWord(vocabulary, word)) return word;
  const correction = findCorrection(vocabulary, word, 1);
  if (correction || word.length < MIN_LENGTH_FOR_TWO_EDITS) return correction ?? word;
  return findCorrection(vocabulary, word, 2) ?? word;
}
