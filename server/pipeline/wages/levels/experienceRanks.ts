import { groupBy } from '../../groupBy.ts';
import type { AcsWorker } from '../../sources/acs.ts';
import { computeWeightedQuantile } from '../../statistics.ts';
import { addPayRanks } from './payRanks.ts';

export type ExperienceLevel = 'entry' | 'mid' | 'senior';
/** The pay ranks of a level's P25, P50, P75 and P90. */
export type PercentileRanks = [number, number, number, number];
export type ExperienceRanks = Record<ExperienceLevel, PercentileRanks>;

const MIN_LEVEL_SAMPLE_SIZE = 100;
/** A SOC minor group (`29-1`), a major group (`29`) and all occupations. */
const GROUP_PREFIX_LENGTHS = [4, 2, 0];

function getExperienceLevel({ experienceYears }: AcsWorker): ExperienceLevel {
  if (experienceYears < 2) return 'entry';
  return experienceYears < 8 ? 'mid' : 'senior';
}

function summarizeGroup(workers: (AcsWorker & { rank: number })[]): ExperienceRanks | null {
  const workersByLevel = groupBy(workers, getExperienceLevel);
  const summarizeLevel = (level: ExperienceLevel): PercentileRanks | null => {
    const ranks = workersByLevel.get(level)?.map(({ rank, weight }) => ({ value: rank, weight }));
    if (!ranks || ranks.length < MIN_LEVEL_SAMPLE_SIZE) return null;
    const getRank = (probability: number): number => computeWeightedQuantile(ranks, probability);
    return [getRank(0.25), getRank(0.5), getRank(0.75), getRank(0.9)];
  };
  const entry = summarizeLevel('entry');
  const mid = summarizeLevel('mid');
  const senior = summarizeLevel('senior');
  return entry && mid && senior && { entry, mid, senior };
}

/** Returns a lookup of the ranks in an occupation's narrowest group with enough workers at every level. */
export function fitExperienceRanks(
  workers: AcsWorker[],
): (occupationCode: string) => ExperienceRanks {
  const rankedWorkers = addPayRanks(workers);
  const ranksByPrefix = new Map(
    GROUP_PREFIX_LENGTHS.flatMap(length => [
      ...groupBy(rankedWorkers, worker => worker.occupationCode.slice(0, length)),
    ]).map(([prefix, group]) => [prefix, summarizeGroup(group)]),
  );
  return occupationCode => {
    for (const length of GROUP_PREFIX_LENGTHS) {
      const ranks = ranksByPrefix.get(occupationCode.slice(0, length));
      if (ranks) return ranks;
    }
    throw new Error(`workers has fewer than ${MIN_LEVEL_SAMPLE_SIZE} records at some level`);
  };
}
