import * as v from 'valibot';
import { CalendarDate, CurrencyCode, PositiveAmount } from '../../http/schemas.ts';

export const Currency = v.object({
  code: CurrencyCode,
  name: v.string(),
  symbol: v.string(),
  minorUnitCount: v.number(),
  maxAmount: PositiveAmount,
  rate: v.nullable(v.object({ unitsPerUsd: PositiveAmount, date: CalendarDate })),
});
export type Currency = v.InferOutput<typeof Currency>;

export const CurrenciesFile = v.array(Currency);
