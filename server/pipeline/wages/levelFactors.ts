import { join } from 'node:path';
import * as v from 'valibot';
import type { LevelFactors } from '../../src/dataset/files/wages.ts';
import { NumberCell, readCsv } from '../readCsv.ts';
import { computeWeightedQuantile, groupBy, type WeightedValue } from '../statistics.ts';

type PercentileFactors = LevelFactors['mid'];

const AcsRow = v.object({
  OCCP: v.string(),
  STATE: v.string(),
  AGEP: NumberCell,
  SCHL: NumberCell,
  WAGP: NumberCell,
  PWGTP: NumberCell,
});
const LcaRow = v.object({
  JOB_TITLE: v.string(),
  SOC_TITLE: v.string(),
  WORKSITE_STATE: v.string(),
  WAGE_RATE_OF_PAY_FROM: NumberCell,
  WAGE_UNIT_OF_PAY: v.string(),
});

/** Age at the end of schooling by ACS attainment code; 18 for codes below an associate degree. */
const GRADUATION_AGE: Record<number, number> = { 20: 20, 21: 22, 22: 24, 23: 26, 24: 27 };

/** Divides each value by the median of its cell. */
function normalizeByCell<TRow extends WeightedValue>(
  rows: TRow[],
  getCell: (row: TRow) => string,
): TRow[] {
  return [...groupBy(rows, getCell).values()]
    .filter(cell => cell.length >= 30)
    .flatMap(cell => {
      const median = computeWeightedQuantile(cell, 0.5);
      return cell.map(row => ({ ...row, value: row.value / median }));
    });
}

/** Entry to senior come from ACS pay by potential experience; lead and executive scale senior by H-1B title ratios. */
export function buildLevelFactors(sourceDirectory: string): LevelFactors {
  const workers = normalizeByCell(
    readCsv(join(sourceDirectory, 'us/acs_pums_2024_full_time_workers.csv.gz'), AcsRow).map(
      row => ({
        cell: `${row.OCCP} ${row.STATE}`,
        yearCount: row.AGEP - (GRADUATION_AGE[row.SCHL] ?? 18),
        value: row.WAGP,
        weight: row.PWGTP,
      }),
    ),
    row => row.cell,
  );
  const filings = normalizeByCell(
    readCsv(join(sourceDirectory, 'us/oflc_lca_fy2024_q4_certified.csv.gz'), LcaRow)
      .filter(row => row.WAGE_UNIT_OF_PAY === 'Year')
      .map(row => ({ ...row, value: row.WAGE_RATE_OF_PAY_FROM, weight: 1 })),
    row => `${row.SOC_TITLE.toLowerCase()} ${row.WORKSITE_STATE}`,
  );
  const getTitleMedian = (pattern: RegExp): number =>
    computeWeightedQuantile(
      filings.filter(row => pattern.test(row.JOB_TITLE)),
      0.5,
    );
  const getFactors = (minYears: number, maxYears: number, scale = 1): PercentileFactors => {
    const sample = workers.filter(row => row.yearCount >= minYears && row.yearCount <= maxYears);
    const getFactor = (probability: number): number =>
      Number((computeWeightedQuantile(sample, probability) * scale).toFixed(3));
    return [getFactor(0.25), getFactor(0.5), getFactor(0.75), getFactor(0.9)];
  };
  const seniorMedian = getTitleMedian(/\b(senior|sr)\b/i);
  return {
    entry: getFactors(-Infinity, 1),
    mid: getFactors(2, 7),
    senior: getFactors(8, Infinity),
    lead: getFactors(8, Infinity, getTitleMedian(/\b(lead|principal|staff)\b/i) / seniorMedian),
    executive: getFactors(
      8,
      Infinity,
      getTitleMedian(/\b(director|vp|vice president)\b/i) / seniorMedian,
    ),
  };
}
