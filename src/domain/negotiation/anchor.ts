import Big from 'big.js';
import type { ScriptBasis } from '../../api/generated';

const MIN_RAISE_FACTOR = '1.05';
/** The `dp` argument of `Big.round` for thousands. */
const THOUSANDS = -3;

type AnchorBasis = Pick<ScriptBasis, 'market' | 'offer' | 'currentPay'>;

function getMax(left: Big, right: Big): Big {
  return left.gt(right) ? left : right;
}

/** The default amount to ask for, in the currency of the basis. */
export function computeAnchor({ market, offer, currentPay }: AnchorBasis): string {
  const p75 = new Big(market.p75);
  const pay = new Big(currentPay ?? 0);
  if (!offer)
    return getMax(p75, pay.times(MIN_RAISE_FACTOR)).round(THOUSANDS, Big.roundUp).toFixed();

  const target = getMax(p75, new Big(offer.base));
  const nearest = target.round(THOUSANDS, Big.roundHalfUp);
  const isTooLow = nearest.lt(offer.base) || nearest.lt(pay);
  return (isTooLow ? target.round(THOUSANDS, Big.roundUp) : nearest).toFixed();
}

export function isOfferAtOrAboveP75({ market, offer }: AnchorBasis): boolean {
  return offer !== null && new Big(offer.base).gte(market.p75);
}

/** True within the rounding step of `computeAnchor`. */
export function isNearP75({ market }: AnchorBasis, amount: string): boolean {
  return new Big(amount).minus(market.p75).abs().lt(1000);
}

/** To one decimal place, and negative for an amount below `currentPay`. */
export function getRaisePercent(currentPay: string, amount: string): Big {
  return new Big(amount).div(currentPay).minus(1).times(100).round(1);
}

/** In whole currency units. */
export function applyRaisePercent(currentPay: string, percent: string): string {
  return new Big(percent).div(100).plus(1).times(currentPay).round().toFixed();
}
