import Big from 'big.js';
import type { ScriptBasis } from '../../api/generated';
import { MARKET_DIGIT_COUNT, roundMarketAmount } from '../estimate/marketAmount';
import { getAnnualAmount, getPeriodAmount } from '../payPeriod';

const MIN_RAISE_FACTOR = '1.05';
/** The `dp` argument of `Big.round` for thousands. */
const THOUSANDS = -3;

type AnchorBasis = Pick<ScriptBasis, 'market' | 'offer' | 'currentPay' | 'payPeriod'>;

function getMax(left: Big, right: Big): Big {
  return left.gt(right) ? left : right;
}

/** An hourly or monthly anchor is round in its own period, where it is spoken. */
function computeRaiseAnchor({ market, currentPay, payPeriod = 'year' }: AnchorBasis): Big {
  const minPay = new Big(currentPay ?? 0).times(MIN_RAISE_FACTOR);
  if (payPeriod === 'year')
    return getMax(new Big(market.p75), minPay).round(THOUSANDS, Big.roundUp);
  const minPeriodPay = getPeriodAmount(minPay, payPeriod).prec(MARKET_DIGIT_COUNT, Big.roundUp);
  return getAnnualAmount(getMax(roundMarketAmount(market.p75, payPeriod), minPeriodPay), payPeriod);
}

/** The default annual amount to ask for, in the currency of the basis. */
export function computeAnchor(basis: AnchorBasis): string {
  const { market, offer, currentPay } = basis;
  if (!offer) return computeRaiseAnchor(basis).toFixed();

  const target = getMax(new Big(market.p75), new Big(offer.base));
  const nearest = target.round(THOUSANDS, Big.roundHalfUp);
  const isTooLow = nearest.lt(offer.base) || nearest.lt(currentPay ?? 0);
  return (isTooLow ? target.round(THOUSANDS, Big.roundUp) : nearest).toFixed();
}

export function isOfferAtOrAboveP75({ market, offer }: AnchorBasis): boolean {
  return offer !== null && new Big(offer.base).gte(market.p75);
}

/** True within the rounding step of `computeAnchor`. */
export function isNearP75({ market, payPeriod }: AnchorBasis, amount: string): boolean {
  const shownP75 = getAnnualAmount(roundMarketAmount(market.p75, payPeriod), payPeriod);
  return shownP75.minus(amount).abs().lt(1000);
}

/** To one decimal place, and negative for an amount below `currentPay`. */
export function getRaisePercent(currentPay: string, amount: string): Big {
  return new Big(amount).div(currentPay).minus(1).times(100).round(1);
}

/** In whole currency units. */
export function applyRaisePercent(currentPay: string, percent: string): string {
  return new Big(percent).div(100).plus(1).times(currentPay).round().toFixed();
}
