import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export interface AverageWage {
  countryIso3: string;
  year: number;
  amount: number;
  currency: string;
  /** The file and row, for error messages. */
  origin: string;
}

const OecdRow = v.object({
  REF_AREA: v.string(),
  UNIT_MEASURE: v.string(),
  PRICE_BASE: v.string(),
  TIME_PERIOD: NumberCell,
  OBS_VALUE: NumberCell,
});

/** Reads full-time-equivalent average annual wages at current prices, oldest first. */
export function readOecdAverageWages(sourceDirectory: string): AverageWage[] {
  const path = join(sourceDirectory, 'world/wages/oecd_average_annual_wages.csv');
  return readCsv(path, OecdRow)
    .flatMap((row, index) =>
      row.PRICE_BASE === 'V'
        ? {
            countryIso3: row.REF_AREA,
            year: row.TIME_PERIOD,
            amount: row.OBS_VALUE,
            currency: row.UNIT_MEASURE,
            origin: `${path}, row ${index + 2}`,
          }
        : [],
    )
    .sort((left, right) => left.year - right.year);
}
