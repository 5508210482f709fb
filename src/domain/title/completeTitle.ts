import type { Dataset } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';
import { findValue } from './lineTable';
import { splitTitle } from './splitTitle';

type TitlesFile = Dataset['titles'];

const MAX_COMPLETION_COUNT = 8;
/** The number of matches among which those that start with the query are moved first. */
const MAX_SCANNED_COUNT = 24;
const SENIORITY_PREFIX = /^(?:(?:senior|sr|junior|jr|lead(?! gen)|principal|staff) )+/;

const searchTextCache = new WeakMap<TitlesFile, string>();

/** `completions` in lower case with a space before every word, at the same offsets. */
function getSearchText(titles: TitlesFile): string {
  const searchText =
    searchTextCache.get(titles) ?? titles.completions.toLowerCase().replace(/[-/]/g, ' ');
  searchTextCache.set(titles, searchText);
  return searchText;
}

/** The most common titles in which each of `words` starts a word, those that start with `words` first. */
function findCompletions(titles: TitlesFile, words: string[]): string[] {
  const searchText = getSearchText(titles);
  const prefixes = words.map(word => ` ${word}`);
  const typedStart = prefixes.join('');
  const longestPrefix = prefixes.reduce((left, right) =>
    right.length > left.length ? right : left,
  );
  const startMatches: string[] = [];
  const otherMatches: string[] = [];
  let offset = searchText.indexOf(longestPrefix);
  while (offset >= 0 && startMatches.length + otherMatches.length < MAX_SCANNED_COUNT) {
    const lineStart = searchText.lastIndexOf('\n', offset) + 1;
    const lineEnd = searchText.indexOf('\n', offset);
    if (lineEnd < 0) break;
    const line = searchText.slice(lineStart, lineEnd);
    if (prefixes.every(prefix => line.includes(prefix))) {
      const matches = line.startsWith(typedStart) ? startMatches : otherMatches;
      matches.push(titles.completions.slice(lineStart + 1, lineEnd));
    }
    offset = searchText.indexOf(longestPrefix, lineEnd);
  }
  return [...startMatches, ...otherMatches];
}

/** Completes the text as typed, and with its abbreviation expanded or its typos corrected. */
function completeText(titles: TitlesFile, text: string): string[] {
  const completions = findCompletions(titles, text.split(' '));
  const isAbbreviation = findValue(titles.synonyms, text)?.includes(' ') === true;
  if (completions.length > 0 && !isAbbreviation) return completions;
  const canonicalWords = splitTitle(titles, text).flat();
  if (canonicalWords.length === 0 || canonicalWords.join(' ') === text) return completions;
  const canonicalCompletions = findCompletions(titles, canonicalWords);
  return [...canonicalCompletions.slice(0, 1), ...completions, ...canonicalCompletions];
}

/** Completions of a partly typed title. A leading seniority word is kept. */
export function completeTitle(titles: TitlesFile, query: string): string[] {
  const text = normalizeText(query)
    .replace(/[^a-z0-9']+/g, ' ')
    .trim();
  if (text === '') return [];
  const prefix = SENIORITY_PREFIX.exec(text)?.[0] ?? '';
  const label = prefix.replace(/\b[a-z]/g, letter => letter.toUpperCase());
  const completions = completeText(titles, text.slice(prefix.length)).map(title =>
    title.startsWith(label) ? title : label + title,
  );
  return [...new Set(completions)].slice(0, MAX_COMPLETION_COUNT);
}
