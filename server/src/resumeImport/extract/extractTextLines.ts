import { stripVTControlCharacters } from 'node:util';
import { findDateRange } from '../parse/dates.ts';
import { findHeadingKind } from '../parse/headings.ts';
import {
  appendContinuation,
  createLine,
  DEFAULT_FONT_SIZE,
  isPageNumber,
  type Line,
} from './line.ts';

const HORIZONTAL_RULE = /^\s*([-=_*─━~`]\s*){3,}$/;
const MIN_WRAPPED_LENGTH = 55;

/** Reads Markdown headings, emphasis and links too, since AI chat tools write resumes in it. */
function createTextLine(row: string, hasGapBefore: boolean): Line {
  const [, headingMarker = '', content = ''] = /^\s*(#{1,6}(?=\s))?(.*)$/s.exec(row) ?? [];
  const text = content
    .replace(/\[([^\]]{1,200})\]\((?:mailto:|tel:)[^)]{1,500}\)/g, '$1')
    .replace(/\[([^\]]{1,200})\]\((http[^)]{1,500})\)/g, '$2')
    .replace(/ {3,}/g, '\t');
  const isBold = headingMarker !== '' || text.startsWith('**');
  const removeEmphasis = (separator: string): string =>
    text.replace(/(?<!\w)(\*{1,2}|_{1,2})(?=\S)([^*]{1,300}?)(?<=\S)\1(?!\w)/g, `$2${separator}`);
  return createLine({
    text: removeEmphasis(''),
    fieldText: removeEmphasis('\t'),
    style: headingMarker || (isBold ? 'bold' : ''),
    fontSize: DEFAULT_FONT_SIZE + (headingMarker ? 7 - headingMarker.length : 0),
    isBold,
    hasGapBefore,
  });
}

const getIndentation = (row: string): number => row.search(/\S/);

function isContinuation(line: Line, row: string, previousLine: Line, previousRow: string): boolean {
  if (line.isBullet || line.hasGapBefore || line.isBold) return false;
  if (previousLine.text === '') return true;
  if (previousLine.isBullet && getIndentation(row) > getIndentation(previousRow)) return true;
  if (/^\S*(@|\.\w)/.test(line.text) || findHeadingKind(previousLine.text)) return false;
  const isPreviousRowFull = previousRow.length >= MIN_WRAPPED_LENGTH;
  if (/^\p{Ll}+\b/u.test(line.text)) return previousLine.isBullet || isPreviousRowFull;
  if (/(,| and| or| of| the| to| by| with| for| in| an?)$/.test(previousRow)) return true;
  const isSentenceEnd = /[.!?]$/.test(line.text) && !findDateRange(line.text);
  const isInsideSentence = !/[.!?:]$|\S( {3}|\t)|\|/.test(previousRow.replace(/^\s*\S\s+/, ''));
  const isPreviousProse = previousLine.isBullet || !findDateRange(previousRow);
  return isPreviousRowFull && isPreviousProse && isInsideSentence && isSentenceEnd;
}

export function extractTextLines(text: string): Line[] {
  const lines: Line[] = [];
  const rows = stripVTControlCharacters(text)
    .split(/\r\n|[\n\r\f\v\u2028\u2029]/)
    .map(row => row.trimEnd())
    .filter(row => !isPageNumber(row) && !HORIZONTAL_RULE.test(row));
  for (const [index, row] of rows.entries()) {
    if (row === '') continue;
    const previousRow = rows[index - 1] ?? '';
    const line = createTextLine(row, previousRow === '');
    const previousLine = lines.at(-1);
    if (previousLine && isContinuation(line, row, previousLine, previousRow))
      lines[lines.length - 1] = appendContinuation(previousLine, line);
    else lines.push(line);
  }
  return lines.filter(line => line.text !== '');
}
