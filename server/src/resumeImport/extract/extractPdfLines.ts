import { findDateRange } from '../parse/dates.ts';
import { findHeadingKind } from '../parse/headings.ts';
import { buildPdfRows, getRunStyle, type PdfRow } from './buildPdfRows.ts';
import { appendContinuation, isPageNumber, type Line } from './line.ts';
import { readPdfPages, type PdfPage } from './readPdfPages.ts';

/** The share of the page height, at the top and at the bottom, that can hold a header or footer. */
const MARGIN_SHARE = 0.09;

/** Removes page numbers, and margin text that repeats an earlier page's or the first line. */
function removeHeadersAndFooters(rows: PdfRow[], pages: PdfPage[]): PdfRow[] {
  const marginRows = rows.filter(({ baseline, pageIndex }) => {
    const position = baseline / (pages[pageIndex]?.height ?? 1);
    return position < MARGIN_SHARE || position > 1 - MARGIN_SHARE;
  });
  const maskNumbers = (row: PdfRow): string => row.line.text.replace(/\b\d{1,2}\b/g, '#');
  const isRepeated = (row: PdfRow): boolean =>
    marginRows.some(
      other =>
        other.pageIndex !== row.pageIndex &&
        Math.abs(other.baseline - row.baseline) < 1 &&
        maskNumbers(other) === maskNumbers(row),
    );
  const isRunningText = (row: PdfRow): boolean => {
    const { text, isBullet } = row.line;
    if (text.split(/\t| [|·•–—-] /).some(isPageNumber) || /\bpage \d+\b/i.test(text)) return true;
    const isLetterhead = row.pageIndex === 0 && rows.indexOf(row) < 3;
    return !isBullet && !isLetterhead && isRepeated(row);
  };
  const removedRows = new Set(marginRows.filter(isRunningText));
  return rows.filter(row => !removedRows.has(row));
}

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
  return Math.min(1.8, ...spacings.filter(spacing => spacing >= 1));
}

/** True when the first word of `row` would not have fitted at the end of `previous`. */
function isRowFull(previous: PdfRow, row: PdfRow): boolean {
  const firstWordLength = row.line.text.search(/\s|$/);
  const wordWidth = (firstWordLength + 2) * row.line.fontSize * 0.6;
  return previous.right + wordWidth > previous.columnRight;
}

function isContinuation(row: PdfRow, previous: PdfRow, paragraph: Line, spacing: number): boolean {
  const { line } = row;
  if (line.isBullet || findHeadingKind(previous.line.text)) return false;
  if (line.fontSize !== previous.lastRun.fontSize) return false;
  const startsInLowerCase = /^\p{Ll}+\b(?![.@:]\S)/u.test(line.text);
  const maxSpacing = startsInLowerCase ? Math.max(1.8, spacing * 1.1) : spacing * 1.08;
  if (getSpacing(previous, row) > maxSpacing) return false;

  const isFull = isRowFull(previous, row);
  if (line.style !== getRunStyle(previous.lastRun) && !(isFull && startsInLowerCase)) return false;
  const indentation = row.left - previous.left;
  if (paragraph.isBullet) {
    const isHanging = indentation > -1 && indentation < line.fontSize * 2;
    const isDated = line.text.includes('\t') && findDateRange(line.text);
    return !isDated && (isFull ? isHanging || startsInLowerCase : isHanging && startsInLowerCase);
  }
  if (/\t/.test(previous.line.text + line.text)) return false;
  if (previous.pageIndex !== row.pageIndex && /[.!?]$/.test(paragraph.text)) return false;
  return isFull || (startsInLowerCase && Math.abs(indentation) < 1 && paragraph.text.length > 40);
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
      const hasGapBefore = !previous || getSpacing(previous, row) > lineSpacing + 0.45;
      lines.push({ ...row.line, hasGapBefore });
    }
  }
  return lines;
}

export async function extractPdfLines(file: Buffer): Promise<Line[]> {
  const pages = await readPdfPages(file);
  return joinWrappedRows(removeHeadersAndFooters(pages.flatMap(buildPdfRows), pages));
}
