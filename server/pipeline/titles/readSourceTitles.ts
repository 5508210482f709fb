import { join } from 'node:path';
import * as v from 'valibot';
import { readCsv } from '../readCsv.ts';
import { indexSocCodesByName, readOnetOccupations, readOnetTitles } from '../sources/onet.ts';
import { getOewsCode } from './oewsCodes.ts';

export interface SourceTitle {
  title: string;
  code: string;
  /** An occupation's own name, an O*NET listing, a job holder's report, or one H-1B filing. */
  source: 'name' | 'listing' | 'report' | 'filing';
}

export function readSourceTitles(sourceDirectory: string): SourceTitle[] {
  const occupations = readOnetOccupations(sourceDirectory);
  const socCodeByName = indexSocCodesByName(occupations);
  const filings = readCsv(
    join(sourceDirectory, 'us/oflc_lca_fy2024_q4_certified.csv.gz'),
    v.object({ JOB_TITLE: v.string(), SOC_TITLE: v.string() }),
  );
  return [
    ...occupations.map(({ name, socCode }): SourceTitle => ({
      title: name.replace(/, (All Other|Except .*)$/, ''),
      code: getOewsCode(socCode),
      source: 'name',
    })),
    ...readOnetTitles(sourceDirectory).map(({ title, socCode, isReported }): SourceTitle => ({
      title,
      code: getOewsCode(socCode),
      source: isReported ? 'report' : 'listing',
    })),
    ...filings.flatMap((row): SourceTitle[] => {
      const socCode = socCodeByName.get(row.SOC_TITLE.toLowerCase());
      return socCode
        ? [{ title: row.JOB_TITLE, code: getOewsCode(socCode), source: 'filing' }]
        : [];
    }),
  ];
}
