import Big, { type BigSource } from 'big.js';
import type { Currency, Dataset } from '../../api/generated';
import { scaleAmount, STORED_FRACTION_DIGIT_COUNT } from './scaleAmount';

export interface Conversion {
  amount: Big;
  /** The date of the older of the two rates; null when no rate was needed. */
  rateDate: string | null;
}

const indexCache = new WeakMap<Currency[], Map<string, Currency>>();

function getCurrencyIndex(currencies: Currency[]): Map<string, Currency> {
  const index =
    indexCache.get(currencies) ?? new Map(currencies.map(currency => [currency.code, currency]));
  indexCache.set(currencies, index);
  return index;
}

/** A code that the dataset lacks, such as a retired one in a saved record, is displayable but has no rate. */
export function getCurrency({ currencies }: Pick<Dataset, 'currencies'>, code: string): Currency {
  return (
    getCurrencyIndex(currencies).get(code) ?? {
      code,
      name: code,
      symbol: code,
      minorUnitCount: 2,
      maxAmount: '100000000',
      rate: null,
    }
  );
}

/** Returns null when either rate is missing. */
export function convertAmount(amount: BigSource, from: Currency, to: Currency): Conversion | null {
  if (from.code === to.code) return { amount: new Big(amount), rateDate: null };
  if (!from.rate || !to.rate) return null;
  return {
    amount: scaleAmount(new Big(amount), to.rate.unitsPerUsd, from.rate.unitsPerUsd),
    rateDate: from.rate.date < to.rate.date ? from.rate.date : to.rate.date,
  };
}

/** The decimal string of storage and the wire. */
export function serializeAmount(amount: Big): string {
  return amount.round(STORED_FRACTION_DIGIT_COUNT).toFixed();
}
