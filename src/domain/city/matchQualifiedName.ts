import type { City } from '../../api/generated';
import {
  getNameKeys,
  matchNames,
  matchTowns,
  type LocationIndex,
  type LocationMatch,
} from './locationIndex';
import { toSearchKey } from './toSearchKey';

const MAX_NAME_WORD_COUNT = 6;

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
  index: LocationIndex,
  key: string,
  isTyping: boolean,
): LocationMatch[] {
  const words = key.split(' ');
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const nameKey = words.slice(0, wordCount).join(' ');
    const namesakes = [...matchNames(index, `|${nameKey}|`), ...matchTowns(index, `|${nameKey},`)];
    const areaWords = words.slice(wordCount);
    if (namesakes.length > 0 && areaWords.length === 0) return namesakes;

    const areaTexts = namesakes.map(match => describeArea(index.areas, match));
    // A complete word goes first, so that `jackson mi` is Michigan and not Mississippi.
    for (const wordEnd of isTyping ? [' ', ''] : [' ']) {
      const matches = namesakes.filter((_match, matchIndex) =>
        areaWords.every(word => areaTexts[matchIndex]?.includes(` ${word}${wordEnd}`)),
      );
      if (matches.length > 0) return matches;
    }
  }
  return [];
}
