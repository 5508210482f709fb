import { join } from 'node:path';
import * as v from 'valibot';
import { readCsv } from '../readCsv.ts';

const AREA_TYPE = 'Metropolitan/Micropolitan Statistical Area';
const METROPOLITAN = 'Metropolitan Statistical Area';

const AreaRow = v.object({
  'CBSA Code': v.pipe(v.string(), v.regex(/^\d{5}$/)),
  [AREA_TYPE]: v.picklist([METROPOLITAN, 'Micropolitan Statistical Area']),
  'FIPS State Code': v.string(),
});
const CountyRow = v.object({
  ...AreaRow.entries,
  'State Name': v.string(),
  'FIPS County Code': v.string(),
});
const PrincipalCityRow = v.object({ ...AreaRow.entries, 'Principal City Name': v.string() });

export interface CensusMetros {
  counties: { cbsaCode: string; stateName: string; countyFipsCode: string }[];
  principalCities: { cbsaCode: string; stateName: string; legalName: string }[];
}

/** Micropolitan areas are left out, because they have neither wage nor price statistics. */
export function readCensusMetros(sourceDirectory: string): CensusMetros {
  const counties = readCsv(join(sourceDirectory, 'us/census_cbsa_counties_2023.csv'), CountyRow);
  const stateNames = new Map(counties.map(row => [row['FIPS State Code'], row['State Name']]));
  return {
    counties: counties
      .filter(row => row[AREA_TYPE] === METROPOLITAN)
      .map(row => ({
        cbsaCode: row['CBSA Code'],
        stateName: row['State Name'],
        countyFipsCode: row['FIPS County Code'],
      })),
    principalCities: readCsv(
      join(sourceDirectory, 'us/census_cbsa_principal_cities_2023.csv'),
      PrincipalCityRow,
    )
      .filter(row => row[AREA_TYPE] === METROPOLITAN)
      .map(row => ({
        cbsaCode: row['CBSA Code'],
        stateName: stateNames.get(row['FIPS State Code']) ?? '',
        legalName: row['Principal City Name'],
      })),
  };
}
