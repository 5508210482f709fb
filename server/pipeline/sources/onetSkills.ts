import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';
import { CODE_COLUMN, getSocCode, isBaseOccupation, OnetCode } from './onetCodes.ts';

const RATING_FILE_NAMES = ['knowledge', 'essential_skills', 'transferable_skills'];

const FlagCell = v.picklist(['Y', 'N']);

export interface OnetSoftware {
  socCode: string;
  name: string;
  /** False for a row of a specialty, such as 29-1141.03 within 29-1141. */
  isBaseOccupation: boolean;
  /** Frequent in the postings of this occupation. */
  isInDemand: boolean;
  /** Frequent in the postings of all occupations together. */
  isHot: boolean;
}

export interface OnetRating {
  socCode: string;
  elementName: string;
  /** From 1 to 5. */
  importance: number;
}

export function readOnetSoftware(sourceDirectory: string): OnetSoftware[] {
  return readCsv(
    join(sourceDirectory, 'us/onet_31_0_software_skills.csv.gz'),
    v.object({
      [CODE_COLUMN]: OnetCode,
      'Workplace Example': v.pipe(v.string(), v.nonEmpty()),
      'Hot Technology': FlagCell,
      'In Demand': FlagCell,
    }),
  ).map(row => ({
    socCode: getSocCode(row[CODE_COLUMN]),
    name: row['Workplace Example'],
    isBaseOccupation: isBaseOccupation(row[CODE_COLUMN]),
    isInDemand: row['In Demand'] === 'Y',
    isHot: row['Hot Technology'] === 'Y',
  }));
}

/** Reads the importance of each knowledge area and skill, without the rows of specialties. */
export function readOnetRatings(sourceDirectory: string): OnetRating[] {
  return RATING_FILE_NAMES.flatMap(name =>
    readCsv(
      join(sourceDirectory, `us/onet_31_0_${name}.csv.gz`),
      v.object({
        [CODE_COLUMN]: OnetCode,
        'Element Name': v.string(),
        'Scale ID': v.string(),
        'Data Value': NumberCell,
      }),
    ),
  )
    .filter(row => row['Scale ID'] === 'IM' && isBaseOccupation(row[CODE_COLUMN]))
    .map(row => ({
      socCode: getSocCode(row[CODE_COLUMN]),
      elementName: row['Element Name'],
      importance: row['Data Value'],
    }));
}
