import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';
import { CODE_COLUMN, getSocCode, OnetCode } from './onetCodes.ts';

export interface OnetTitle {
  socCode: string;
  title: string;
  /** True for a title that job holders reported in O*NET's surveys. */
  isReported: boolean;
}

export interface OnetOccupation {
  socCode: string;
  name: string;
}

export interface OnetRelation {
  socCode: string;
  relatedSocCode: string;
  /** 1 for the most similar occupation. */
  rank: number;
}

const SocCode = v.pipe(OnetCode, v.transform(getSocCode));

/** "Chief Financial Officer (CFO)" holds two titles; "Analyst (Budget)" holds one. */
function splitAbbreviation(text: string): string[] {
  const [, title, note] = /^(.+?) \((.+)\)$/.exec(text) ?? [];
  if (!title || !note) return [text];
  return /[A-Z]{2}/.test(text) || note.includes(' ') ? [title, note] : [title];
}

/** The job titles that O*NET lists or job holders reported. */
export function readOnetTitles(sourceDirectory: string): OnetTitle[] {
  const listedRows = readCsv(
    join(sourceDirectory, 'us/onet_31_0_job_titles.csv.gz'),
    v.object({ [CODE_COLUMN]: SocCode, 'Job Title': v.string() }),
  );
  const reportedRows = readCsv(
    join(sourceDirectory, 'us/onet_31_0_sample_of_reported_titles.csv'),
    v.object({ [CODE_COLUMN]: SocCode, 'Reported Job Title': v.string() }),
  );
  const createTitles = (socCode: string, text: string, isReported: boolean): OnetTitle[] =>
    splitAbbreviation(text).map(title => ({ socCode, title, isReported }));
  return [
    ...listedRows.flatMap(row => createTitles(row[CODE_COLUMN], row['Job Title'], false)),
    ...reportedRows.flatMap(row => createTitles(row[CODE_COLUMN], row['Reported Job Title'], true)),
  ];
}

export function readOnetOccupations(sourceDirectory: string): OnetOccupation[] {
  return readCsv(
    join(sourceDirectory, 'us/onet_31_0_occupation_data.csv'),
    v.object({ [CODE_COLUMN]: SocCode, Title: v.string() }),
  ).map(row => ({ socCode: row[CODE_COLUMN], name: row.Title }));
}

/** Keyed by the occupation's name in lower case. */
export function indexSocCodesByName(occupations: OnetOccupation[]): Map<string, string> {
  return new Map(occupations.map(({ name, socCode }) => [name.toLowerCase(), socCode]));
}

export function readOnetRelations(sourceDirectory: string): OnetRelation[] {
  return readCsv(
    join(sourceDirectory, 'us/onet_31_0_related_occupations.csv.gz'),
    v.object({ [CODE_COLUMN]: SocCode, 'Related O*NET-SOC Code': SocCode, Index: NumberCell }),
  ).map(row => ({
    socCode: row[CODE_COLUMN],
    relatedSocCode: row['Related O*NET-SOC Code'],
    rank: row.Index,
  }));
}
