import Big from 'big.js';
import type { CareerOutlook, Dataset, Estimate, GuidanceFacts, Level } from '../../api/generated';
import { findBenchmark } from '../estimate/findBenchmark';
import { roundMarketAmount } from '../estimate/marketAmount';
import { isSameSkill, MAX_SKILL_COUNT, suggestSkills } from '../skill/skills';
import { findRelatedOccupations } from '../title/matchTitle';
import { findNextTier, removeSeniority } from './nextTier';

const MAX_RELATED_COUNT = 4;
/** A larger step usually means another profession, such as physician for a nurse. */
const MAX_RELATED_PAY_RATIO = 1.6;

/** Occupations whose median, at the same level and city, is above the job's and the user's pay. Most closely related first. */
function listBetterPaidOccupations(
  dataset: Dataset,
  estimate: Estimate,
): CareerOutlook['relatedOccupations'] {
  const { level, cityId } = estimate;
  return findRelatedOccupations(dataset, estimate.occupationCode)
    .flatMap(({ code, title }) => {
      const row = findBenchmark(dataset, { titleKey: code, level, cityId });
      if (row?.currency !== estimate.currency) return [];
      const increase = new Big(row.p50).minus(roundMarketAmount(estimate.p50));
      const isReachable = new Big(estimate.p50).times(MAX_RELATED_PAY_RATIO).gte(row.p50);
      const isAbovePay = new Big(row.p50).gt(estimate.currentBase ?? 0);
      return increase.gt(0) && isAbovePay && isReachable
        ? { title, median: row.p50, increase: increase.toFixed(), isApproximate: row.isApproximate }
        : [];
    })
    .slice(0, MAX_RELATED_COUNT);
}

/** Uses the dataset only, so it works offline. Returns null when the dataset lacks the next level. */
export function createOutlook(
  dataset: Dataset,
  estimate: Estimate,
  formatNextTitle: (currentLevel: Level, title: string) => string,
): CareerOutlook | null {
  const nextTier = findNextTier(dataset, estimate);
  if (!nextTier) return null;
  const { title, level } = estimate;
  return {
    ...nextTier,
    title,
    nextTitle: formatNextTitle(level, level === 'executive' ? title : removeSeniority(title)),
    cityName: estimate.cityName,
    isApproximate: estimate.isApproximate,
    currentPay: estimate.currentBase,
    rateDate: estimate.convertedFrom?.rateDate ?? null,
    relatedOccupations: listBetterPaidOccupations(dataset, estimate),
  };
}

export function buildGuidanceFacts(
  dataset: Dataset,
  estimate: Estimate,
  { title, level, cityName, nextTitle, nextLevel, targetPay, gap, currency }: CareerOutlook,
  formatAmount: (amount: string, currency: string) => string,
): GuidanceFacts {
  const skills = estimate.skills.map(skill => skill.name);
  const suggestedSkills = suggestSkills(dataset, estimate.occupationCode)
    .filter(suggestion => !skills.some(skill => isSameSkill(skill, suggestion)))
    .slice(0, MAX_SKILL_COUNT);
  return {
    title,
    level,
    city: cityName,
    skills,
    suggestedSkills,
    nextTitle,
    nextLevel,
    targetPay: formatAmount(targetPay, currency),
    gap: gap && formatAmount(gap, currency),
  };
}
