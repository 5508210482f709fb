import { join } from 'node:path';
import * as v from 'valibot';
import { OptionalNumberCell, readCsv } from '../readCsv.ts';

export const SWEDEN_VINTAGE = '2025-09';
export const SLOVENIA_VINTAGE = '2022-10';

/** Annual pay of one occupation in a national classification. */
export interface Quartiles {
  median: number;
  p25: number | null;
  p75: number | null;
}

const quartileEntries = {
  median: OptionalNumberCell,
  p25: OptionalNumberCell,
  p75: OptionalNumberCell,
};

function annualize(
  code: string,
  { median, p25, p75 }: Record<keyof Quartiles, number | null>,
): [string, Quartiles][] {
  return median
    ? [[code, { median: median * 12, p25: p25 && p25 * 12, p75: p75 && p75 * 12 }]]
    : [];
}

/** By SSYK 2012 code. */
export function readSwedishQuartiles(sourceDirectory: string): Map<string, Quartiles> {
  const path = join(sourceDirectory, 'world/wages/se_scb_salary_dispersion_2025.csv');
  const rows = readCsv(path, v.object({ code: v.string(), ...quartileEntries }));
  return new Map(rows.flatMap(row => annualize(row.code, row)));
}

/** By SKP-08 code, which follows ISCO-08. */
export function readSlovenianQuartiles(sourceDirectory: string): Map<string, Quartiles> {
  const path = join(sourceDirectory, 'world/wages/si_surs_0711335S_2022.csv');
  const rows = readCsv(path, v.object({ skp_08: v.string(), ...quartileEntries }));
  return new Map(rows.flatMap(row => annualize(row.skp_08, row)));
}
