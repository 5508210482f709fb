import Big, { type BigSource } from 'big.js';
import type { PayPeriod } from '../money/parseAmount';
import { getPeriodAmount } from '../payPeriod';

/** The precision of the dataset. A skill premium or an exchange rate adds digits, but no information. */
export const MARKET_DIGIT_COUNT = 3;

/** A market figure as every screen shows it, per `period`. */
export function roundMarketAmount(annualAmount: BigSource, period?: PayPeriod): Big {
  const roundedAnnualAmount = new Big(annualAmount).prec(MARKET_DIGIT_COUNT);
  return getPeriodAmount(roundedAnnualAmount, period).prec(MARKET_DIGIT_COUNT);
}

/**
 * `annualPay` minus the market figure as shown, per `period`. The score uses the unrounded figure,
 * so the result is 0 where the rounding would reverse its sign.
 */
export function getMarketDifference(
  annualPay: BigSource,
  annualMarketAmount: BigSource,
  period?: PayPeriod,
): Big {
  const difference = getPeriodAmount(annualPay, period)
    .minus(roundMarketAmount(annualMarketAmount, period))
    .round(period === 'hour' ? 2 : 0);
  const hasUnroundedSign = difference.cmp(0) === new Big(annualPay).cmp(annualMarketAmount);
  return hasUnroundedSign ? difference : new Big(0);
}
