import { expect, it } from 'vitest';
import { encodeTable, MEDIAN_STEP, SPREAD_STEP } from './wageTable.ts';

const buildTable = secondMedian => ({
  id: 'USA',
  wages: new Map([
    ['a', { median: 1000, spread: 17 * SPREAD_STEP }],
    ['c', { median: secondMedian, spread: 100 }],
  ]),
});

it('writes three characters per occupation and clamps the spread', () => {
  const table = encodeTable(buildTable(1000 * MEDIAN_STEP ** 37), ['a', 'b', 'c']);
  expect(table).toMatchObject({ baseAmount: 1000, cells: '00h---11z' });
});

it('refuses a median that two digits cannot hold', () => {
  expect(() => encodeTable(buildTable(1e9), ['a', 'c'])).toThrow(
    'Table USA: median 1000000000 of c is out of range',
  );
});
