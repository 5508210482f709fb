import * as v from 'valibot';
import type { Estimate } from '../src/api/generated';
import { vLevel } from '../src/api/generated/valibot.gen';
import { resolveCity } from '../src/domain/city/cities';
import { createEstimate } from '../src/domain/estimate/createEstimate';
import { matchTitle } from '../src/domain/title/matchTitle';
import { bundledDataset } from '../src/services/bundledDataset';

export const SalaryRowSchema = v.object({
  title: v.string(),
  level: v.pipe(v.string(), v.toLowerCase(), vLevel),
  city: v.string(),
  region: v.string(),
  country: v.pipe(v.string(), v.toUpperCase()),
});
export type SalaryRow = v.InferOutput<typeof SalaryRowSchema>;

/** Runs the app's title, city and estimate code on one row, taking the top title match. */
export function estimateRow(row: SalaryRow): Estimate | null {
  const { status, occupations } = matchTitle(bundledDataset, row.title);
  const city = resolveCity(bundledDataset, row);
  if (status === 'unknown' || !occupations[0] || !city) return null;
  const input = {
    title: row.title,
    occupationCode: occupations[0].code,
    level: row.level,
    cityId: city.id,
    skills: [],
    currentBase: null,
    currency: city.currency,
  };
  return createEstimate(bundledDataset, input, new Date()).estimate ?? null;
}
