import Big, { type BigSource } from 'big.js';
import type { Currency, Dataset } from '../../api/generated';

/** The time of a division grows with its decimal places. Amounts are stored with 10, and big.js defaults to 20. */
const Quotient = Big();
Quotient.DP = 10;

export function divideAmount(amount: Big, divisor: BigSource): Big {
  return new Big(new Quotient(amount).div(divisor));
}

export interface Conversion {
  amount: Big;
  /** The date of the older of the two rates; null when no rate was needed. */
  rateDate: string | null;
}

/** A code that the dataset lacks, such as a retired one in a saved record, is displayable but has no rate. */
export function getCurrency({ currencies }: Pick<Dataset, 'currencies'>, code: string): Currency {
  return (
    currencies.find(currency => currency.code === code) ?? {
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
    amount: divideAmount(new Big(amount).times(to.rate.unitsPerUsd), from.rate.unitsPerUsd),
    rateDate: from.rate.date < to.rate.date ? from.rate.date : to.rate.date,
  };
}

/** The decimal string of storage and the wire, which holds at most 10 fraction digits. */
export function serializeAmount(amount: Big): string {
  return amount.round(10).toFixed();
}
