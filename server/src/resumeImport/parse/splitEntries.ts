import type { Line } from '../extract/line.ts';
import { isWebAddress } from './addresses.ts';
import { findDateRange } from './dates.ts';
import { isProse, splitFields } from './fields.ts';
import { isLocation } from './isLocation.ts';

export const MAX_HEADER_LINE_COUNT = 5;

/** "Highlights" and the like, which label the list below them. */
const LIST_LABEL =
  /^(key |main |relevant )?(highlights|responsibilities|achievements|accomplishments|duties|courses|coursework):?$/i;

export function isListLabel({ text }: Line): boolean {
  return LIST_LABEL.test(text);
}

export function isHeaderLine({ text, isBullet, isBold }: Line): boolean {
  return !isBullet && (isBold || !isProse(findDateRange(text)?.remainder.trim() ?? text));
}

export function isLinkLine({ text }: Line): boolean {
  return isWebAddress(text);
}

/** A year inside a sentence or a name is not an entry's date: a date starts or ends its field. */
export function hasEntryDate(line: Line): boolean {
  const range = isHeaderLine(line) ? findDateRange(line.fieldText) : undefined;
  if (!range) return false;
  const [before = '', after = ''] = line.fieldText.split(range.text);
  return (
    range.text.length > 4 || (/(^|[\t,|(·•–—:-]\s*)$/.test(before) && !/^ \p{Ll}/u.test(after))
  );
}

/** Each date starts an entry, as many lines above itself as the first date does. */
function findDatedStarts(lines: Line[]): number[] {
  const dateIndexes = lines.flatMap((line, index) => (hasEntryDate(line) ? [index] : []));
  const [firstDateIndex = 0] = dateIndexes;
  const leadingLineCount = Math.min(firstDateIndex, 3);
  return dateIndexes.map((dateIndex, order) => {
    const minIndex = Math.max(dateIndex - leadingLineCount, (dateIndexes[order - 1] ?? -1) + 1);
    let startIndex = dateIndex;
    for (; startIndex > minIndex; startIndex--) {
      const [previous, line] = [lines[startIndex - 1], lines[startIndex]];
      if (!previous || !line || !isHeaderLine(previous)) break;
      if (isEmphasized(line, previous) && line.style === lines[0]?.style) break;
      if (line.hasGapBefore && !previous.hasGapBefore && line.style === lines[0]?.style) break;
    }
    return startIndex;
  });
}

function isEmphasized(line: Line, other: Line): boolean {
  return line.fontSize > other.fontSize || (line.isBold && !other.isBold);
}

/** An entry without a date starts at a line that has the style of `first`. */
function isUndatedStart(line: Line, previous: Line, first: Line): boolean {
  if (line.style !== first.style || !isHeaderLine(line) || isLinkLine(line)) return false;
  if (line.isBold || isEmphasized(line, previous))
    return previous.style !== line.style || line.hasGapBefore;
  return previous.isBullet || (line.hasGapBefore && !isHeaderLine(previous));
}

/** A marker before a dated line, or before larger type than other list items, decorates a header. */
function unmarkHeaders(lines: Line[]): Line[] {
  const bulletSizes = lines.filter(line => line.isBullet).map(line => line.fontSize);
  const medianSize = bulletSizes.sort((a, b) => a - b)[Math.floor(bulletSizes.length / 2)] ?? 0;
  return lines.map(line => {
    const isDated = line.text.split('\t').some(cell => findDateRange(cell)?.text === cell);
    return line.fontSize > medianSize || isDated ? { ...line, isBullet: false } : line;
  });
}

/** True while an entry has only header lines, with fewer than `nameCount` names among them. */
function lacksNames(entry: Line[], nameCount: number): boolean {
  if (entry.length >= MAX_HEADER_LINE_COUNT || !entry.every(isHeaderLine)) return false;
  const fields = entry.flatMap(({ fieldText }) =>
    splitFields(findDateRange(fieldText)?.remainder ?? fieldText),
  );
  return (
    fields.filter(field => !isLocation(field)).flatMap(field => field.split(/, | at /)).length <
    nameCount
  );
}

/** Splits a section into entries that usually have `nameCount` names, such as a title and an employer. */
export function splitEntries(sectionLines: Line[], nameCount: number): Line[][] {
  const contentLines = unmarkHeaders(sectionLines.filter(line => !isListLabel(line)));
  const [firstLine] = contentLines;
  if (!firstLine) return [];
  // In a section that starts with a list item, the items of that style are the entries.
  const isListedEntry = (line: Line): boolean =>
    firstLine.isBullet && line.isBullet && line.style === firstLine.style && !isProse(line.text);
  const lines = contentLines.map(line =>
    isListedEntry(line) ? { ...line, isBullet: false } : line,
  );

  const datedStarts = new Set(findDatedStarts(lines));
  const entries: Line[][] = [];
  for (const [index, line] of lines.entries()) {
    const entry = entries.at(-1) ?? [];
    const previous = entry.at(-1);
    const isHeaderComplete =
      (entry.length > 1 || !datedStarts.has(index - 1)) && !lacksNames(entry, nameCount);
    const isStart =
      !previous ||
      datedStarts.has(index) ||
      (line !== contentLines[index] && !datedStarts.has(index - 1)) ||
      (isHeaderComplete && !hasEntryDate(line) && isUndatedStart(line, previous, firstLine));
    if (isStart) entries.push([line]);
    else entry.push(line);
  }
  return entries;
}
