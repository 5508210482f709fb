import { join } from 'node:path';
import * as v from 'valibot';
import { applyEcbRates, formatRate } from '../../src/dataset/ecbRates.ts';
import type { Currency } from '../../src/dataset/files/currencies.ts';
import { readEcbFile } from '../../src/dataset/readEcbFile.ts';
import { CalendarDate } from '../../src/http/schemas.ts';
import { countries } from '../cities/countries.ts';
import { readJson } from '../readJson.ts';

const MAX_AMOUNT = 100_000_000;
const LOW_VALUE_UNITS_PER_USD = 100;
const LOW_VALUE_MAX_AMOUNT = 1000 * MAX_AMOUNT;
/** The Currency API differs from the IMF or US Treasury by more than 10%, or no market rate exists. */
const UNRELIABLE_RATE_CODES = [
  'BWP',
  'CUP',
  'IQD',
  'IRR',
  'KPW',
  'MMK',
  'SDG',
  'SSP',
  'SYP',
  'YER',
];

const CurrencyApiFile = v.object({
  date: CalendarDate,
  usd: v.record(v.string(), v.pipe(v.number(), v.gtValue(0))),
});

function createCurrency(code: string, unitsPerUsd: number | undefined, date: string): Currency {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  const isLowValue = (unitsPerUsd ?? 0) > LOW_VALUE_UNITS_PER_USD;
  return {
    code,
    name: new Intl.DisplayNames('en', { type: 'currency' }).of(code) ?? code,
    symbol: format.formatToParts(1).find(part => part.type === 'currency')?.value ?? code,
    minorUnitCount: format.resolvedOptions().maximumFractionDigits ?? 0,
    maxAmount: String(isLowValue ? LOW_VALUE_MAX_AMOUNT : MAX_AMOUNT),
    rate:
      unitsPerUsd && !UNRELIABLE_RATE_CODES.includes(code)
        ? { unitsPerUsd: formatRate(unitsPerUsd), date }
        : null,
  };
}

/** The currency of every country, ordered by code. */
export function buildCurrencies(sourceDirectory: string): Currency[] {
  const directory = join(sourceDirectory, 'world/exchange_rates');
  const { date, usd: rates } = readJson(
    join(directory, 'currency_api_usd_2026-09-29.json'),
    CurrencyApiFile,
  );
  const codes = [...new Set(countries.map(({ currency }) => currency))].sort();
  return applyEcbRates(
    codes.map(code => createCurrency(code, rates[code.toLowerCase()], date)),
    readEcbFile(join(directory, 'ecb_eurofxref.csv')),
  );
}
