import Big from 'big.js';
import type { BenchmarkRow, Dataset, Estimate } from '../../api/generated';
import { serializeAmount } from '../money/currency';
import { deduplicateSkills, isSameSkill, resolveSkillName } from '../skill/skills';
import type { Percentiles } from './score';

export const MAX_PREMIUM_PERCENT = 15;

/** An alias ("Golang") counts as its skill. */
export function applySkillPremiums(
  dataset: Dataset,
  row: BenchmarkRow,
  skillNames: string[],
): Percentiles & Pick<Estimate, 'skills' | 'appliedPremiumPercent'> {
  const premiums = Object.entries(row.skillPremiums);
  const names = skillNames.map(name => resolveSkillName(dataset, name));
  const skills = deduplicateSkills(names).map(name => ({
    name,
    premiumPercent: premiums.find(([skill]) => isSameSkill(skill, name))?.[1] ?? null,
  }));
  const totalPercent = skills.reduce(
    (sum, skill) => sum.plus(skill.premiumPercent ?? 0),
    new Big(0),
  );
  const appliedPremiumPercent = Math.min(totalPercent.toNumber(), MAX_PREMIUM_PERCENT);
  const applyPremium = (amount: string): string =>
    serializeAmount(new Big(appliedPremiumPercent).div(100).plus(1).times(amount));
  return {
    skills,
    appliedPremiumPercent,
    p25: applyPremium(row.p25),
    p50: applyPremium(row.p50),
    p75: applyPremium(row.p75),
    p90: applyPremium(row.p90),
  };
}
