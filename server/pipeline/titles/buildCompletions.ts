import type { CuratedTitle } from './aliases.ts';
import { getIndexKey, hasRankWord, type Entry } from './buildEntries.ts';
import { countFilings } from './rankOccupations.ts';
import type { Lexicon } from './titleParser.ts';

const POPULARITY_WEIGHTS = {
  curated: 2,
  logFilingCount: 0.3,
  logEmployment: 0.5,
  characterCount: -0.06,
};
const PLAIN_TITLE = /^[A-Za-z][A-Za-z'/ -]{1,39}$/;

/** The spelling to show. Filings are left out, because employers type them in every style. */
function findSpelling(entry: Entry): string | undefined {
  // Of "RN" and "Registered Nurse", or "Lab Tech" and "Laboratory Technician", the longer is shown.
  return entry.rows
    .filter(({ source }) => source === 'report' || source === 'listing')
    .map(({ title }) => title)
    .filter(title => PLAIN_TITLE.test(title) && !hasRankWord(title))
    .sort((left, right) => right.length - left.length)[0];
}

/** The curated and attested titles, the most common first. */
export function buildCompletions(
  lexicon: Lexicon,
  entries: Map<string, Entry>,
  curatedTitles: CuratedTitle[],
  employmentByCode: Map<string, number>,
): string {
  const curatedSpellings = new Map(
    curatedTitles
      .filter(({ kind }) => kind === 'title')
      .toReversed()
      .map(({ title }) => [getIndexKey(lexicon, title), title]),
  );
  const completions = [...entries].flatMap(([key, entry]) => {
    const title = curatedSpellings.get(key) ?? findSpelling(entry);
    if (!title || entry.evidence === 'l' || entry.evidence === 'r') return [];
    const employment = employmentByCode.get(entry.codes[0] ?? '') ?? 0;
    const popularity =
      POPULARITY_WEIGHTS.curated * Number(curatedSpellings.has(key)) +
      POPULARITY_WEIGHTS.logFilingCount * Math.log1p(countFilings(entry.rows)) +
      POPULARITY_WEIGHTS.logEmployment * Math.log1p(employment) +
      POPULARITY_WEIGHTS.characterCount * title.length;
    return [{ title, popularity }];
  });
  return completions
    .sort((left, right) => right.popularity - left.popularity)
    .map(({ title }) => ` ${title}\n`)
    .join('');
}
