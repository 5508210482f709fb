import type { OewsRow } from '../sources/oews.ts';

export type PayDistribution = Record<'p10' | 'p25' | 'p50' | 'p75' | 'p90', number>;

/** The national US figures of one occupation, which every other table is expressed against. */
export interface UsOccupation extends PayDistribution {
  mean: number;
  employment: number;
}
export type UsOccupations = Map<string, UsOccupation>;

export function getPayDistribution(row: OewsRow): PayDistribution | null {
  const { A_PCT10: p10, A_PCT25: p25, A_MEDIAN: p50, A_PCT75: p75, A_PCT90: p90 } = row;
  return p10 && p25 && p50 && p75 && p90 ? { p10, p25, p50, p75, p90 } : null;
}

/** Leaves out the occupations that have hourly wages only. */
export function indexUsOccupations(nationalRows: OewsRow[]): UsOccupations {
  return new Map(
    nationalRows.flatMap(row => {
      const distribution = getPayDistribution(row);
      if (row.O_GROUP !== 'detailed' || !distribution || !row.A_MEAN || !row.TOT_EMP) return [];
      return [[row.OCC_CODE, { ...distribution, mean: row.A_MEAN, employment: row.TOT_EMP }]];
    }),
  );
}

export function getUsOccupation(usOccupations: UsOccupations, code: string): UsOccupation {
  const occupation = usOccupations.get(code);
  if (!occupation) throw new Error(`OEWS has no national annual percentiles for ${code}`);
  return occupation;
}
