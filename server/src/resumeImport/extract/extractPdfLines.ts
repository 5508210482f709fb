import { EMAIL, isWebAddress } from '../parse/addresses.ts';
import { findDateRange } from '../parse/dates.ts';
import { findHeadingKind } from '../parse/headings.ts';
import { buildPdfRows, getRunStyle, type PdfRow } from './buildPdfRows.ts';
import { appendContinuation, type Line } from './line.ts';
import { readPdfPages } from './readPdfPages.ts';
import { removeHeadersAndFooters } from './removeHeadersAndFooters.ts';

// Distances between baselines, as multiples of the font size.
const DEFAULT_LINE_SPACING = 1.3;
const MAX_LINE_SPACING = 2.1;
const MIN_EXTRA_GAP = 0.45;
/** A shorter row that fills its column is a list item in a sidebar, not wrapped text. */
const MIN_WRAPPED_LENGTH = 35;

/** The distance between two baselines as a multiple of the font size; 0 across pages or columns. */
function getSpacing(previous: PdfRow, row: PdfRow): number {
  if (previous.pageIndex !== row.pageIndex) return 0;
  return Math.max(0, row.baseline - previous.baseline) / row.line.fontSize;
}

/** The spacing of wrapped text: the smallest between rows of one style. */
function findLineSpacing(rows: PdfRow[]): number {
  const spacings = rows.flatMap((row, index) => {
    const previous = rows[index - 1];
    const isWrapped = previous?.line.style === row.line.style && isRowFull(previous, row);
    return isWrapped && !row.line.isBullet && !previous.line.text.includes('\t')
      ? [getSpacing(previous, row)]
      : [];
  });
  const usableSpacings = spacings.filter(spacing => spacing >= 1 && spacing <= MAX_LINE_SPACING);
  return usableSpacings.length > 0 ? Math.min(...usableSpacings) : DEFAULT_LINE_SPACING;
}

/** True when the first word of `row` would not have fitted at the end of `previous`. */
function isRowFull(previous: PdfRow, row: PdfRow): boolean {
  const firstWordLength = row.line.text.search(/\s|$/);
  const wordWidth = (firstWordLength + 2) * row.line.fontSize * 0.6;
  return previous.right + wordWidth > previous.columnRight;
}

function startsInLowerCase({ line }: PdfRow): boolean {
  return /^\p{Ll}+(?![\p{L}\d]|[.@:]\S)/u.test(line.text);
}

/** A list item's later rows are aligned with its text, or start in the middle of a sentence. */
function continuesListItem(row: PdfRow, previous: PdfRow): boolean {
  if (row.line.text.includes('\t') && findDateRange(row.line.text)) return false;
  const indentation = row.left - previous.left;
  const isAligned = indentation > -1 && indentation < row.line.fontSize * 2;
  if (isRowFull(previous, row)) return isAligned || startsInLowerCase(row);
  // The list may be narrower than its column.
  const filledShare = (previous.right - previous.left) / (previous.columnRight - previous.left);
  const isInsideSentence = filledShare > 0.5 && !previous.line.text.endsWith('.');
  return isAligned && (startsInLowerCase(row) || isInsideSentence);
}

function continuesParagraph(row: PdfRow, previous: PdfRow, paragraph: Line): boolean {
  const [firstWord = ''] = row.line.text.split(' ');
  if (/\t| \|/.test(previous.line.text + row.line.text)) return false;
  if (EMAIL.test(firstWord) || isWebAddress(row.line.text)) return false;
  if (previous.pageIndex !== row.pageIndex && /[.!?]$/.test(paragraph.text)) return false;
  if (paragraph.text.length < MIN_WRAPPED_LENGTH && !startsInLowerCase(row)) return false;
  const isAligned = Math.abs(row.left - previous.left) < 1;
  const isMidSentence = startsInLowerCase(row) && paragraph.text.length >= MIN_WRAPPED_LENGTH;
  return isRowFull(previous, row) || (isAligned && isMidSentence);
}

function isContinuation(row: PdfRow, previous: PdfRow, paragraph: Line, spacing: number): boolean {
  const { line } = row;
  if (line.isBullet || row.startsWithIcon || findHeadingKind(previous.line.text)) return false;
  const isNextColumn = row.pageIndex === previous.pageIndex && row.baseline <= previous.baseline;
  if (isNextColumn || line.fontSize !== previous.lastRun.fontSize) return false;
  if (line.style !== getRunStyle(previous.lastRun) && !startsInLowerCase(row)) return false;
  const maxSpacing =
    paragraph.isBullet || startsInLowerCase(row) ? MAX_LINE_SPACING : spacing * 1.08;
  if (getSpacing(previous, row) > maxSpacing) return false;
  return paragraph.isBullet
    ? continuesListItem(row, previous)
    : continuesParagraph(row, previous, paragraph);
}

function joinWrappedRows(rows: PdfRow[]): Line[] {
  const lineSpacing = findLineSpacing(rows);
  const lines: Line[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = rows[index - 1];
    const paragraph = lines.at(-1);
    if (previous && paragraph && isContinuation(row, previous, paragraph, lineSpacing)) {
      lines[lines.length - 1] = appendContinuation(paragraph, row.line);
    } else {
      const hasGapBefore = !previous || getSpacing(previous, row) > lineSpacing + MIN_EXTRA_GAP;
      lines.push({ ...row.line, hasGapBefore });
    }
  }
  return lines;
}

export async function extractPdfLines(file: Buffer): Promise<Line[]> {
  const pages = await readPdfPages(file);
  return joinWrappedRows(removeHeadersAndFooters(pages.flatMap(buildPdfRows), pages));
}
