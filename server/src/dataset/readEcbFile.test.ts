import { expect, test } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { readEcbFile } from './readEcbFile.ts';

const readText = (text: string) =>
  readEcbFile(`${writeTemporaryFiles({ 'rates.csv': text })}/rates.csv`);

test.each([
  ['the daily file', 'Date, USD, JPY, \n8 January 2027, 1.1, 170, \n'],
  [
    'the history file',
    'Date,USD,JPY,HRK,\n2027-01-08,1.1,170,N/A,\n2022-12-30,1.0666,140.66,7.5365,\n',
  ],
  ['a spreadsheet export', '\ufeff"Date","USD","JPY"\r\n"2027-01-08","1.1","170"\r\n,,\r\n'],
  ['semicolons and another column order', 'JPY;Date;USD\n170;2027-01-08;1.1\n'],
])('reads %s', (_name, text) => {
  const { date, unitsPerEuro } = readText(text);
  expect({ date, unitsPerEuro }).toEqual({
    date: '2027-01-08',
    unitsPerEuro: { USD: 1.1, JPY: 170 },
  });
});

test.each([
  ['', 'row 1, column Date: the file is empty'],
  ['<html>', 'row 1, column 1: expected'],
  ['Date,USD,USD\n2027-01-08,1.1,1.2', 'row 1, column 3: expected a unique currency code'],
  ['Date,USD', 'row 2, column Date: the file has no rates'],
  ['Date,USD\n01/08/2027,1.1', 'row 2, column Date: expected a date'],
  ['Date,USD\n2027-02-31,1.1', 'row 2, column Date: expected a date'],
  ['Date,USD,JPY\n\n2027-01-08,1.1,abc', 'row 3, column JPY: expected a positive number'],
  ['Date,USD,JPY\n2027-01-08,1.1,0', 'row 2, column JPY: expected a positive number'],
  ['Date,USD,JPY\n2027-01-08,1.1', 'row 2, column JPY: expected 3 cells'],
  ['Date,JPY\n2027-01-08,170', 'row 2, column USD: the rate is missing'],
])('refuses %j', (text, message) => {
  expect(() => readText(text)).toThrow(`rates.csv, ${message}`);
});
