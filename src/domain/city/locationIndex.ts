import type { City } from '../../api/generated';
import { findFirstIndex } from '../findFirstIndex';

export interface LocationMatch {
  city: City;
  /** Of the matched town, which can lie in another state than the city that stands for it. */
  regionCode: string;
  isTown: boolean;
}

/** The keys of `cities` in one text, with `|` around each key, so that one native scan searches them all. */
interface KeyText {
  text: string;
  cities: City[];
  /** For each of `cities`, the offset in `text` of the `|` after its last key. */
  endOffsets: number[];
}

export interface LocationIndex {
  /** The regions and countries. */
  areas: City[];
  names: KeyText;
  towns: KeyText;
}

const indexCache = new WeakMap<City[], LocationIndex>();

export function getNameKeys(city: City): string {
  return city.nameKeys ?? `|${city.name.toLowerCase()}|`;
}

/** `getKeys` gives a city's keys with `|` between them but not around them. */
function joinKeys(cities: City[], getKeys: (city: City) => string): KeyText {
  const keyLists = cities.map(getKeys);
  let offset = 0;
  const endOffsets = keyLists.map(keys => (offset += keys.length + 1));
  return { text: `|${keyLists.join('|')}|`, cities, endOffsets };
}

export function getLocationIndex(cities: City[]): LocationIndex {
  const cachedIndex = indexCache.get(cities);
  if (cachedIndex) return cachedIndex;
  const names = joinKeys(cities, city => city.nameKeys?.slice(1, -1) ?? city.name);
  const index = {
    areas: cities.filter(city => city.areaKind),
    names: { ...names, text: names.text.toLowerCase() },
    towns: joinKeys(
      cities.filter(city => city.townKeys),
      city => city.townKeys?.slice(1, -1) ?? '',
    ),
  };
  indexCache.set(cities, index);
  return index;
}

function findMatches(
  { text, cities, endOffsets }: KeyText,
  pattern: string,
  maxCount: number,
): { city: City; position: number }[] {
  const positions = [];
  for (
    let position = text.indexOf(pattern);
    position >= 0 && positions.length < maxCount;
    position = text.indexOf(pattern, position + 1)
  ) {
    positions.push(position);
  }
  return positions.flatMap(position => {
    const city = cities[findFirstIndex(endOffsets, endOffset => endOffset > position)];
    return city ? { city, position } : [];
  });
}

export function toMatch(city: City): LocationMatch {
  return { city, regionCode: city.regionCode, isTown: false };
}

/** `pattern` is `|key|` for a whole name, `|key` for its start, or ` key` for the start of a later word. */
export function matchNames(
  { names }: LocationIndex,
  pattern: string,
  maxCount = Infinity,
): LocationMatch[] {
  return findMatches(names, pattern, maxCount).map(({ city }) => toMatch(city));
}

/** `pattern` is `|key,` for a whole name, or `|key` for its start. */
export function matchTowns(
  { towns }: LocationIndex,
  pattern: string,
  maxCount = Infinity,
): LocationMatch[] {
  return findMatches(towns, pattern, maxCount).map(({ city, position }) => ({
    city,
    regionCode: towns.text.slice(
      towns.text.indexOf(',', position) + 1,
      towns.text.indexOf('|', position + 1),
    ),
    isTown: true,
  }));
}
