import type Big from 'big.js';
import type { ComparedOffer } from './compareOffers';

interface WinnerVerdict {
  kind: 'winner';
  winner: ComparedOffer;
  runnerUp: ComparedOffer;
  /** The difference of the totals as shown, in whole home currency units; null when 0 or unknown. */
  margin: Big | null;
  /** The offer that pays most before cost of living, when that is not the winner. */
  highestPaying: ComparedOffer | null;
}

export type Verdict = WinnerVerdict | { kind: 'tie'; winners: ComparedOffer[] } | { kind: 'none' };

/** `offers` are ordered by rank. */
export function getVerdict(offers: ComparedOffer[]): Verdict {
  const rankedOffers = offers.filter(offer => offer.rank !== null);
  const [winner, runnerUp] = rankedOffers;
  if (!winner || !runnerUp) return { kind: 'none' };
  if (runnerUp.rank === 1) {
    return { kind: 'tie', winners: rankedOffers.filter(offer => offer.rank === 1) };
  }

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
    highestPaying: highestPaying === winner ? null : highestPaying,
  };
}
