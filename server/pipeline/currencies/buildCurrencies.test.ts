import { expect, test } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { buildCurrencies } from './buildCurrencies.ts';

function findCurrency(
  code,
  rates = { krw: 1400, vnd: 26_000, clp: 950, inr: 90, irr: 42_000, hrk: 7 },
) {
  const directory = writeTemporaryFiles({
    'world/exchange_rates/currency_api_usd_2026-09-29.json': JSON.stringify({
      date: '2026-09-29',
      usd: rates,
    }),
    'world/exchange_rates/ecb_eurofxref.csv':
      'Date, USD, KRW, BGN, \n31 December 2026, 1.25, 1500, 1.9558, \n',
  });
  return buildCurrencies(directory).find(currency => currency.code === code);
}

test.each([
  ['KRW', { unitsPerUsd: '1200', date: '2026-12-31' }],
  ['VND', { unitsPerUsd: '26000', date: '2026-09-29' }],
  ['IRR', null],
  ['PEN', null],
])('%s has the rate %j', (code, rate) => {
  expect(findCurrency(code)?.rate).toEqual(rate);
});

test.each([
  ['KRW', '100000000000'],
  ['INR', '100000000'],
])('%s has the maximum amount %s', (code, maxAmount) => {
  expect(findCurrency(code)?.maxAmount).toBe(maxAmount);
});

test.each(['BGN', 'HRK'])('the retired currency %s is left out', code => {
  expect(findCurrency(code)).toBeUndefined();
});

test('an invalid rate names its file and field', () => {
  expect(() => findCurrency('KRW', { krw: -1 })).toThrow('2026-09-29.json, field usd.krw:');
});
