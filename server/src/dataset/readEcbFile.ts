import { readFileSync } from 'node:fs';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import type { EcbRates } from './ecbRates.ts';

dayjs.extend(customParseFormat);

/** The formats of the history and the daily file. */
const DATE_FORMATS = ['YYYY-MM-DD', 'D MMMM YYYY', 'DD MMMM YYYY'];
const NO_RATE = ['', 'N/A'];

interface Row {
  rowNumber: number;
  cells: string[];
}

type NumberedRates = EcbRates & Pick<Row, 'rowNumber'>;

export function createCellError(
  path: string,
  rowNumber: number,
  column: string | number,
  problem: string,
): Error {
  return new Error(`${path}, row ${rowNumber}, column ${column}: ${problem}`);
}

/** No valid cell contains a separator or a line break, so quotes are only stripped. */
function readRows(path: string): Row[] {
  const text = readFileSync(path, 'utf8');
  const separator = /[,;\t]/.exec(text)?.[0] ?? ',';
  return text
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({
      rowNumber: index + 1,
      cells: line.split(separator).map(cell =>
        cell
          .trim()
          .replace(/^"(.*)"$/, '$1')
          .trim(),
      ),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** The ECB ends each line with a separator, which gives a column without a name. */
function parseHeader(path: string, { rowNumber, cells }: Row): string[] {
  const columns = cells.map(cell => cell.toUpperCase().replace(/^DATE$/, 'Date'));
  if (!columns.includes('Date')) {
    throw createCellError(
      path,
      rowNumber,
      1,
      'expected an unzipped UTF-8 file whose first row is "Date, USD, ..."',
    );
  }
  columns.forEach((column, index) => {
    if (column !== '' && (!/^(Date|[A-Z]{3})$/.test(column) || columns.indexOf(column) !== index)) {
      throw createCellError(
        path,
        rowNumber,
        index + 1,
        `expected a unique currency code but received "${column}"`,
      );
    }
  });
  return columns;
}

function parseRow(path: string, columns: string[], { rowNumber, cells }: Row): NumberedRates {
  const createError = (column: string | number, problem: string): Error =>
    createCellError(path, rowNumber, column, problem);
  if (cells.length !== columns.length) {
    throw createError(
      columns[cells.length] || cells.length,
      `expected ${columns.length} cells but received ${cells.length}`,
    );
  }
  const dateCell = cells[columns.indexOf('Date')] ?? '';
  const date = dayjs(dateCell, DATE_FORMATS, true);
  if (!date.isValid()) {
    throw createError(
      'Date',
      `expected a date such as 2026-12-31 or 31 December 2026 but received "${dateCell}"`,
    );
  }

  const unitsPerEuro: Record<string, number> = {};
  columns.forEach((column, index) => {
    const cell = cells[index] ?? '';
    if (column === 'Date' || NO_RATE.includes(cell)) return;
    if (column === '') throw createError(index + 1, `"${cell}" has no currency code in the header`);
    if (!/^\d+(\.\d+)?(E[+-]\d{1,2})?$/i.test(cell) || Number(cell) === 0) {
      throw createError(column, `expected a positive number but received "${cell}"`);
    }
    unitsPerEuro[column] = Number(cell);
  });
  if (!unitsPerEuro.USD) throw createError('USD', 'the rate is missing');
  return { date: date.format('YYYY-MM-DD'), unitsPerEuro, rowNumber };
}

/** Returns the newest row of `eurofxref.csv` or `eurofxref-hist.csv`. An invalid cell throws with its file, row and column. */
export function readEcbFile(path: string): NumberedRates {
  const [header, ...rows] = readRows(path);
  if (!header) throw createCellError(path, 1, 'Date', 'the file is empty');
  const columns = parseHeader(path, header);
  const [newest] = rows
    .map(row => parseRow(path, columns, row))
    .sort((left, right) => right.date.localeCompare(left.date));
  if (!newest) throw createCellError(path, header.rowNumber + 1, 'Date', 'the file has no rates');
  return newest;
}
