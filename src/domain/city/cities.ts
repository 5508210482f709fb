import type { City, Dataset } from '../../api/generated';
import {
  getNameKeys,
  matchQualifiedName,
  matchTowns,
  toMatch,
  type LocationMatch,
} from './matchLocation';
import { toSearchKey } from './toSearchKey';

type CityTable = Pick<Dataset, 'cities'>;

const MAX_RESULT_COUNT = 30;
const MIN_TOWN_PREFIX_LENGTH = 3;
const METRO_WORDS = /\b(greater|metro|metropolitan|area|suburbs?|near)\b/g;

export function findCity({ cities }: CityTable, cityId: string): City | undefined {
  return cities.find(city => city.id === cityId);
}

function findCountryCode(cities: City[], country: string): string {
  const key = `|${toSearchKey(country)}|`;
  const location = cities.find(
    city => city.areaKind === 'country' && getNameKeys(city).includes(key),
  );
  return location?.countryIso3 ?? country.trim().toUpperCase();
}

/**
 * Resolves the `city`, `region` and `country` columns of a data file. An unknown town gives the
 * region-wide location, and an unknown region the country-wide one.
 */
export function resolveCity(
  { cities }: CityTable,
  row: { city: string; region: string; country: string },
): City | undefined {
  const countryIso3 = findCountryCode(cities, row.country);
  const locations = cities.filter(city => city.countryIso3 === countryIso3);
  const [name = '', typedRegion = ''] = row.city.split(',');
  const regionKey = toSearchKey(row.region) || toSearchKey(typedRegion);
  const region = locations.find(
    ({ areaKind, regionCode, regionName }) =>
      areaKind === 'region' && [regionCode, regionName].map(toSearchKey).includes(regionKey),
  );

  const nameKey = toSearchKey(name);
  for (const key of [nameKey, toSearchKey(nameKey.replace(METRO_WORDS, ''))]) {
    const matches = matchQualifiedName(locations, key, false);
    const match = region
      ? matches.find(({ regionCode }) => regionCode === region.regionCode)
      : (matches.find(({ city }) => toSearchKey(city.regionName) === regionKey) ?? matches[0]);
    if (match) return match.city;
  }
  return region ?? locations.find(({ areaKind }) => areaKind === 'country');
}

function matchPrefixes(cities: City[], key: string): LocationMatch[] {
  const [namePrefix, wordPrefix] = [`|${key}`, ` ${key}`];
  const byName: City[] = [];
  const byLaterWord: City[] = [];
  const towns: LocationMatch[] = [];
  for (const city of cities) {
    const nameKeys = getNameKeys(city);
    if (nameKeys.includes(namePrefix)) byName.push(city);
    else if (nameKeys.includes(wordPrefix)) byLaterWord.push(city);
    if (byName.length === MAX_RESULT_COUNT) break;
    if (city.townKeys && key.length >= MIN_TOWN_PREFIX_LENGTH) towns.push(...matchTowns(city, key));
  }
  return [...byName, ...byLaterWord].map(toMatch).concat(towns);
}

function listAreaCities(cities: City[], area: City | undefined): City[] {
  if (!area?.areaKind) return [];
  return cities.filter(
    ({ countryIso3, regionCode }) =>
      countryIso3 === area.countryIso3 && ['', regionCode].includes(area.regionCode),
  );
}

/** Whole names first, then prefixes, then the cities of a named region or country; each largest first. */
export function searchCities(dataset: CityTable, query: string): LocationMatch[] {
  const { cities } = dataset;
  const key = toSearchKey(query);
  if (key === '') return [];
  const wholeMatches = matchQualifiedName(cities, key, true);
  const area = wholeMatches.find(({ city, isTown }) => city.areaKind && !isTown)?.city;
  const matchesById = new Map<string, LocationMatch>();
  for (const match of [
    ...wholeMatches,
    ...matchPrefixes(cities, key),
    ...listAreaCities(cities, area).map(toMatch),
  ]) {
    if (!matchesById.has(match.city.id)) matchesById.set(match.city.id, match);
  }
  if (matchesById.size === 0 && query.includes(','))
    return searchCities(dataset, query.slice(0, query.indexOf(',')));
  return [...matchesById.values()].slice(0, MAX_RESULT_COUNT);
}

/** The largest cities in the country of the selected city or, without one, of the time zone's city. */
export function suggestCities(
  dataset: CityTable,
  selectedCity: City | undefined,
  timeZone: string,
): City[] {
  const { cities } = dataset;
  const zoneKey = `|${toSearchKey(timeZone.slice(timeZone.lastIndexOf('/') + 1))}|`;
  const localCity = selectedCity ?? cities.find(city => getNameKeys(city).includes(zoneKey));
  return cities
    .filter(({ countryIso3 }) => !localCity || countryIso3 === localCity.countryIso3)
    .slice(0, MAX_RESULT_COUNT);
}
