import Big, { type BigSource } from 'big.js';
import { getPeriodAmount, type PayPeriod } from '../payPeriod';

/**
 * The dataset has 3 significant digits; a skill premium or an exchange rate adds digits, but no information.
 * A figure that starts with 1 keeps a fourth, so that rounding moves no figure by more than 0.25%.
 */
function roundToMarketPrecision(amount: Big): Big {
  return amount.prec(amount.c[0] === 1 ? 4 : 3);
}

/** A market figure as every screen shows it, per `period`. */
export function roundMarketAmount(annualAmount: BigSource, period?: PayPeriod): Big {
  const roundedAnnualAmount = roundToMarketPrecision(new Big(annualAmount));
  return roundToMarketPrecision(getPeriodAmount(roundedAnnualAmount, period));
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
