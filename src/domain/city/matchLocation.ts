import type { City } from '../../api/generated';
import { toSearchKey } from './toSearchKey';

export interface LocationMatch {
  city: City;
  /** Of the matched town, which can lie in another state than the city that stands for it. */
  regionCode: string;
  isTown: boolean;
}

const MAX_NAME_WORD_COUNT = 6;

export function getNameKeys(city: City): string {
  return city.nameKeys ?? `|${city.name.toLowerCase()}|`;
}

export function toMatch(city: City): LocationMatch {
  return { city, regionCode: city.regionCode, isTown: false };
}

/** `keyPrefix` ends with a comma to match a whole town name. */
export function matchTowns(city: City, keyPrefix: string): LocationMatch[] {
  if (!city.townKeys?.includes(`|${keyPrefix}`)) return [];
  return city.townKeys
    .split('|')
    .filter(entry => entry.startsWith(keyPrefix))
    .map(entry => ({ city, regionCode: entry.slice(entry.indexOf(',') + 1), isTown: true }));
}

function matchWholeName(cities: City[], nameKey: string): LocationMatch[] {
  const delimitedKey = `|${nameKey}|`;
  const matches = cities.filter(city => getNameKeys(city).includes(delimitedKey)).map(toMatch);
  for (const city of cities) {
    if (city.townKeys) matches.push(...matchTowns(city, `${nameKey},`));
  }
  return matches;
}

/** The words that name the match's region and country, with a space on either side of each. */
function describeArea(areas: City[], { city, regionCode }: LocationMatch): string {
  const names = areas
    .filter(
      area => area.countryIso3 === city.countryIso3 && ['', regionCode].includes(area.regionCode),
    )
    .map(getNameKeys);
  if (regionCode === city.regionCode) names.push(city.regionName);
  return ` ${toSearchKey([regionCode, city.countryIso3, city.countryName, ...names].join(' '))} `;
}

/**
 * Reads `key` as a whole name, optionally followed by its region or country (`portland me`).
 * The longest name that matches wins. `isTyping` also accepts an incomplete region or country.
 */
export function matchQualifiedName(
  cities: City[],
  key: string,
  isTyping: boolean,
): LocationMatch[] {
  const words = key.split(' ');
  const areas = cities.filter(city => city.areaKind);
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const namesakes = matchWholeName(cities, words.slice(0, wordCount).join(' '));
    const areaWords = words.slice(wordCount);
    // A complete word goes first, so that `jackson mi` is Michigan and not Mississippi.
    for (const wordEnd of isTyping ? [' ', ''] : [' ']) {
      const matches = namesakes.filter(match =>
        areaWords.every(word => describeArea(areas, match).includes(` ${word}${wordEnd}`)),
      );
      if (matches.length > 0) return matches;
    }
  }
  return [];
}
