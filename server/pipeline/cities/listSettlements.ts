import { join } from 'node:path';
import * as v from 'valibot';
import { groupBy } from '../groupBy.ts';
import { NumberCell, readCsv } from '../readCsv.ts';
import { readCensusMetros } from '../sources/censusMetros.ts';
import { readAdmin1Names, readSettlements, type Settlement } from '../sources/geonames.ts';
import { findCountry, type Country } from './countries.ts';
import { findRegion, type Region } from './regions.ts';
import { toSearchKey } from './searchKeys.ts';

export interface CodedSettlement extends Settlement {
  country: Country;
  region: Region;
  cbsaCode: string | null;
  isPrincipalCity: boolean;
  /** `NUTS-DE212` or `JP-13`, where the GeoNames crosswalk lists the settlement. */
  subdivisionCode: string | null;
}

/** Census legal names that differ from the GeoNames name. */
const PRINCIPAL_CITY_NAMES: Record<string, string> = {
  'Amherst Town': 'Amherst',
  'Athens-Clarke County unified government (balance)': 'Athens',
  'Augusta-Richmond County consolidated government (balance)': 'Augusta',
  'Barnstable Town': 'Barnstable',
  'Boise City': 'Boise',
  'El Paso de Robles (Paso Robles)': 'Paso Robles',
  'Indianapolis city (balance)': 'Indianapolis',
  'Louisville/Jefferson County metro government (balance)': 'Louisville',
  'Macon-Bibb County': 'Macon',
  'Nashville-Davidson metropolitan government (balance)': 'Nashville',
  'New York': 'New York City',
  'San Buenaventura (Ventura)': 'Ventura',
  'St. Simons': 'Saint Simons Island',
  'Urban Honolulu': 'Honolulu',
};

const SubdivisionRow = v.object({ geonameid: NumberCell, place_code: v.string() });

function toNameKey(stateName: string, cityName: string): string {
  return `${stateName}.${toSearchKey(cityName).replace('saint ', 'st ')}`;
}

/** Every GeoNames settlement with the statistical areas that contain it, largest first. */
export function listSettlements(sourceDirectory: string): CodedSettlement[] {
  const admin1Names = readAdmin1Names();
  const { counties, principalCities } = readCensusMetros(sourceDirectory);
  const cbsaCodes = new Map(
    counties.map(county => [`${county.stateName}.${county.countyFipsCode}`, county.cbsaCode]),
  );
  const subdivisionCodes = new Map<number | null, string>(
    readCsv(join(sourceDirectory, 'world/derived/geonames_city_to_region.csv'), SubdivisionRow).map(
      row => [row.geonameid, row.place_code],
    ),
  );

  const settlements = readSettlements().flatMap((settlement): CodedSettlement[] => {
    const country = findCountry(settlement.countryIso2);
    if (!country) return [];
    const region = findRegion(settlement, admin1Names);
    // The municipalities of Puerto Rico are county equivalents.
    const countyCode = region.code === 'PR' ? settlement.admin1Code : settlement.admin2Code;
    return [
      {
        ...settlement,
        country,
        region,
        cbsaCode: (country.iso3 === 'USA' && cbsaCodes.get(`${region.name}.${countyCode}`)) || null,
        isPrincipalCity: false,
        subdivisionCode: subdivisionCodes.get(settlement.geonamesId) ?? null,
      },
    ];
  });

  const usSettlements = groupBy(
    settlements.filter(({ country }) => country.iso3 === 'USA'),
    ({ region, name }) => toNameKey(region.name, name),
  );
  for (const { cbsaCode, stateName, legalName } of principalCities) {
    const name = PRINCIPAL_CITY_NAMES[legalName] ?? legalName;
    const namesakes = usSettlements.get(toNameKey(stateName, name)) ?? [];
    const settlement = namesakes.find(namesake => namesake.cbsaCode === cbsaCode) ?? namesakes[0];
    if (settlement) {
      Object.assign(settlement, { cbsaCode, isPrincipalCity: true });
      continue;
    }
    // GeoNames lacks a few recent towns, which take the codes and position of their metro's largest city.
    const largest = settlements.find(
      other => other.cbsaCode === cbsaCode && other.region.name === stateName,
    );
    if (!largest)
      throw new Error(`GeoNames has no settlement in the metro of ${legalName}, ${stateName}`);
    settlements.push({
      ...largest,
      name,
      formerName: name,
      geonamesId: null,
      population: 0,
      featureCode: 'PPL',
      isPrincipalCity: true,
    });
  }
  return settlements;
}
