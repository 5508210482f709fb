import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SalaryRowSchema } from './estimateRow';
import { readCsvRows } from './readCsvRows';

const HEADER = 'title,level,city,region,country';
const directory = mkdtempSync(join(tmpdir(), 'salary-rows-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readRows(content) {
  const path = join(directory, 'rows.csv');
  writeFileSync(path, content);
  return readCsvRows(path, SalaryRowSchema);
}

test.each([
  ['semicolons', 'title;level;city;region;country\nRN, ICU;mid;Québec;;CAN\n'],
  ['tabs', 'title\tlevel\tcity\tregion\tcountry\nRN, ICU\tmid\tQuébec\t\tCAN\n'],
  ['a byte-order mark and mixed line ends', `\uFEFF${HEADER}\r\n"RN, ICU",mid,Québec,,CAN\n`],
  ['a title and empty rows', `Team pay\n\n${HEADER}\n,,,,\n"RN, ICU",mid,Québec,,CAN`],
  ['typed headers and no region', 'Job Title,Level,City,Country\n"RN, ICU",Mid-level,Québec,can'],
])('reads a file with %s', (_case, content) => {
  expect(readRows(content)).toEqual([
    { title: 'RN, ICU', level: 'mid', city: 'Québec', region: '', country: 'CAN' },
  ]);
});

test.each([
  ['a missing column', 'title,city,country\n', 'columns title, level, city, country'],
  ['an unknown level', `${HEADER}\n\nRN,boss,Austin,TX,USA`, 'line 3, column level: expected one'],
  ['an unquoted comma', `${HEADER}\nRN, ICU,mid,Austin,TX,USA`, 'line 2: 6 cells for 5 columns'],
  ['another encoding', Buffer.from(`${HEADER}\nRN,mid,Québec,,CAN`, 'latin1'), 'not UTF-8'],
])('names the cause of %s', (_case, content, expectedMessage) => {
  expect(() => readRows(content)).toThrow(expectedMessage);
});
