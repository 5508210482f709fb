import type { OutlineContactDetail } from './buildOutline';

/** The characters that fit one line of the narrowest template on A4. */
const MAX_ROW_LENGTH = 90;
const SEPARATOR_LENGTH = 4;

/** Splits `row` into rows of one printed line each, so that no line ends with a separator. */
export function wrapContactRow(row: OutlineContactDetail[]): OutlineContactDetail[][] {
  const rows: OutlineContactDetail[][] = [];
  let rowLength = 0;
  for (const detail of row) {
    const lastRow = rows[rows.length - 1];
    rowLength += SEPARATOR_LENGTH + detail.text.length;
    if (lastRow && rowLength <= MAX_ROW_LENGTH) {
      lastRow.push(detail);
    } else {
      rows.push([detail]);
      rowLength = detail.text.length;
    }
  }
  return rows;
}
