import { groupBy } from '../groupBy.ts';
import {
  BEA_YEAR,
  readCanadaPrices,
  readJapanPrices,
  readRegionalRents,
  readUsPrices,
} from '../sources/regionalPrices.ts';
import type { Parity } from './countryParity.ts';
import { findNearest, isCity } from './findNearest.ts';
import type { Location } from './listLocations.ts';
import { estimateRentFactors, fitRentElasticity } from './rentFactors.ts';

/** A price level relative to the country. Without a year, it takes that of the country's parity. */
export type LocalFactor = Pick<Parity, 'scope' | 'sourceName'> & { factor: number; year?: number };

const MAX_CANADIAN_METRO_KILOMETRES = 40;

function* listUsFactors(
  sourceDirectory: string,
  locations: Location[],
): Generator<[string, LocalFactor]> {
  const metros = readUsPrices(sourceDirectory, 'metro');
  const states = readUsPrices(sourceDirectory, 'state');
  for (const { id, cbsaCode, regionName } of locations) {
    const metro = metros.find(({ code }) => code === cbsaCode);
    const area = metro ?? states.find(({ name }) => name === regionName);
    if (!area) continue;
    yield [
      id,
      {
        factor: area.allItems / 100,
        scope: metro ? 'city' : 'region',
        sourceName: 'US Bureau of Economic Analysis',
        year: BEA_YEAR,
      },
    ];
  }
}

function* listJapanFactors(
  sourceDirectory: string,
  locations: Location[],
): Generator<[string, LocalFactor]> {
  const prefectures = readJapanPrices(sourceDirectory);
  for (const { id, isoSubdivisionCode } of locations) {
    const prefecture = prefectures[Number(isoSubdivisionCode?.replace('JP-', '')) - 1];
    if (!prefecture) continue;
    yield [
      id,
      {
        factor: prefecture.all / 100,
        scope: 'region',
        sourceName: 'World Bank, Statistics Bureau of Japan',
      },
    ];
  }
}

function* listCanadaFactors(
  sourceDirectory: string,
  locations: Location[],
): Generator<[string, LocalFactor]> {
  const cities = locations.filter(isCity);
  // Rows are named like `Ottawa-Gatineau, Ontario part`.
  const measuredCities = readCanadaPrices(sourceDirectory).flatMap(
    ({ city_statcan: rowName, all_items: index, year }) => {
      const city = cities.find(({ name }) => rowName.startsWith(name));
      return city && index ? { ...city, factor: index / 100, year } : [];
    },
  );
  for (const city of cities) {
    const neighbours = measuredCities.filter(({ regionCode }) => regionCode === city.regionCode);
    const nearest = findNearest(city, neighbours, MAX_CANADIAN_METRO_KILOMETRES);
    if (!nearest) continue;
    const { factor, year } = nearest;
    yield [
      city.id,
      {
        factor,
        year,
        scope: nearest.id === city.id ? 'city' : 'region',
        sourceName: 'World Bank, Statistics Canada',
      },
    ];
  }
}

function* listEuropeFactors(
  sourceDirectory: string,
  countryLocations: Iterable<Location[]>,
): Generator<[string, LocalFactor]> {
  const rents = readRegionalRents(sourceDirectory);
  const elasticity = fitRentElasticity(readUsPrices(sourceDirectory, 'metro'));
  for (const locations of countryLocations) {
    for (const [id, factor] of estimateRentFactors(locations, rents, elasticity)) {
      yield [id, { ...factor, sourceName: 'World Bank, local rents' }];
    }
  }
}

/** By location id, for the locations whose prices a source tells apart from their country's. */
export function estimateLocalFactors(
  sourceDirectory: string,
  locations: Location[],
): Map<string, LocalFactor> {
  const locationsByCountry = groupBy(locations, ({ countryIso3 }) => countryIso3);
  return new Map([
    ...listUsFactors(sourceDirectory, locationsByCountry.get('USA') ?? []),
    ...listJapanFactors(sourceDirectory, locationsByCountry.get('JPN') ?? []),
    ...listCanadaFactors(sourceDirectory, locationsByCountry.get('CAN') ?? []),
    ...listEuropeFactors(sourceDirectory, locationsByCountry.values()),
  ]);
}
