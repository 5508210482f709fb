import type { City } from '../../api/generated';

export interface LocationMatch {
  city: City;
  /** Of the matched town, which can lie in another state than the city that stands for it. */
  regionCode: string;
  isTown: boolean;
}

/** Each text holds every location's keys followed by `#` and its index in `cities`, so that one native scan searches them all. */
export interface LocationIndex {
  cities: City[];
  /** The regions and countries. */
  areas: City[];
  nameText: string;
  townText: string;
}

const indexCache = new WeakMap<City[], LocationIndex>();

export function getNameKeys(city: City): string {
  return city.nameKeys ?? `|${city.name.toLowerCase()}|`;
}

export function getLocationIndex(cities: City[]): LocationIndex {
  const cachedIndex = indexCache.get(cities);
  if (cachedIndex) return cachedIndex;
  const names: string[] = [];
  const towns: string[] = [];
  const areas: City[] = [];
  cities.forEach((city, cityIndex) => {
    names.push(`${getNameKeys(city)}#${cityIndex}`);
    if (city.townKeys) towns.push(`${city.townKeys}#${cityIndex}`);
    if (city.areaKind) areas.push(city);
  });
  const index = { cities, areas, nameText: names.join(''), townText: towns.join('') };
  indexCache.set(cities, index);
  return index;
}

function findMatches(
  cities: City[],
  text: string,
  pattern: string,
  maxCount: number,
): { city: City; position: number }[] {
  const matches = [];
  for (
    let position = text.indexOf(pattern);
    position >= 0 && matches.length < maxCount;
    position = text.indexOf(pattern, position + 1)
  ) {
    const start = text.indexOf('#', position) + 1;
    const city = cities[parseInt(text.slice(start, start + String(cities.length).length), 10)];
    if (city) matches.push({ city, position });
  }
  return matches;
}

export function toMatch(city: City): LocationMatch {
  return { city, regionCode: city.regionCode, isTown: false };
}

/** `pattern` is `|key|` for a whole name, `|key` for its start, or ` key` for the start of a later word. */
export function matchNames(
  { cities, nameText }: LocationIndex,
  pattern: string,
  maxCount = Infinity,
): LocationMatch[] {
  return findMatches(cities, nameText, pattern, maxCount).map(({ city }) => toMatch(city));
}

/** `pattern` is `|key,` for a whole name, or `|key` for its start. */
export function matchTowns(
  { cities, townText }: LocationIndex,
  pattern: string,
  maxCount = Infinity,
): LocationMatch[] {
  return findMatches(cities, townText, pattern, maxCount).map(({ city, position }) => ({
    city,
    regionCode: townText.slice(
      townText.indexOf(',', position) + 1,
      townText.indexOf('|', position + 1),
    ),
    isTown: true,
  }));
}
