import { join } from 'node:path';
import * as v from 'valibot';
import type { City } from '../../src/dataset/files/cities.ts';
import { readCsv } from '../readCsv.ts';
import type { OewsTables } from '../sources/oews.ts';

const PrincipalCityRow = v.object({
  'CBSA Code': v.string(),
  'Principal City Name': v.string(),
  'FIPS State Code': v.string(),
});
const ParityRow = v.object({
  GeoFIPS: v.string(),
  LineCode: v.optional(v.string()),
  2024: v.optional(v.string()),
});

export function buildCities(sourceDirectory: string, oews: OewsTables): City[] {
  const parityByArea = new Map(
    readCsv(join(sourceDirectory, 'us/bea_rpp_metro_2008_2024.csv'), ParityRow, {
      relax_column_count: true,
    })
      .filter(row => row.LineCode === '1')
      .map(row => [row.GeoFIPS, Number(row[2024]) / 100]),
  );
  const stateByFips = new Map(oews.state.map(row => [row.AREA, row]));
  const employmentByArea = new Map(
    oews.metro.filter(row => row.O_GROUP === 'total').map(row => [row.AREA, row.TOT_EMP ?? 0]),
  );
  const getEmployment = (row: v.InferOutput<typeof PrincipalCityRow>): number =>
    employmentByArea.get(row['CBSA Code']) ?? 0;

  return readCsv(
    join(sourceDirectory, 'us/census_cbsa_principal_cities_2023.csv'),
    PrincipalCityRow,
  )
    .filter(row => getEmployment(row) > 0)
    .sort((left, right) => getEmployment(right) - getEmployment(left))
    .map(row => {
      const state = stateByFips.get(row['FIPS State Code']);
      if (!state) throw new Error(`No OEWS state has the FIPS code ${row['FIPS State Code']}`);
      const name = row['Principal City Name'].replace(/ (city )?\(balance\)/, '');
      const parity = parityByArea.get(row['CBSA Code']);
      return {
        id: `usa ${state.PRIM_STATE} ${name}`
          .normalize('NFD')
          .toLowerCase()
          .replace(/\p{Mark}/gu, '')
          .replace(/[^a-z0-9]+/g, '-'),
        name,
        regionCode: state.PRIM_STATE,
        regionName: state.AREA_TITLE,
        countryIso3: 'USA',
        countryName: 'United States',
        currency: 'USD',
        wageAreaIds: [`USA-${row['CBSA Code']}`, `USA-${state.PRIM_STATE}`, 'USA'],
        priceParity: parity
          ? {
              value: parity.toFixed(5),
              scope: 'city',
              sourceName: 'US Bureau of Economic Analysis',
              year: 2024,
            }
          : null,
      };
    });
}
