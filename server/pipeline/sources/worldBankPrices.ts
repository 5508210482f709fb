import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv, ScientificNumberCell } from '../readCsv.ts';

/** Values by year. */
export type AnnualSeries = Map<number, number>;

export interface CountryPrices {
  /** Local currency units per international dollar of household consumption. */
  householdParity: AnnualSeries;
  /** The same for GDP, which more countries keep current. */
  gdpParity: AnnualSeries;
  /** United States = 100. */
  priceLevel: AnnualSeries;
}

const CountryRow = v.object({ country: v.string(), iso3166_1_alpha2: v.string() });

function readIndicator(directory: string, indicator: string): Map<string, AnnualSeries> {
  const Row = v.pipe(
    v.looseObject({ geo: v.string(), time: NumberCell, [indicator]: ScientificNumberCell }),
    v.transform(row => ({
      geo: row.geo,
      year: row.time,
      value: Number(row[indicator]),
    })),
  );
  const seriesByCountry = new Map<string, AnnualSeries>();
  for (const { geo, year, value } of readCsv(join(directory, `wdi_${indicator}.csv`), Row)) {
    seriesByCountry.set(
      geo,
      (seriesByCountry.get(geo) ?? new Map<number, number>()).set(year, value),
    );
  }
  return seriesByCountry;
}

/** Keyed by ISO2 code. */
export function readCountryPrices(sourceDirectory: string): Map<string, CountryPrices> {
  const directory = join(sourceDirectory, 'world/prices');
  const householdParities = readIndicator(directory, 'pa_nus_prvt_pp');
  const gdpParities = readIndicator(directory, 'pa_nus_ppp');
  const priceLevels = readIndicator(directory, 'pa_nus_prvt_pli');
  const noValues: AnnualSeries = new Map();
  return new Map(
    readCsv(join(directory, 'wdi_countries.csv'), CountryRow).map(
      ({ country, iso3166_1_alpha2: iso2 }) => [
        iso2,
        {
          householdParity: householdParities.get(country) ?? noValues,
          gdpParity: gdpParities.get(country) ?? noValues,
          priceLevel: priceLevels.get(country) ?? noValues,
        },
      ],
    ),
  );
}
