import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, OptionalNumberCell, readCsv } from '../readCsv.ts';

export const ASHE_VINTAGE = '2026-04';
/** Of the regional tables. */
export const ASHE_REGIONAL_VINTAGE = '2025-04';

/** The United Kingdom and its ITL 1 regions, by ONS area code. */
const REGION_CODES: Record<string, string> = {
  K02000001: 'UK',
  E12000001: 'TLC',
  E12000002: 'TLD',
  E12000003: 'TLE',
  E12000004: 'TLF',
  E12000005: 'TLG',
  E12000006: 'TLH',
  E12000007: 'TLI',
  E12000008: 'TLJ',
  E12000009: 'TLK',
  W92000004: 'TLL',
  S92000003: 'TLM',
  N92000002: 'TLN',
};

const FullTimeRow = v.object({
  Code: v.string(),
  Median: NumberCell,
  Mean: OptionalNumberCell,
  25: OptionalNumberCell,
  75: OptionalNumberCell,
});
const RegionRow = v.object({
  'Region code': v.pipe(
    v.string(),
    v.transform(code => REGION_CODES[code]),
    v.string('Unknown ONS area code'),
  ),
  Region: v.string(),
  Code: v.string(),
  Median: OptionalNumberCell,
});
const AllEmployeesRow = v.object({
  Code: v.string(),
  'Number of jobs (thousand)': OptionalNumberCell,
  Mean: OptionalNumberCell,
});

export interface AsheTables {
  /** Full-time pay by four-digit SOC 2020 code. */
  fullTime: v.InferOutput<typeof FullTimeRow>[];
  /** Full-time pay by region and two-digit code. */
  regional: v.InferOutput<typeof RegionRow>[];
  /** Pay with part-time jobs included, by region and four-digit code. */
  allEmployees: v.InferOutput<typeof AllEmployeesRow>[];
}

export function readAshe(sourceDirectory: string): AsheTables {
  const getPath = (name: string): string =>
    join(sourceDirectory, `world/wages/uk_ashe_${name}.csv`);
  return {
    fullTime: readCsv(getPath('2026_provisional_table_14_7a_full_time'), FullTimeRow),
    regional: readCsv(getPath('2025_provisional_table_3_7a_full_time'), RegionRow),
    allEmployees: readCsv(getPath('2025_provisional_table_15_7a_all_employees'), AllEmployeesRow),
  };
}
