import { join } from 'node:path';
import * as v from 'valibot';
import { OptionalNumberCell, readCsv } from '../readCsv.ts';

export const JOB_BANK_VINTAGE = '2024-06';

export interface JobBankWage {
  nocCode: string;
  /** `ER00` for Canada, `ER35` for a province, `ER3530` for an economic region. */
  areaCode: string;
  areaName: string;
  /** The middle of the reference period. */
  month: string;
  median: number;
  p25: number | null;
  p75: number | null;
}

const HOURS_PER_YEAR = 2080;

const JobBankRow = v.object({
  NOC_CNP: v.pipe(v.string(), v.regex(/^NOC_\d{5}$/)),
  ER_Code_Code_RE: v.string(),
  ER_Name: v.string(),
  Median_Wage_Salaire_Median: OptionalNumberCell,
  Quartile1_Wage_Salaire_Quartile1: OptionalNumberCell,
  Quartile3_Wage_Salaire_Quartile3: OptionalNumberCell,
  Reference_Period: v.pipe(v.string(), v.regex(/^(\d{4}(-\d{4})?|NA)$/)),
  Annual_Wage_Flag_Salaire_annuel: v.picklist(['0', '1']),
});

/** Reads the rows that have a median, as annual amounts. */
export function readJobBankWages(sourceDirectory: string): JobBankWage[] {
  const path = join(sourceDirectory, 'world/wages/ca_job_bank_wages_2025.csv.gz');
  return readCsv(path, JobBankRow).flatMap(row => {
    if (!row.Median_Wage_Salaire_Median) return [];
    const unitCount = row.Annual_Wage_Flag_Salaire_annuel === '1' ? 1 : HOURS_PER_YEAR;
    const annualize = (wage: number | null): number | null => wage && wage * unitCount;
    const [firstYear, secondYear] = row.Reference_Period.split('-');
    return {
      nocCode: row.NOC_CNP.slice('NOC_'.length),
      areaCode: row.ER_Code_Code_RE,
      areaName: row.ER_Name.replaceAll('--', '–'),
      month: secondYear ? `${secondYear}-01` : `${firstYear}-06`,
      median: row.Median_Wage_Salaire_Median * unitCount,
      p25: annualize(row.Quartile1_Wage_Salaire_Quartile1),
      p75: annualize(row.Quartile3_Wage_Salaire_Quartile3),
    };
  });
}
