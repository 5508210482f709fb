import type { Dataset, Estimate, Level } from '../../api/generated';
import { findCity } from '../city/cities';
import { convertAmount, getCurrency, serializeAmount } from '../money/currency';
import type { PayPeriod } from '../payPeriod';
import { findOccupation } from '../title/matchTitle';
import { findBenchmark } from './findBenchmark';
import { computeScore, getBand } from './score';
import { applySkillPremiums } from './skillPremiums';

export interface EstimateInput {
  title: string;
  occupationCode: string | null;
  level: Level;
  cityId: string;
  skills: string[];
  /** Annual, in `currency`. */
  currentBase: string | null;
  currency: string;
  payPeriod?: PayPeriod;
}

export type EstimateResult =
  | { estimate: Estimate; error?: never }
  | { estimate?: never; error: 'notEnoughData' | 'missingRate' };

export function createEstimate(dataset: Dataset, input: EstimateInput, now: Date): EstimateResult {
  const occupation = findOccupation(dataset, input.occupationCode ?? '');
  const city = findCity(dataset, input.cityId);
  if (!occupation || !city) return { error: 'notEnoughData' };
  const row = findBenchmark(dataset, {
    titleKey: occupation.code,
    level: input.level,
    cityId: city.id,
  });
  if (!row) return { error: 'notEnoughData' };

  const estimate: Estimate = {
    title: input.title,
    occupationCode: occupation.code,
    occupationTitle: occupation.title,
    level: input.level,
    cityId: city.id,
    cityName: city.name,
    currency: row.currency,
    medianBeforeSkills: row.p50,
    ...applySkillPremiums(dataset, row, input.skills),
    currentBase: null,
    payPeriod: input.payPeriod ?? 'year',
    convertedFrom: null,
    score: null,
    band: null,
    isApproximate: row.isApproximate,
    areaName: row.areaName,
    sourceName: row.sourceName,
    vintage: row.vintage,
    agedTo: row.agedTo,
    createdAt: now.toISOString(),
  };
  if (input.currentBase === null) return { estimate };

  const pay = convertAmount(
    input.currentBase,
    getCurrency(dataset, input.currency),
    getCurrency(dataset, row.currency),
  );
  if (!pay) return { error: 'missingRate' };
  const score = computeScore(pay.amount, estimate);
  return {
    estimate: {
      ...estimate,
      currentBase: serializeAmount(pay.amount),
      convertedFrom: pay.rateDate
        ? { amount: input.currentBase, currency: input.currency, rateDate: pay.rateDate }
        : null,
      score,
      band: getBand(score),
    },
  };
}
