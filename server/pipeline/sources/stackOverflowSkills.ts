import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

const ListCell = v.pipe(
  v.string(),
  v.transform(cell => cell.split(';').filter(Boolean)),
);

export interface Respondent {
  country: string;
  role: string;
  experienceYears: number;
  isManager: boolean;
  /** Annual total compensation in USD. */
  pay: number;
  skills: string[];
}

/** Reads the employees among the respondents, with skills as the survey names them. */
export function readSurveyRespondents(sourceDirectory: string): Respondent[] {
  return readCsv(
    join(sourceDirectory, 'world/surveys/stack_overflow_2025.csv.gz'),
    v.object({
      Country: v.string(),
      DevType: v.string(),
      WorkExp: NumberCell,
      ICorPM: v.string(),
      Employment: v.string(),
      ConvertedCompYearly: v.pipe(NumberCell, v.gtValue(0)),
      LanguageHaveWorkedWith: ListCell,
      DatabaseHaveWorkedWith: ListCell,
      PlatformHaveWorkedWith: ListCell,
      WebframeHaveWorkedWith: ListCell,
      SOTagsHaveWorkedWith: ListCell,
    }),
  )
    .filter(row => row.Employment === 'Employed')
    .map(row => ({
      country: row.Country,
      role: row.DevType,
      experienceYears: row.WorkExp,
      isManager: row.ICorPM === 'People manager',
      pay: row.ConvertedCompYearly,
      skills: [
        ...row.LanguageHaveWorkedWith,
        ...row.DatabaseHaveWorkedWith,
        ...row.PlatformHaveWorkedWith,
        ...row.WebframeHaveWorkedWith,
        ...row.SOTagsHaveWorkedWith,
      ],
    }));
}
