import type Big from 'big.js';
import type { ComparedOffer } from './compareOffers';

/** Price levels are averages, so a lead below this between two cities is reported as close. */
export const CLOSE_MARGIN_PERCENT = 3;

interface WinnerVerdict {
  kind: 'winner';
  winner: ComparedOffer;
  runnerUp: ComparedOffer;
  /** The difference of the totals as shown, in whole home currency units; null when 0 or unknown. */
  margin: Big | null;
  isClose: boolean;
  /** The offer that pays most before cost of living, when that is not the winner. */
  highestPaying: ComparedOffer | null;
}

export type Verdict = WinnerVerdict | { kind: 'tie'; winners: ComparedOffer[] } | { kind: 'none' };

/** The offers of rank 1; none when fewer than two offers are ranked. */
export function findWinners(offers: ComparedOffer[]): ComparedOffer[] {
  const rankedOffers = offers.filter(offer => offer.rank !== null);
  return rankedOffers.length < 2 ? [] : rankedOffers.filter(offer => offer.rank === 1);
}

/** The offers with the highest four-year total at home prices, as shown; none when fewer than two have one. */
export function findFourYearWinners(offers: ComparedOffer[]): ComparedOffer[] {
  const totals = offers.flatMap(offer => offer.adjustedFourYearTotal?.round() ?? []);
  if (totals.length < 2) return [];
  const maxTotal = totals.reduce((max, total) => (total.gt(max) ? total : max));
  return offers.filter(offer => offer.adjustedFourYearTotal?.round().eq(maxTotal));
}

function isMarginClose(winner: ComparedOffer, runnerUp: ComparedOffer): boolean {
  if (winner.city === runnerUp.city || !winner.purchasingPower || !runnerUp.purchasingPower) {
    return false;
  }
  return winner.purchasingPower
    .times(100)
    .lt(runnerUp.purchasingPower.times(100 + CLOSE_MARGIN_PERCENT));
}

/** `offers` are ordered by rank. */
export function getVerdict(offers: ComparedOffer[]): Verdict {
  const rankedOffers = offers.filter(offer => offer.rank !== null);
  const [winner, runnerUp] = rankedOffers;
  if (!winner || !runnerUp) return { kind: 'none' };
  if (runnerUp.rank === 1) return { kind: 'tie', winners: findWinners(offers) };

  const margin =
    runnerUp.adjustedTotal && winner.adjustedTotal?.round().minus(runnerUp.adjustedTotal.round());
  const highestPaying = rankedOffers.reduce((highest, offer) =>
    highest.convertedTotal && offer.convertedTotal?.gt(highest.convertedTotal) ? offer : highest,
  );
  return {
    kind: 'winner',
    winner,
    runnerUp,
    margin: margin?.gt(0) ? margin : null,
    isClose: isMarginClose(winner, runnerUp),
    highestPaying: highestPaying === winner ? null : highestPaying,
  };
}
