import type { Dataset, Estimate, Offer } from '../../api/generated';
import { computeScore } from '../estimate/score';
import { convertAmount, getCurrency, serializeAmount } from '../money/currency';

export interface MarketPosition {
  estimate: Estimate;
  /** The offer's base pay in the estimate's currency. */
  base: string;
  score: number;
  rateDate: string | null;
}

/** Scores the base pay against the first of `estimates` in the offer's city; null without one or without a rate. */
export function findMarketPosition(
  dataset: Pick<Dataset, 'currencies'>,
  offer: Offer,
  estimates: Estimate[],
): MarketPosition | null {
  const estimate = estimates.find(({ cityId }) => cityId === offer.cityId);
  if (!estimate) return null;
  const base = convertAmount(
    offer.base,
    getCurrency(dataset, offer.currency),
    getCurrency(dataset, estimate.currency),
  );
  return (
    base && {
      estimate,
      base: serializeAmount(base.amount),
      score: computeScore(base.amount, estimate),
      rateDate: base.rateDate,
    }
  );
}
