import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export const EUROSTAT_VINTAGE = '2022-06';

export interface EurostatMean {
  countryIso2: string;
  /** An ISCO-08 major group, or `T` for all occupations. */
  group: string;
  amount: number;
  currency: string;
  /** The file and row, for error messages. */
  origin: string;
}

const EurostatRow = v.object({
  geo: v.string(),
  isco08: v.string(),
  period: v.string(),
  indicator: v.string(),
  time: v.string(),
  unit: v.string(),
  value: NumberCell,
});

/** Reads mean annual earnings, in the national currency of the survey year where the file has it. */
export function readEurostatMeans(sourceDirectory: string): EurostatMean[] {
  const path = join(sourceDirectory, 'world/wages/eurostat_ses_by_isco08.csv');
  const means = readCsv(path, EurostatRow).flatMap((row, index) =>
    row.period === 'year' && row.indicator === 'mean' && EUROSTAT_VINTAGE.startsWith(row.time)
      ? {
          countryIso2: row.geo,
          group: row.isco08,
          amount: row.value,
          currency: row.unit,
          origin: `${path}, row ${index + 2}`,
        }
      : [],
  );
  const nonEuroCountries = new Set(
    means.filter(mean => mean.currency !== 'EUR').map(mean => mean.countryIso2),
  );
  return means.filter(mean => mean.currency !== 'EUR' || !nonEuroCountries.has(mean.countryIso2));
}
