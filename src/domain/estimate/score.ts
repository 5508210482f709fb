import Big, { type BigSource } from 'big.js';
import type { Estimate } from '../../api/generated';

export type Percentiles = Pick<Estimate, 'p25' | 'p50' | 'p75' | 'p90'>;
export type Band = NonNullable<Estimate['band']>;

/**
 * The floored percentile position of `pay`. Outside P25 to P90 it extends the nearest segment that
 * has a slope, and clamps to 0–100. Pay equal to the median scores 50 even when percentiles tie.
 */
export function computeScore(pay: BigSource, { p25, p50, p75, p90 }: Percentiles): number {
  const amount = new Big(pay);
  if (amount.eq(p50)) return 50;

  const segments = [
    { start: p25, startRank: 25, width: new Big(p50).minus(p25), rankSpan: 25 },
    { start: p50, startRank: 50, width: new Big(p75).minus(p50), rankSpan: 25 },
    { start: p75, startRank: 75, width: new Big(p90).minus(p75), rankSpan: 15 },
  ].filter(segment => segment.width.gt(0));
  const segment = segments.filter(({ start }) => amount.gte(start)).pop() ?? segments[0];
  if (!segment) return amount.lt(p50) ? 0 : 100;

  let origin = { amount: segment.start, rank: segment.startRank };
  if (amount.lt(p25)) origin = { amount: p25, rank: 25 };
  if (amount.gte(p90)) origin = { amount: p90, rank: 90 };
  const position = amount
    .minus(origin.amount)
    .times(segment.rankSpan)
    .div(segment.width)
    .plus(origin.rank);
  return Math.min(100, Math.max(0, position.round(0, Big.roundDown).toNumber()));
}

export function getBand(score: number): Band {
  if (score < 40) return 'underpaid';
  return score < 75 ? 'fair' : 'well';
}
