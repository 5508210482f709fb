import type { Dataset, Level, Occupation } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';
import { completeTitle } from './completeTitle';
import { detectLevel } from './detectLevel';
import { findTitleEntry } from './findTitleEntry';
import { findValue } from './lineTable';
import { parseTitle, type TitlePhrase } from './parseTitle';

/** Text beyond this length is ignored, which bounds the work for a pasted paragraph. */
const MAX_TITLE_LENGTH = 160;
const NEAR_MATCH_COMPLETION_COUNT = 3;
const MIN_NEAR_MATCH_WORD_LENGTH = 4;

export interface TitleMatch {
  /** `vague` asks the user to choose among `occupations`; for `unknown` they are near matches. */
  status: 'matched' | 'vague' | 'unknown';
  /** Best first. */
  occupations: Occupation[];
  /** The level that a seniority word in the title implies. */
  level: Level | null;
}

const occupationsByCodeCache = new WeakMap<Occupation[], Map<string, Occupation>>();

export function findOccupation({ occupations }: Dataset, code: string): Occupation | undefined {
  const occupationsByCode =
    occupationsByCodeCache.get(occupations) ??
    new Map(occupations.map(occupation => [occupation.code, occupation]));
  occupationsByCodeCache.set(occupations, occupationsByCode);
  return occupationsByCode.get(code);
}

function findOccupations(dataset: Dataset, codes: string[]): Occupation[] {
  return [...new Set(codes)].flatMap(code => findOccupation(dataset, code) ?? []);
}

/** Occupations with similar work by O*NET's rating, the closest first. Not observed promotions. */
export function findRelatedOccupations(dataset: Dataset, code: string): Occupation[] {
  return findOccupations(dataset, findValue(dataset.titles.relatedCodes, code)?.split(' ') ?? []);
}

/** The best occupation code of each of the first `count` completions of `query`. */
function findCompletionCodes(dataset: Dataset, query: string, count = Infinity): string[] {
  return suggestTitles(dataset, query)
    .slice(0, count)
    .flatMap(title => {
      const [phrase] = parseTitle(dataset.titles, title).phrases;
      return findTitleEntry(dataset.titles, phrase)?.occupationCodes[0] ?? [];
    });
}

function matchPhrases(
  dataset: Dataset,
  phrases: TitlePhrase[],
): { status: TitleMatch['status']; codes: string[] } {
  const entries = phrases.flatMap(phrase => findTitleEntry(dataset.titles, phrase) ?? []);
  const specificEntries = entries.filter(entry => entry.kind === 'specific');
  if (specificEntries.length > 0) {
    return { status: 'matched', codes: specificEntries.flatMap(entry => entry.occupationCodes) };
  }

  const word = phrases[0]?.modifiers.find(({ length }) => length >= MIN_NEAR_MATCH_WORD_LENGTH);
  const wordCodes = findCompletionCodes(dataset, word ?? '', NEAR_MATCH_COMPLETION_COUNT);
  const vagueEntry = entries.find(entry => entry.kind === 'vague');
  if (vagueEntry) return { status: 'vague', codes: [...vagueEntry.occupationCodes, ...wordCodes] };
  return {
    status: 'unknown',
    codes: [...entries.flatMap(entry => entry.occupationCodes), ...wordCodes],
  };
}

export function matchTitle(dataset: Dataset, title: string): TitleMatch {
  const { text, phrases } = parseTitle(dataset.titles, title.slice(0, MAX_TITLE_LENGTH));
  const { status, codes } = matchPhrases(dataset, phrases);
  const occupations = findOccupations(dataset, codes);
  const level = detectLevel(text, status === 'matched' ? occupations[0] : undefined);
  return { status, occupations, level };
}

/** Completions for a partly typed title. */
export function suggestTitles(dataset: Dataset, query: string): string[] {
  return completeTitle(dataset.titles, query.slice(0, MAX_TITLE_LENGTH));
}

/** The occupations that `query` matches, completes to or names, then those related to the best. */
export function searchOccupations(dataset: Dataset, query: string): Occupation[] {
  const words = normalizeText(query).split(' ');
  const matches = matchTitle(dataset, query).occupations;
  const nameMatches = dataset.occupations.filter(({ title }) => {
    const name = ` ${title.toLowerCase()}`;
    return words.every(word => name.includes(` ${word}`));
  });
  return [
    ...new Set([
      ...matches,
      ...findOccupations(dataset, findCompletionCodes(dataset, query)),
      ...nameMatches,
      ...findRelatedOccupations(dataset, matches[0]?.code ?? ''),
    ]),
  ];
}
