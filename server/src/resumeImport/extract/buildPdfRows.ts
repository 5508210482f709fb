import { findDateRange } from '../parse/dates.ts';
import { findHeadingKind } from '../parse/headings.ts';
import { cleanText, createLine, hasListMarker, type Line } from './line.ts';
import { mergeFallbackLetters } from './mergeFallbackLetters.ts';
import type { PdfPage, Point, TextRun } from './readPdfPages.ts';
import { splitColumns } from './splitColumns.ts';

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
  startsWithIcon: boolean;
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
  return groups.map(group => mergeFallbackLetters(group.sort((a, b) => a.left - b.left)));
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

function isMarker({ text }: TextRun): boolean {
  return (
    text.length <= 2 && (hasListMarker(text) || !/[^\s\p{Private_Use}]/u.test(cleanText(text)))
  );
}

/** Separates a heading in the left margin from the text beside it, and a date from a list item. */
function splitMarginLabel(runs: TextRun[], dots: Point[]): TextRun[][] {
  const labelEndIndex = runs.findIndex((run, index) => {
    if (getSeparator(runs[index - 1], run) !== '\t') return false;
    const label = joinRuns(runs.slice(0, index), []).text;
    const isListItem = hasListMarker(run.text) || dots.some(dot => isDotBefore(dot, run));
    return findHeadingKind(label) ?? (isListItem && findDateRange(label));
  });
  return labelEndIndex > 0 ? [runs.slice(0, labelEndIndex), runs.slice(labelEndIndex)] : [runs];
}

/** Inside one field, small capitals change the size, and an accented letter can change the font. */
function isFontChange(previous: TextRun, run: TextRun): boolean {
  if ([previous, run].some(({ text }) => /^\P{ASCII}{1,3}$/u.test(text) && /\p{L}/u.test(text)))
    return false;
  const hasLowerCase = /\p{Ll}/u.test(previous.text + run.text);
  return previous.fontName !== run.fontName || (hasLowerCase && previous.fontSize !== run.fontSize);
}

function joinRuns(runs: TextRun[], dots: Point[]): { text: string; fieldText: string } {
  let text = '';
  let fieldText = '';
  for (const [index, run] of runs.entries()) {
    const previous = runs[index - 1];
    const hasDot = previous && dots.some(dot => dot.x > previous.right && isDotBefore(dot, run));
    const separator = hasDot ? '\t' : getSeparator(previous, run);
    const isWordBoundary = separator !== '' || /^[,:] /.test(run.text);
    const isNewField = isWordBoundary && previous && isFontChange(previous, run);
    text += separator + run.text;
    fieldText += (isNewField ? '\t' : separator) + run.text;
  }
  return { text, fieldText };
}

function createRow(runs: TextRun[], dots: Point[]): Omit<PdfRow, 'pageIndex' | 'columnRight'>[] {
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
    {
      line,
      left: firstRun.left,
      right: lastRun.right,
      baseline: firstRun.baseline,
      lastRun,
      startsWithIcon: firstRun !== runs[0],
    },
  ];
}

export function buildPdfRows(page: PdfPage, pageIndex: number): PdfRow[] {
  return splitColumns(page).flatMap(columnRuns => {
    const columnRight = columnRuns.reduce((right, run) => Math.max(right, run.right), 0);
    return groupByBaseline(columnRuns)
      .flatMap(runs => splitMarginLabel(runs, page.dots))
      .flatMap(runs => createRow(runs, page.dots))
      .filter(row => row.line.text !== '')
      .map(row => ({ ...row, pageIndex, columnRight }));
  });
}
