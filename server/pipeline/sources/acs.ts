import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export interface AcsWorker {
  /** A SOC code that can be a group (`25-1000`) or hold wildcards (`13-20XX`). */
  occupationCode: string;
  state: string;
  /** Age minus the usual age at the end of the worker's schooling. */
  experienceYears: number;
  pay: number;
  weight: number;
}

/** By ACS attainment code, from an associate degree (20) to a doctorate (24). */
const GRADUATION_AGES: Record<number, number> = { 20: 20, 21: 22, 22: 24, 23: 26, 24: 27 };
const SCHOOL_LEAVING_AGE = 18;

export function readAcsWorkers(sourceDirectory: string): AcsWorker[] {
  const socByCensusCode = new Map(
    readCsv(
      join(sourceDirectory, 'us/census_2018_occupation_codes.csv'),
      v.object({ '2018 Census Code': v.string(), '2018 SOC Code': v.string() }),
    ).map(row => [row['2018 Census Code'], row['2018 SOC Code']]),
  );
  return readCsv(
    join(sourceDirectory, 'us/acs_pums_2024_full_time_workers.csv.gz'),
    v.object({
      OCCP: v.pipe(
        v.string(),
        v.transform(code => socByCensusCode.get(code)),
        v.string('Unknown Census occupation code'),
      ),
      STATE: v.string(),
      AGEP: NumberCell,
      SCHL: NumberCell,
      WAGP: NumberCell,
      PWGTP: NumberCell,
    }),
  ).map(row => ({
    occupationCode: row.OCCP,
    state: row.STATE,
    experienceYears: row.AGEP - (GRADUATION_AGES[row.SCHL] ?? SCHOOL_LEAVING_AGE),
    pay: row.WAGP,
    weight: row.PWGTP,
  }));
}
