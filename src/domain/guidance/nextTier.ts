import type { CareerOutlook, Dataset, Estimate } from '../../api/generated';
import { getMarketDifference, roundMarketAmount } from '../estimate/marketAmount';
import { listMediansByLevel } from '../estimate/salaryByLevel';
import { LEVELS } from '../levels';

export type NextTier = Pick<
  CareerOutlook,
  'level' | 'nextLevel' | 'currency' | 'targetPay' | 'gap' | 'medians'
>;

const SENIORITY_PREFIX =
  /^((junior|jr|senior|sr|lead(?! gen)|principal|staff|trainee|intermediate|(entry|mid)[ -]level)\.? +)+(?=[a-z]{2})/i;
const SENIORITY_SUFFIX = /(\w{2}),? +(I{1,3}|IV|V|[1-5])$/;

/** "Sr. Data Analyst II" gives "Data Analyst". */
export function removeSeniority(title: string): string {
  return title.replace(SENIORITY_PREFIX, '').replace(SENIORITY_SUFFIX, '$1');
}

/**
 * The target is the next level's median, or an executive's own P75. The gap is from current pay, or
 * from the current median without it. Returns null when the dataset lacks the next level.
 */
export function findNextTier(dataset: Dataset, estimate: Estimate): NextTier | null {
  const { level, currency } = estimate;
  const medians = listMediansByLevel(dataset, estimate);
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1] ?? level;
  const target =
    nextLevel === level ? estimate.p75 : medians.find(row => row.level === nextLevel)?.median;
  if (!target) return null;

  const difference = getMarketDifference(
    estimate.currentBase ?? roundMarketAmount(estimate.p50),
    target,
  );
  return {
    level,
    nextLevel,
    currency,
    medians,
    targetPay: roundMarketAmount(target).toFixed(),
    gap: difference.lt(0) ? difference.abs().toFixed() : null,
  };
}
