import Big from 'big.js';
import type { Plan } from '../../api/generated';

export interface PlanOffer {
  plan: Plan;
  /** A decimal string, for one billing period. */
  price: string;
  currency: string;
}

export function computeMonthlyPrice({ plan, price }: PlanOffer): Big {
  return new Big(price).div(plan === 'annual' ? 12 : 1);
}

/** The saving of `offer` against the monthly plan in `offers`, in whole percent; 0 without one. */
export function computeSavingPercent(offer: PlanOffer, offers: PlanOffer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (!monthlyOffer || computeMonthlyPrice(offer).gte(monthlyOffer.price)) return 0;
  const priceRatio = computeMonthlyPrice(offer).div(monthlyOffer.price);
  return new Big(1).minus(priceRatio).times(100).round().toNumber();
}
