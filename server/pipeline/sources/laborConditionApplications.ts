import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';
import { indexSocCodesByName, readOnetOccupations } from './onet.ts';

export interface VisaFiling {
  jobTitle: string;
  occupationCode: string;
  state: string;
  pay: number;
}

/** Reads the H-1B filings with an annual wage. They name the occupation by its O*NET title. */
export function readVisaFilings(sourceDirectory: string): VisaFiling[] {
  const socCodeByName = indexSocCodesByName(readOnetOccupations(sourceDirectory));
  return readCsv(
    join(sourceDirectory, 'us/oflc_lca_fy2024_q4_certified.csv.gz'),
    v.object({
      JOB_TITLE: v.string(),
      SOC_TITLE: v.string(),
      WORKSITE_STATE: v.string(),
      WAGE_RATE_OF_PAY_FROM: NumberCell,
      WAGE_UNIT_OF_PAY: v.string(),
    }),
  ).flatMap(row => {
    const occupationCode = socCodeByName.get(row.SOC_TITLE.toLowerCase());
    if (!occupationCode || row.WAGE_UNIT_OF_PAY !== 'Year') return [];
    return {
      jobTitle: row.JOB_TITLE,
      occupationCode,
      state: row.WORKSITE_STATE,
      pay: row.WAGE_RATE_OF_PAY_FROM,
    };
  });
}
