import type { TextRun } from './readPdfPages.ts';

/** Replaces the space nearest to the position of `letters`. A following capital starts a word. */
function insertLetters(host: TextRun, letters: TextRun): TextRun | undefined {
  const estimatedIndex = ((letters.left - host.left) / (host.right - host.left)) * host.text.length;
  const [spaceIndex] = Array.from(host.text.matchAll(/ /g), match => match.index).sort(
    (a, b) => Math.abs(a - estimatedIndex) - Math.abs(b - estimatedIndex),
  );
  if (spaceIndex === undefined) return undefined;
  const [before, after] = [host.text.slice(0, spaceIndex), host.text.slice(spaceIndex + 1)];
  const joinWords = (left: string, right: string): string =>
    /\p{Ll}$/u.test(left) && /^\p{Lu}/u.test(right) ? `${left} ${right}` : left + right;
  return { ...host, text: joinWords(joinWords(before, letters.text), after) };
}

/**
 * LibreOffice leaves a gap for each letter that a font lacks, and draws the letter there later in
 * another font. So `Nguyễn` arrives as the runs `Nguy n` and `ễ`. `runs` is one row, left to right.
 */
export function mergeFallbackLetters(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const host = mergedRuns.at(-1);
    const isInsideHost = host && run.right < host.right && /^\p{L}{1,3}$/u.test(run.text);
    const mergedRun = isInsideHost ? insertLetters(host, run) : undefined;
    if (mergedRun) mergedRuns[mergedRuns.length - 1] = mergedRun;
    else mergedRuns.push(run);
  }
  return mergedRuns;
}
