import { expect, it } from 'vitest';
import { encodeTable, MEDIAN_STEP, SPREAD_STEP } from './wageTable.ts';

const buildTable = secondMedian => ({
  id: 'USA',
  wages: new Map([
    ['a', { median: 1000, spread: 17 * SPREAD_STEP }],
    ['c', { median: secondMedian, spread: 100 }],
  ]),
});

const { baseAmount, cells } = encodeTable(buildTable(1000 * MEDIAN_STEP ** 37), ['a', 'b', 'c']);

it('uses the lowest median as the base amount', () => {
  expect(baseAmount).toBe(1000);
});

it('writes the median and spread indexes in base 36', () => {
  expect([cells.slice(0, 3), cells.slice(6, 8)]).toEqual(['00h', '11']);
});

it('writes dashes for an occupation without a figure', () => {
  expect(cells.slice(3, 6)).toBe('---');
});

it('clamps the spread index to one digit', () => {
  expect(cells.slice(8)).toBe('z');
});

it('refuses a median that two digits cannot hold', () => {
  expect(() => encodeTable(buildTable(1e9), ['a', 'c'])).toThrow(
    'Table USA: median 1000000000 of c is out of range',
  );
});
