import type Big from 'big.js';
import type { BigSource } from 'big.js';
import type { City, Dataset } from '../../api/generated';
import { convertAmount, getCurrency, type Conversion } from '../money/currency';
import { scaleAmount } from '../money/scaleAmount';

export type PurchasingPowerError = 'missingRate' | 'missingIndex';

export type PurchasingPowerResult =
  | (Conversion & { error?: never })
  | { amount?: never; rateDate?: never; error: PurchasingPowerError };

export interface LocalAmount {
  amount: BigSource;
  currency: string;
  /** Where `amount` is spent. */
  city: City;
}

/** The currency and price parity in which a result is expressed. */
export type PriceBasis = Pick<City, 'currency'> & { priceParity: { value: string } | null };

/** Average United States prices, the fixed base of every `City.priceParity`. */
export const REFERENCE_PRICES: PriceBasis = { currency: 'USD', priceParity: { value: '1' } };

/**
 * The amount, in the currency of `target`, that buys there what `amount` buys in `city`. A parity
 * already includes the currency, so a rate is used only when `currency` is not that of `city`.
 */
export function convertPurchasingPower(
  dataset: Pick<Dataset, 'currencies'>,
  { amount, currency, city }: LocalAmount,
  target: PriceBasis,
): PurchasingPowerResult {
  if (!city.priceParity || !target.priceParity) return { error: 'missingIndex' };
  const local = convertAmount(
    amount,
    getCurrency(dataset, currency),
    getCurrency(dataset, city.currency),
  );
  if (!local) return { error: 'missingRate' };
  return {
    amount: scaleAmount(local.amount, target.priceParity.value, city.priceParity.value),
    rateDate: local.rateDate,
  };
}

/** The price level of `city` with `homeCity` at 100; null when a parity or rate is missing. */
export function computePriceIndex(
  dataset: Pick<Dataset, 'currencies'>,
  city: City,
  homeCity: City,
): Big | null {
  if (!city.priceParity || !homeCity.priceParity) return null;
  const parity = convertAmount(
    city.priceParity.value,
    getCurrency(dataset, city.currency),
    getCurrency(dataset, homeCity.currency),
  );
  return parity && scaleAmount(parity.amount, '100', homeCity.priceParity.value);
}
