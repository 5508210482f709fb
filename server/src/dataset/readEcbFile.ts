import { readFileSync } from 'node:fs';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import type { EcbRates } from './ecbRates.ts';

dayjs.extend(customParseFormat);

/** The formats of the daily and the history file. */
const DATE_FORMATS = ['D MMMM YYYY', 'DD MMMM YYYY', 'YYYY-MM-DD'];
const NO_RATE = ['', 'N/A'];

/** The ECB quotes no cell, and ends each line with a separator. */
function splitCells(line: string): string[] {
  return line
    .replace(/,\s*$/, '')
    .split(',')
    .map(cell =>
      cell
        .trim()
        .replace(/^"(.*)"$/, '$1')
        .trim(),
    );
}

export function createCellError(
  path: string,
  rowNumber: number,
  column: string | number,
  problem: string,
): Error {
  return new Error(`${path}, row ${rowNumber}, column ${column}: ${problem}`);
}

/** Returns the newest row of `eurofxref.csv` or `eurofxref-hist.csv`. An invalid cell throws with its file, row and column. */
export function readEcbFile(path: string): EcbRates & { rowNumber: number } {
  const createError = (rowNumber: number, column: string | number, problem: string): Error =>
    createCellError(path, rowNumber, column, problem);
  const [header, ...rows] = new TextDecoder()
    .decode(readFileSync(path))
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ rowNumber: index + 1, cells: splitCells(line) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (!header) throw createError(1, 'Date', 'the file is empty');

  const [firstColumn, ...codes] = header.cells.map(cell => cell.toUpperCase());
  if (firstColumn !== 'DATE') {
    throw createError(
      header.rowNumber,
      1,
      'expected a comma-separated UTF-8 header that starts with "Date, USD"',
    );
  }
  codes.forEach((code, index) => {
    if (!/^[A-Z]{3}$/.test(code) || codes.indexOf(code) !== index) {
      throw createError(
        header.rowNumber,
        index + 2,
        `expected a unique currency code but received "${code}"`,
      );
    }
  });

  const days = rows.map(({ rowNumber, cells: [dateCell = '', ...rateCells] }) => {
    const date = dayjs(dateCell, DATE_FORMATS, true);
    if (!date.isValid()) {
      throw createError(
        rowNumber,
        'Date',
        `expected a date such as 2026-12-31 or 31 December 2026 but received "${dateCell}"`,
      );
    }
    if (rateCells.length !== codes.length) {
      throw createError(
        rowNumber,
        codes[rateCells.length] ?? codes.length + 2,
        `expected ${codes.length} rates but received ${rateCells.length}`,
      );
    }
    const unitsPerEuro: Record<string, number> = {};
    codes.forEach((code, index) => {
      const cell = rateCells[index] ?? '';
      if (NO_RATE.includes(cell)) return;
      if (!/^\d+(\.\d+)?$/.test(cell) || Number(cell) === 0) {
        throw createError(rowNumber, code, `expected a positive number but received "${cell}"`);
      }
      unitsPerEuro[code] = Number(cell);
    });
    if (!unitsPerEuro.USD) throw createError(rowNumber, 'USD', 'the rate is missing');
    return { date: date.format('YYYY-MM-DD'), unitsPerEuro, rowNumber };
  });
  const [newest] = days.sort((left, right) => right.date.localeCompare(left.date));
  if (!newest) throw createError(header.rowNumber + 1, 'Date', 'the file has no rates');
  return newest;
}
