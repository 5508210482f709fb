import { groupBy } from '../groupBy.ts';
import { listCuratedTitles, type Aliases } from './aliases.ts';
import { formatLineTable } from './formatLineTable.ts';
import type { SourceTitle } from './readSourceTitles.ts';
import { splitTitle, tokenizeTitle, type Lexicon } from './titleParser.ts';

/** A word is a role noun when it ends at least this share of the O*NET titles that contain it. */
const MIN_FINAL_SHARE = 0.5;
const ABSTRACT_NOUN = /(ing|[st]ion|ment|ity|sis|gy|apy|nce|ness|ure)$/;
/** Filings contain typos, so a word that only they use must be this frequent. */
const MIN_FILING_WORD_COUNT = 15;
/** The frequency added for a curated word, which makes it a preferred spelling correction. */
const CURATED_WORD_FREQUENCY = 20;
const SENIORITY_WORDS = ['senior', 'junior', 'staff', 'principal', 'intermediate', 'distinguished'];

function countWords(words: string[]): Map<string, number> {
  return new Map([...groupBy(words, word => word)].map(([word, group]) => [word, group.length]));
}

function countTitleWords(titles: string[]): Map<string, number> {
  return countWords(titles.flatMap(title => tokenizeTitle(title).flat()));
}

function buildVocabulary(onetTitles: string[], filedTitles: string[], aliases: Aliases): string {
  const frequencies = countTitleWords(onetTitles);
  for (const [word, count] of countTitleWords(filedTitles)) {
    if (count >= MIN_FILING_WORD_COUNT && !frequencies.has(word)) frequencies.set(word, count);
  }
  const curatedWords = countTitleWords([
    ...listCuratedTitles(aliases).map(({ title }) => title),
    ...Object.entries(aliases.synonyms).flat(2),
    ...Object.keys(aliases.roles),
    ...aliases.genericWords,
    ...SENIORITY_WORDS,
  ]);
  for (const word of curatedWords.keys()) {
    frequencies.set(word, (frequencies.get(word) ?? 0) + CURATED_WORD_FREQUENCY);
  }
  return formatLineTable(
    [...frequencies].map(([word, frequency]) => [`${word.length} ${word}`, frequency]),
  );
}

function buildRoles(onetTitles: string[], synonyms: string, aliases: Aliases): string {
  const titleWords = onetTitles
    .map(title => splitTitle({ synonyms, genericWords: [], roles: '', vocabulary: '' }, title))
    .flatMap(segments => (segments.length === 1 ? segments : []));
  const totalCounts = countWords(titleWords.flat());
  const roleNouns = [...countWords(titleWords.flatMap(words => words.slice(-1)))]
    .filter(([word, finalCount]) => finalCount >= MIN_FINAL_SHARE * (totalCounts.get(word) ?? 0))
    .map(([word]) => word)
    .filter(word => !aliases.nonRoleNouns.includes(word) && !ABSTRACT_NOUN.test(word));
  return formatLineTable(
    new Map([
      ...roleNouns.map(word => [word, ''] as const),
      ...Object.entries(aliases.roles).map(([word, others]) => [word, others.join(' ')] as const),
    ]),
  );
}

export function buildLexicon(sourceTitles: SourceTitle[], aliases: Aliases): Lexicon {
  const onetTitles = sourceTitles.filter(row => row.source !== 'filing').map(row => row.title);
  const filedTitles = sourceTitles.filter(row => row.source === 'filing').map(row => row.title);
  const synonyms = formatLineTable(
    Object.entries(aliases.synonyms).flatMap(([canonical, variants]) =>
      variants.map(variant => [variant, canonical] as const),
    ),
  );
  return {
    synonyms,
    genericWords: aliases.genericWords,
    roles: buildRoles(onetTitles, synonyms, aliases),
    vocabulary: buildVocabulary(onetTitles, filedTitles, aliases),
  };
}
