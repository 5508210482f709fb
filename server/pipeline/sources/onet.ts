import { join } from 'node:path';
import * as v from 'valibot';
import { readCsv } from '../readCsv.ts';

const CODE_COLUMN = 'O*NET-SOC Code';

export interface OnetTitle {
  socCode: string;
  title: string;
  /** True for a title that job holders reported in O*NET's surveys. */
  isReported: boolean;
}

export interface OnetSkill {
  socCode: string;
  name: string;
  isHot: boolean;
  isInDemand: boolean;
}

const SocCode = v.pipe(
  v.string(),
  v.regex(/^\d{2}-\d{4}\.\d{2}$/),
  v.transform(code => code.slice(0, 7)),
);

export function readOnetTitles(sourceDirectory: string): OnetTitle[] {
  const jobTitles = readCsv(
    join(sourceDirectory, 'us/onet_31_0_job_titles.csv.gz'),
    v.object({
      [CODE_COLUMN]: SocCode,
      'Job Title': v.string(),
      'Short Title': v.string(),
      'Source(s)': v.string(),
    }),
  );
  return jobTitles.flatMap(row =>
    [row['Job Title'].replace(/\s*\(.*\)/, ''), row['Short Title']].filter(Boolean).map(title => ({
      socCode: row[CODE_COLUMN],
      title,
      isReported: row['Source(s)'].includes('02'),
    })),
  );
}

export function readOnetSkills(sourceDirectory: string): OnetSkill[] {
  return readCsv(
    join(sourceDirectory, 'us/onet_31_0_software_skills.csv.gz'),
    v.object({
      [CODE_COLUMN]: SocCode,
      'Workplace Example': v.string(),
      'Hot Technology': v.string(),
      'In Demand': v.string(),
    }),
  ).map(row => ({
    socCode: row[CODE_COLUMN],
    name: row['Workplace Example'],
    isHot: row['Hot Technology'] === 'Y',
    isInDemand: row['In Demand'] === 'Y',
  }));
}
