import * as v from 'valibot';
import type { Estimate } from '../src/api/generated';
import { resolveCity } from '../src/domain/city/cities';
import { createEstimate } from '../src/domain/estimate/createEstimate';
import { LEVELS } from '../src/domain/levels';
import { matchTitle, type TitleMatch } from '../src/domain/title/matchTitle';
import { bundledDataset } from '../src/services/bundledDataset';

/** Accepts "Mid-level" for `mid`. An empty cell leaves the level to the title, as the form does. */
const LevelCell = v.pipe(
  v.string(),
  v.transform(text => text.toLowerCase().replace(/[ -]level$/, '')),
  v.picklist(
    [...LEVELS, ''],
    issue => `expected one of ${LEVELS.join(', ')}, but received ${issue.received}`,
  ),
);

export const SalaryRowSchema = v.object({
  title: v.string(),
  level: LevelCell,
  city: v.string(),
  region: v.optional(v.string(), ''),
  country: v.pipe(v.string(), v.toUpperCase(), v.nonEmpty('expected a country code such as USA')),
});
export type SalaryRow = v.InferOutput<typeof SalaryRowSchema>;

export interface RowResult {
  titleStatus: TitleMatch['status'];
  estimate: Estimate | null;
}

/** Runs the app's title, city and estimate code on one row, taking the top title match. */
export function estimateRow(row: SalaryRow): RowResult {
  const { status, occupations, level } = matchTitle(bundledDataset, row.title);
  const city = resolveCity(bundledDataset, row);
  if (status === 'unknown' || !occupations[0] || !city) {
    return { titleStatus: status, estimate: null };
  }
  const input = {
    title: row.title,
    occupationCode: occupations[0].code,
    level: row.level || (level ?? 'mid'),
    cityId: city.id,
    skills: [],
    currentBase: null,
    currency: city.currency,
  };
  const { estimate = null } = createEstimate(bundledDataset, input, new Date());
  return { titleStatus: status, estimate };
}
