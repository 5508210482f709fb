import type { City, Dataset } from '../../api/generated';
import {
  getLocationIndex,
  getNameKeys,
  matchNames,
  matchTowns,
  toMatch,
  type LocationMatch,
} from './locationIndex';
import { matchQualifiedName } from './matchQualifiedName';
import { toSearchKey } from './toSearchKey';

type CityTable = Pick<Dataset, 'cities'>;

const MAX_RESULT_COUNT = 30;
const METRO_WORDS = /\b(greater|metro|metropolitan|area|suburbs?|near)\b/g;

/** Caches each lookup; indexing all cities at once would delay the first screen that needs one. */
const lookupCaches = new WeakMap<City[], Map<string, City | undefined>>();

export function findCity({ cities }: CityTable, cityId: string): City | undefined {
  const cache = lookupCaches.get(cities) ?? new Map<string, City | undefined>();
  lookupCaches.set(cities, cache);
  if (!cache.has(cityId))
    cache.set(
      cityId,
      cities.find(city => city.id === cityId),
    );
  return cache.get(cityId);
}

/**
 * Resolves the `city`, `region` and `country` columns of a data file. An unknown town gives the
 * region-wide location, and an unknown region the country-wide one.
 */
export function resolveCity(
  { cities }: CityTable,
  row: { city: string; region: string; country: string },
): City | undefined {
  const index = getLocationIndex(cities);
  const countryKey = toSearchKey(row.country);
  const country = index.areas.find(
    area =>
      area.areaKind === 'country' &&
      (area.id === countryKey || getNameKeys(area).includes(`|${countryKey}|`)),
  );
  if (!country) return undefined;
  const [name = '', typedRegion = ''] = row.city.split(',');
  const regionKey = toSearchKey(row.region) || toSearchKey(typedRegion);
  const region = index.areas.find(
    area =>
      area.areaKind === 'region' &&
      area.countryIso3 === country.countryIso3 &&
      (area.regionCode.toLowerCase() === regionKey || getNameKeys(area).includes(`|${regionKey}|`)),
  );

  const nameKey = toSearchKey(name);
  for (const key of [nameKey, toSearchKey(nameKey.replace(METRO_WORDS, ''))]) {
    const matches = matchQualifiedName(index, key, false).filter(
      ({ city }) => city.countryIso3 === country.countryIso3,
    );
    const match = region
      ? matches.find(({ regionCode }) => regionCode === region.regionCode)
      : (matches.find(({ city }) => toSearchKey(city.regionName) === regionKey) ?? matches[0]);
    if (match) return match.city;
  }
  return region ?? country;
}

/** The largest cities of a country, or of one of its regions unless `regionCode` is empty. */
function listLargestCities(cities: City[], countryIso3: string, regionCode: string): City[] {
  return cities
    .filter(
      city =>
        city.countryIso3 === countryIso3 && (regionCode === '' || city.regionCode === regionCode),
    )
    .slice(0, MAX_RESULT_COUNT);
}

/** Whole names first, then prefixes, then the cities of a named region or country; each largest first. */
export function searchCities({ cities }: CityTable, query: string): LocationMatch[] {
  const key = toSearchKey(query);
  if (key === '') return [];
  const index = getLocationIndex(cities);
  const wholeMatches = matchQualifiedName(index, key, true);
  const area = wholeMatches.find(({ city, isTown }) => city.areaKind && !isTown)?.city;
  const matchesById = new Map<string, LocationMatch>();
  for (const match of [
    ...wholeMatches,
    ...matchNames(index, `|${key}`, MAX_RESULT_COUNT),
    ...matchNames(index, ` ${key}`, MAX_RESULT_COUNT),
    ...(area ? listLargestCities(cities, area.countryIso3, area.regionCode).map(toMatch) : []),
    ...matchTowns(index, `|${key}`, MAX_RESULT_COUNT),
  ]) {
    if (!matchesById.has(match.city.id)) matchesById.set(match.city.id, match);
  }
  if (matchesById.size === 0 && query.includes(',')) {
    return searchCities({ cities }, query.slice(0, query.indexOf(',')));
  }
  return [...matchesById.values()].slice(0, MAX_RESULT_COUNT);
}

/** The largest cities in the country of the selected city or, without one, of the time zone's city. */
export function suggestCities(
  { cities }: CityTable,
  selectedCity: City | undefined,
  timeZone: string,
): City[] {
  const zoneKey = toSearchKey(timeZone.slice(timeZone.lastIndexOf('/') + 1));
  const localCity =
    selectedCity ?? matchNames(getLocationIndex(cities), `|${zoneKey}|`, 1)[0]?.city;
  return localCity
    ? listLargestCities(cities, localCity.countryIso3, '')
    : cities.slice(0, MAX_RESULT_COUNT);
}
