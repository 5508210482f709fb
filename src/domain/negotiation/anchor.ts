import Big from 'big.js';
import type { ScriptBasis } from '../../api/generated';
import { getAnnualAmount, getPeriodAmount } from '../payPeriod';

const MIN_RAISE_FACTOR = '1.05';
/** The `dp` argument of `Big.round` for thousands. */
const THOUSANDS = -3;
const PERIOD_ANCHOR_DIGIT_COUNT = 3;

type AnchorBasis = Pick<ScriptBasis, 'market' | 'offer' | 'currentPay' | 'payPeriod'>;

function getMax(left: Big, right: Big): Big {
  return left.gt(right) ? left : right;
}

/** An hourly or monthly anchor is rounded up once more, in the period in which it is spoken. */
function computeRaiseAnchor({ market, currentPay, payPeriod = 'year' }: AnchorBasis): Big {
  const minPay = new Big(currentPay ?? 0).times(MIN_RAISE_FACTOR);
  const anchor = getMax(new Big(market.p75), minPay).round(THOUSANDS, Big.roundUp);
  if (payPeriod === 'year') return anchor;
  const periodAnchor = getPeriodAmount(anchor, payPeriod);
  return getAnnualAmount(periodAnchor.prec(PERIOD_ANCHOR_DIGIT_COUNT, Big.roundUp), payPeriod);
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
export function isNearP75({ market }: AnchorBasis, amount: string): boolean {
  return new Big(market.p75).minus(amount).abs().lt(1000);
}

/** To one decimal place, and negative for an amount below `currentPay`. */
export function getRaisePercent(currentPay: string, amount: string): Big {
  return new Big(amount).div(currentPay).minus(1).times(100).round(1);
}

/** In whole currency units. */
export function applyRaisePercent(currentPay: string, percent: string): string {
  return new Big(percent).div(100).plus(1).times(currentPay).round().toFixed();
}
