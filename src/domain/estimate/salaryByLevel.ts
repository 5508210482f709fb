import Big from 'big.js';
import type { Dataset, Estimate, Level } from '../../api/generated';
import { LEVELS } from '../levels';
import { serializeAmount } from '../money/currency';
import { findBenchmark } from './findBenchmark';

export interface LevelMedian {
  level: Level;
  median: string;
}

/**
 * The median at each level that has figures. The medians are scaled so that the estimate's own level
 * equals its P50, which carries over its skill premium and its vintage.
 */
export function listMediansByLevel(dataset: Dataset, estimate: Estimate): LevelMedian[] {
  const findMedian = (level: Level): string | undefined =>
    findBenchmark(dataset, { titleKey: estimate.occupationCode, cityId: estimate.cityId, level })
      ?.p50;
  const ownMedian = findMedian(estimate.level);
  if (!ownMedian) return [];
  return LEVELS.flatMap(level => {
    const median = findMedian(level);
    return median
      ? { level, median: serializeAmount(new Big(median).times(estimate.p50).div(ownMedian)) }
      : [];
  });
}
