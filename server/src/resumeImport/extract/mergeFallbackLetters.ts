import type { TextRun } from './readPdfPages.ts';

/** Replaces the space nearest to the position of `letters`. A following capital starts a word. */
function insertLetters(outerRun: TextRun, letters: TextRun): TextRun | undefined {
  const estimatedIndex =
    ((letters.left - outerRun.left) / (outerRun.right - outerRun.left)) * outerRun.text.length;
  const [spaceIndex] = Array.from(outerRun.text.matchAll(/ /g), match => match.index).sort(
    (a, b) => Math.abs(a - estimatedIndex) - Math.abs(b - estimatedIndex),
  );
  if (spaceIndex === undefined) return undefined;
  const [before, after] = [outerRun.text.slice(0, spaceIndex), outerRun.text.slice(spaceIndex + 1)];
  const joinWords = (left: string, right: string): string =>
    /\p{Ll}$/u.test(left) && /^\p{Lu}/u.test(right) ? `${left} ${right}` : left + right;
  return { ...outerRun, text: joinWords(joinWords(before, letters.text), after) };
}

/**
 * LibreOffice leaves a gap for each letter that a font lacks, and draws the letter there later in
 * another font. So `Nguyễn` arrives as the runs `Nguy n` and `ễ`. `runs` is one row, left to right.
 */
export function mergeFallbackLetters(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const outerRun = mergedRuns.at(-1);
    const isInsideOuterRun =
      outerRun && run.right < outerRun.right && /^\p{L}{1,3}$/u.test(run.text);
    const mergedRun = isInsideOuterRun ? insertLetters(outerRun, run) : undefined;
    if (mergedRun) mergedRuns[mergedRuns.length - 1] = mergedRun;
    else mergedRuns.push(run);
  }
  return mergedRuns;
}
