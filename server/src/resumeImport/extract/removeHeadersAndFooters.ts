import { splitFields } from '../parse/fields.ts';
import type { PdfRow } from './buildPdfRows.ts';
import { isPageNumber } from './line.ts';
import type { PdfPage } from './readPdfPages.ts';

/** The share of the page height, at the top and at the bottom, that can hold a header or footer. */
const MARGIN_SHARE = 0.15;

function hasPageNumber({ line, pageIndex }: PdfRow): boolean {
  const isOwnNumber = (field: string): boolean =>
    isPageNumber(field) && Number(/\d+/.exec(field)?.[0]) === pageIndex + 1;
  return splitFields(line.text).some(isOwnNumber) || /\bpage \d+( of \d+)?$/i.test(line.text);
}

/** Removes margin rows with a page number, the name again, or the same text on every page. */
export function removeHeadersAndFooters(rows: PdfRow[], pages: PdfPage[]): PdfRow[] {
  const getPosition = (row: PdfRow): number => row.baseline / (pages[row.pageIndex]?.height ?? 1);
  const marginRows = rows.filter(
    row => getPosition(row) < MARGIN_SHARE || getPosition(row) > 1 - MARGIN_SHARE,
  );
  const isOnEveryPage = (row: PdfRow): boolean =>
    marginRows.filter(
      other => other.line.text === row.line.text && Math.abs(other.baseline - row.baseline) < 0.1,
    ).length === pages.length;
  const [name] = splitFields(rows[0]?.line.text.toLowerCase() ?? '');
  const repeatsName = (row: PdfRow): boolean =>
    splitFields(row.line.text.toLowerCase()).some(field => field === name);

  const isHeaderOrFooter = (row: PdfRow): boolean => {
    // A list item, or the rest of a wrapped sentence, is body text.
    if (row.line.isBullet || /^\p{Ll}+ \p{Ll}/u.test(row.line.text)) return false;
    // The first page's copy stays, since it may be the only row with the contact details.
    if (row.pageIndex === 0) return hasPageNumber(row) && row !== rows[0];
    return hasPageNumber(row) || repeatsName(row) || isOnEveryPage(row);
  };
  const removedRows = new Set(marginRows.filter(isHeaderOrFooter));
  const firstFooterRows = marginRows.filter(
    row =>
      pages.length > 1 &&
      row.pageIndex === 0 &&
      getPosition(row) > 0.5 &&
      !removedRows.has(row) &&
      [...removedRows].some(other => other.line.text === row.line.text),
  );
  const bodyRows = rows.filter(row => !removedRows.has(row) && !firstFooterRows.includes(row));
  // In reading order, that footer would interrupt a section. It moves below the first row.
  return bodyRows.toSpliced(1, 0, ...firstFooterRows);
}
