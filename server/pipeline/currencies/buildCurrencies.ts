import { join } from 'node:path';
import * as v from 'valibot';
import type { Currency } from '../../src/dataset/files/currencies.ts';
import { readCsv } from '../readCsv.ts';

const MAX_AMOUNT = 100_000_000;

function describeCurrency(code: string, unitsPerUsd: number, date: string): Currency {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  return {
    code,
    name: new Intl.DisplayNames('en', { type: 'currency' }).of(code) ?? code,
    symbol: format.formatToParts(1).find(part => part.type === 'currency')?.value ?? code,
    minorUnitCount: format.resolvedOptions().maximumFractionDigits ?? 0,
    maxAmount: String(unitsPerUsd > 100 ? MAX_AMOUNT * 1000 : MAX_AMOUNT),
    rate: { unitsPerUsd: String(Number(unitsPerUsd.toPrecision(8))), date },
  };
}

export function buildCurrencies(sourceDirectory: string): Currency[] {
  const path = join(sourceDirectory, 'world/exchange_rates/ecb_eurofxref.csv');
  const [row] = readCsv(
    path,
    v.objectWithRest({ Date: v.string(), USD: v.pipe(v.string(), v.decimal()) }, v.string()),
  );
  if (!row) throw new Error(`${path}: no rates row`);
  const date = new Date(`${row.Date} UTC`).toISOString().slice(0, 10);
  return Object.entries({ ...row, EUR: '1' })
    .filter(([column]) => /^[A-Z]{3}$/.test(column))
    .map(([code, unitsPerEuro]) =>
      describeCurrency(code, Number(unitsPerEuro) / Number(row.USD), date),
    );
}
