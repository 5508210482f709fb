import type { LevelFactors, PercentileFactors } from '../../../src/dataset/files/wages.ts';
import type { PayDistribution } from '../payDistribution.ts';
import type { ExperienceRanks, PercentileRanks } from './experienceRanks.ts';
import { includesDirectors } from './managementOccupations.ts';
import { computeLogit } from './payRanks.ts';
import type { RankShifts } from './titleShifts.ts';

export interface LevelModel {
  getDistribution: (occupationCode: string) => PayDistribution;
  getExperienceRanks: (occupationCode: string) => ExperienceRanks;
  titleShifts: Record<'management' | 'other', RankShifts>;
}

/** The smallest ratio between adjacent levels or percentiles; it survives the lowest spread and rounding. */
const MIN_STEP = 1.03;

/** Interpolates log pay between the published percentiles, and extends the outer segments. */
function computePayAtRank({ p10, p25, p50, p75, p90 }: PayDistribution, rank: number): number {
  const [quartile, decile] = rank < 0 ? [p25, p10] : [p75, p90];
  const distance = Math.abs(rank);
  const quartileRank = computeLogit(0.75);
  if (distance <= quartileRank) return p50 * (quartile / p50) ** (distance / quartileRank);
  const position = (distance - quartileRank) / (computeLogit(0.9) - quartileRank);
  return quartile * (decile / quartile) ** position;
}

function mapPercentiles(
  [p25, p50, p75, p90]: PercentileFactors,
  transform: (value: number) => number,
): PercentileFactors {
  return [transform(p25), transform(p50), transform(p75), transform(p90)];
}

function computePayByLevel(occupationCode: string, model: LevelModel): LevelFactors {
  const distribution = model.getDistribution(occupationCode);
  const ranks = model.getExperienceRanks(occupationCode);
  const shifts = model.titleShifts[includesDirectors(occupationCode) ? 'management' : 'other'];
  const computePay = (levelRanks: PercentileRanks, shift = 0): PercentileFactors =>
    mapPercentiles(levelRanks, rank => computePayAtRank(distribution, rank + shift));
  return {
    entry: computePay(ranks.entry),
    mid: computePay(ranks.mid),
    senior: computePay(ranks.senior, shifts.senior),
    lead: computePay(ranks.senior, shifts.lead),
    executive: computePay(ranks.senior, shifts.executive),
  };
}

/** Raises each percentile to at least `MIN_STEP` times that of `lowerLevel`, and separates ties. */
function enforceOrder(level: PercentileFactors, lowerLevel?: PercentileFactors): PercentileFactors {
  const raise = (index: 0 | 1 | 2 | 3): number =>
    Math.max(level[index], (lowerLevel?.[index] ?? 0) * MIN_STEP);
  const p50 = raise(1);
  const p75 = Math.max(raise(2), p50 * MIN_STEP);
  return [Math.min(raise(0), p50 / MIN_STEP), p50, p75, Math.max(raise(3), p75 * MIN_STEP)];
}

export function computeLevelFactors(occupationCode: string, model: LevelModel): LevelFactors {
  const pay = computePayByLevel(occupationCode, model);
  const entry = enforceOrder(pay.entry);
  const mid = enforceOrder(pay.mid, entry);
  const senior = enforceOrder(pay.senior, mid);
  const lead = enforceOrder(pay.lead, senior);
  const executive = enforceOrder(pay.executive, lead);

  const median = model.getDistribution(occupationCode).p50;
  const convertToFactors = (amounts: PercentileFactors): PercentileFactors =>
    mapPercentiles(amounts, amount => Number((amount / median).toFixed(3)));
  return {
    entry: convertToFactors(entry),
    mid: convertToFactors(mid),
    senior: convertToFactors(senior),
    lead: convertToFactors(lead),
    executive: convertToFactors(executive),
  };
}
