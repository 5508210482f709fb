import { findHeadingKind } from '../parse/headings.ts';
import type { PdfPage, TextRun } from './readPdfPages.ts';

const MIN_COLUMN_SHARE = 0.2;
const MIN_ALIGNED_RUN_COUNT = 4;

function getLargestFontSize(runs: TextRun[]): number {
  return runs.reduce((size, run) => Math.max(size, run.fontSize), 0);
}

/**
 * Returns the runs of each column in reading order. A page has two columns when section headings
 * stand on both sides of a gutter that no text crosses. Text above the columns is read first, then
 * the column with the larger text, which holds the name.
 */
export function splitColumns({ runs, width }: PdfPage): TextRun[][] {
  const headings = runs.filter(run => findHeadingKind(run.text));
  // A heading can be indented from its column's edge, such as by an icon.
  const candidates = headings.flatMap(heading =>
    [1, heading.fontSize * 2].map(offset => ({ heading, gutter: heading.left - offset })),
  );
  for (const { heading, gutter } of candidates) {
    const top = runs
      .filter(run => run.left < gutter && run.right > gutter)
      .reduce((baseline, run) => Math.max(baseline, run.baseline), 0);
    const leftRuns = runs.filter(run => run.baseline > top && run.left < gutter);
    const rightRuns = runs.filter(run => run.baseline > top && run.left >= gutter);
    const alignedRuns = rightRuns.filter(run => run.left < heading.left + 1);
    const leftHeadingCount = leftRuns.filter(run => headings.includes(run)).length;
    const isGutter =
      gutter >= width * MIN_COLUMN_SHARE &&
      rightRuns.includes(heading) &&
      alignedRuns.length >= MIN_ALIGNED_RUN_COUNT &&
      leftHeadingCount > 0 &&
      leftRuns.length > 2 * leftHeadingCount;
    if (!isGutter) continue;
    const columns = [leftRuns, rightRuns].sort(
      (a, b) => getLargestFontSize(b) - getLargestFontSize(a),
    );
    return [runs.filter(run => run.baseline <= top), ...columns];
  }
  return [runs];
}
