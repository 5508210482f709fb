import { groupBy } from '../groupBy.ts';
import type { OnetRating, OnetSoftware } from '../sources/onetSkills.ts';
import type { CuratedSkills } from './curatedSkills.ts';

const MAX_SUGGESTION_COUNT = 16;
const MAX_SOFTWARE_COUNT = 5;
/** On O*NET's scale, 3 is "important" and 4 is "very important". */
const MIN_IMPORTANCE = 3.5;
/** In demand wherever Microsoft Office is, so they would fill most lists. */
const REDUNDANT_SOFTWARE = ['Outlook', 'PowerPoint', 'Word'];

/** Orders an occupation's software by demand across occupations, so that niche products come last. */
function rankSoftware(software: OnetSoftware[]): Map<string, OnetSoftware[]> {
  const inDemand = software.filter(
    row => row.isInDemand && row.isBaseOccupation && !REDUNDANT_SOFTWARE.includes(row.name),
  );
  const rowsByName = groupBy(inDemand, row => row.name);
  const countOccupations = (row: OnetSoftware): number => rowsByName.get(row.name)?.length ?? 0;
  return groupBy(
    inDemand.toSorted((left, right) => countOccupations(right) - countOccupations(left)),
    row => row.socCode,
  );
}

/**
 * Suggests the curated skills of the narrowest group that contains the occupation, then the
 * software in demand in its postings, then its most important knowledge areas and skills.
 */
export function buildSuggestions(
  curated: Pick<CuratedSkills, 'groups' | 'onetElementNames'>,
  software: OnetSoftware[],
  ratings: OnetRating[],
): Record<string, string[]> {
  const curatedByPrefix = new Map(
    curated.groups.flatMap(({ occupations, skills, suggestedCount }) =>
      occupations.map(prefix => [prefix, skills.slice(0, suggestedCount).map(skill => skill.name)]),
    ),
  );
  const prefixes = [...curatedByPrefix.keys()].sort((left, right) => right.length - left.length);
  const softwareByCode = rankSoftware(software);
  const ratingsByCode = groupBy(
    ratings
      .filter(rating => rating.importance >= MIN_IMPORTANCE)
      .sort((left, right) => right.importance - left.importance),
    rating => rating.socCode,
  );

  function listSuggestions(code: string): string[] {
    const names = new Set([
      ...(curatedByPrefix.get(prefixes.find(prefix => code.startsWith(prefix)) ?? '') ?? []),
      ...(softwareByCode.get(code) ?? []).slice(0, MAX_SOFTWARE_COUNT).map(row => row.name),
      ...(ratingsByCode.get(code) ?? []).flatMap(
        rating => curated.onetElementNames[rating.elementName] ?? [],
      ),
    ]);
    return [...names].slice(0, MAX_SUGGESTION_COUNT);
  }

  const codes = new Set([...prefixes, ...softwareByCode.keys(), ...ratingsByCode.keys()]);
  return Object.fromEntries([...codes].sort().map(code => [code, listSuggestions(code)]));
}
