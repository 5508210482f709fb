import { findHeadingKind } from '../parse/headings.ts';
import { createLine, hasListMarker, type Line } from './line.ts';
import type { PdfPage, Point, TextRun } from './readPdfPages.ts';

/** One printed line. */
export interface PdfRow {
  line: Line;
  pageIndex: number;
  /** Where the text starts, after any list marker. */
  left: number;
  right: number;
  baseline: number;
  /** The right edge of the column that holds the row. */
  columnRight: number;
  lastRun: TextRun;
}

// Distances, as multiples of the font size.
const MIN_SPACE_WIDTH = 0.12;
const MIN_TAB_WIDTH = 0.9;
const MAX_BASELINE_OFFSET = 0.45;
const MAX_MARKER_DISTANCE = 2.5;

export const getRunStyle = (run: TextRun): string => `${run.fontName} ${run.fontSize}`;

function groupByBaseline(runs: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const run of runs.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.at(-1) ?? [];
    const [first] = group;
    const maxOffset = MAX_BASELINE_OFFSET * Math.max(run.fontSize, first?.fontSize ?? 0);
    if (first && run.baseline - first.baseline <= maxOffset) group.push(run);
    else groups.push([run]);
  }
  return groups.map(group => group.sort((a, b) => a.left - b.left));
}

function getSeparator(previous: TextRun | undefined, run: TextRun): string {
  const gap = previous
    ? (run.left - previous.right) / Math.max(run.fontSize, previous.fontSize)
    : 0;
  if (gap >= MIN_TAB_WIDTH) return '\t';
  return gap >= MIN_SPACE_WIDTH ? ' ' : '';
}

function isDotBefore({ x, y }: Point, run: TextRun): boolean {
  const isOnRow = y <= run.baseline && y >= run.baseline - run.fontSize * 0.7;
  return isOnRow && x < run.left && x >= run.left - MAX_MARKER_DISTANCE * run.fontSize;
}

/** Separates a heading in the left margin from the text beside it. */
function splitMarginHeading(runs: TextRun[]): TextRun[][] {
  const tabIndex = runs.findIndex((run, index) => getSeparator(runs[index - 1], run) === '\t');
  const firstCell = runs.slice(0, Math.max(tabIndex, 0));
  const isHeading = findHeadingKind(firstCell.map(run => run.text).join(' '));
  return isHeading ? [firstCell, runs.slice(tabIndex)] : [runs];
}

function joinRuns(runs: TextRun[], dots: Point[]): { text: string; fieldText: string } {
  let text = '';
  let fieldText = '';
  for (const [index, run] of runs.entries()) {
    const previous = runs[index - 1];
    const hasDot = previous && dots.some(dot => dot.x > previous.right && isDotBefore(dot, run));
    const separator = hasDot ? '\t' : getSeparator(previous, run);
    const isNewField = separator && previous && getRunStyle(previous) !== getRunStyle(run);
    text += separator + run.text;
    fieldText += (isNewField ? '\t' : separator) + run.text;
  }
  return { text, fieldText };
}

function createRow(runs: TextRun[], dots: Point[]): Omit<PdfRow, 'pageIndex' | 'columnRight'>[] {
  const isMarker = ({ text }: TextRun): boolean =>
    text.length <= 2 && (hasListMarker(text) || /\p{Private_Use}/u.test(text));
  const firstRun = runs.find(run => !isMarker(run));
  const lastRun = runs.at(-1);
  if (!firstRun || !lastRun) return [];
  const line = createLine({
    ...joinRuns(runs, dots),
    style: getRunStyle(firstRun),
    fontSize: firstRun.fontSize,
    isBold: firstRun.isBold,
    isBullet: dots.some(dot => isDotBefore(dot, firstRun)),
  });
  return [
    { line, left: firstRun.left, right: lastRun.right, baseline: firstRun.baseline, lastRun },
  ];
}

/**
 * A second column starts at a section heading away from the left margin, when no text below that
 * heading crosses its left edge. Text above the columns, such as a wide name, is read first.
 */
function splitColumns({ runs, width }: PdfPage): TextRun[][] {
  const headings = runs.filter(run => findHeadingKind(run.text));
  for (const heading of headings) {
    const gutter = heading.left - heading.fontSize;
    if (gutter < width * 0.2 || !headings.some(other => other.right < gutter)) continue;
    const crossingRuns = runs.filter(run => run.left < gutter && run.right > gutter);
    const top = Math.max(0, ...crossingRuns.map(run => run.baseline));
    const columnRuns = runs.filter(run => run.baseline > top);
    const leftRuns = columnRuns.filter(run => run.left < gutter);
    const hasLeftContent = leftRuns.length > 2 * headings.length;
    if (top >= heading.baseline || !hasLeftContent) continue;
    const rightRuns = columnRuns.filter(run => run.left >= gutter);
    const columns = [leftRuns, rightRuns].sort((a, b) => getTitleSize(b) - getTitleSize(a));
    return [runs.filter(run => run.baseline <= top), ...columns];
  }
  return [runs];
}

/** The column with the largest text has the name, so it is read first. */
function getTitleSize(runs: TextRun[]): number {
  return runs.reduce((size, run) => Math.max(size, run.fontSize), 0);
}

export function buildPdfRows(page: PdfPage, pageIndex: number): PdfRow[] {
  return splitColumns(page).flatMap(columnRuns => {
    const columnRight = columnRuns.reduce((right, run) => Math.max(right, run.right), 0);
    return groupByBaseline(columnRuns)
      .flatMap(splitMarginHeading)
      .flatMap(runs => createRow(runs, page.dots))
      .filter(row => row.line.text !== '')
      .map(row => ({ ...row, pageIndex, columnRight }));
  });
}
