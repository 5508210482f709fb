import { expect, test } from 'vitest';
import { estimateCountryParity } from './countryParity.ts';

const toSeries = (values = {}) =>
  new Map(Object.entries(values).map(([year, value]) => [Number(year), value]));

function estimate({ household = {}, gdp = {}, level = {}, iso2 = 'XX', unitsPerUsd = '1' }) {
  const prices = {
    householdParity: toSeries(household),
    gdpParity: toSeries(gdp),
    priceLevel: toSeries(level),
  };
  return estimateCountryParity(iso2, prices, { unitsPerUsd, date: '2026-06-30' });
}

test('a stable parity is used as published', () => {
  expect(estimate({ household: { 2024: 0.69, 2025: 0.7 }, level: { 2025: 75 } })).toEqual({
    value: 0.7,
    scope: 'country',
    sourceName: 'World Bank',
    year: 2025,
  });
});

test('high inflation is projected to the date of the rate', () => {
  expect(estimate({ household: { 2024: 10, 2025: 13 } })).toMatchObject({
    value: expect.closeTo(16.9),
    sourceName: 'World Bank, adjusted',
  });
});

test('an old household parity follows the GDP parity', () => {
  expect(estimate({ household: { 2021: 2 }, gdp: { 2021: 1, 2024: 1.5, 2025: 1.5 } })?.value).toBe(
    3,
  );
});

test.each([
  ['BG', 1.95583],
  ['HR', 7.5345],
])('a parity in the retired currency of %s is converted to euros', (iso2, unitsPerEuro) => {
  expect(
    estimate({ iso2, household: { 2025: 0.5 * unitsPerEuro }, level: { 2025: 50 } })?.value,
  ).toBeCloseTo(0.5);
});

test.each([
  ['no figure', {}],
  ['a stale figure', { household: { 2013: 1 } }],
  ['hyperinflation', { household: { 2024: 10, 2025: 25 } }],
  [
    'a figure in another currency',
    { household: { 2025: 0.5 }, level: { 2025: 50 }, unitsPerUsd: '170' },
  ],
])('%s gives no parity', (_name, input) => {
  expect(estimate(input)).toBeNull();
});
