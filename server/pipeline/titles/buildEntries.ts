import { groupBy } from '../groupBy.ts';
import type { CuratedTitle } from './aliases.ts';
import { countFilings, rankOccupations } from './rankOccupations.ts';
import type { SourceTitle } from './readSourceTitles.ts';
import { getTitleKey, parseTitle, type Lexicon } from './titleParser.ts';

/** The number of filings that attests a title. */
const MIN_FILING_COUNT = 4;
/** A role noun alone is vague when its titles are this many, and no major group has this share. */
const VAGUE_ROLE = { minTitleCount: 25, maxGroupShare: 0.6 };
const MAX_CHOICE_COUNT = 8;

export interface Entry {
  /** The evidence codes are described in `TitlesFile`. */
  evidence: 'c' | 'a' | 'l' | 'v' | 'r';
  codes: string[];
  /** The source rows of the title. */
  rows: SourceTitle[];
}

export function hasRankWord(title: string): boolean {
  return /\b(senior|junior|sr|jr|lead|staff|head|chief|principal|intern|trainee|associate|deputy) | (intern|trainee|I+)$/i.test(
    title,
  );
}

export function getIndexKey(lexicon: Lexicon, title: string): string {
  return getTitleKey(parseTitle(lexicon, title).phrases[0]);
}

function buildSourceEntries(
  lexicon: Lexicon,
  sourceTitles: SourceTitle[],
  employmentByCode: Map<string, number>,
): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  for (const [key, rows] of groupBy(sourceTitles, row => getIndexKey(lexicon, row.title))) {
    const isAttested =
      countFilings(rows) >= MIN_FILING_COUNT ||
      rows.some(({ source }) => source === 'name' || source === 'report');
    if (key === ':' || (!isAttested && countFilings(rows) === rows.length)) continue;
    // "Lead Cashier" shares the key of "Cashier" but is listed as a supervisor.
    const unrankedRows = rows.filter(({ title }) => !hasRankWord(title));
    const codes = rankOccupations(unrankedRows.length > 0 ? unrankedRows : rows, employmentByCode);
    entries.set(key, { evidence: isAttested ? 'a' : 'l', codes, rows });
  }
  return entries;
}

/** The entry of a role noun alone, from the best occupations of all the titles that it heads. */
function buildRoleEntry(
  titleCodes: string[],
  ownEntry: Entry | undefined,
  employmentByCode: Map<string, number>,
): Entry {
  const groupSizes = [...groupBy(titleCodes, code => code.slice(0, 2)).values()].map(
    group => group.length,
  );
  const isVague =
    titleCodes.length >= VAGUE_ROLE.minTitleCount &&
    Math.max(...groupSizes) < VAGUE_ROLE.maxGroupShare * titleCodes.length;
  if (ownEntry && !isVague) return ownEntry;

  const commonCodes = [...groupBy(titleCodes, code => code)]
    .map(([code, group]) => ({ code, score: group.length * (employmentByCode.get(code) ?? 0) }))
    .sort((left, right) => right.score - left.score)
    .map(({ code }) => code);
  const codes = [...new Set([...(ownEntry?.codes ?? []), ...commonCodes])];
  return {
    evidence: isVague || groupSizes.length > 1 ? 'r' : 'l',
    codes: codes.slice(0, MAX_CHOICE_COUNT),
    rows: ownEntry?.rows ?? [],
  };
}

function indexCuratedTitles(lexicon: Lexicon, rows: CuratedTitle[]): Map<string, CuratedTitle> {
  const rowsByKey = new Map<string, CuratedTitle>();
  for (const row of rows) {
    const key = getIndexKey(lexicon, row.title);
    const earlier = rowsByKey.get(key);
    if (earlier && earlier.kind !== 'field' && earlier.codes[0] !== row.codes[0]) {
      throw new Error(
        `aliases.json: "${earlier.title}" and "${row.title}" share the key "${key}" but not the occupation`,
      );
    }
    rowsByKey.set(key, row);
  }
  return rowsByKey;
}

/** The title index, by key. Curated titles take precedence and keep the sources' codes as choices. */
export function buildEntries(
  lexicon: Lexicon,
  sourceTitles: SourceTitle[],
  curatedTitles: CuratedTitle[],
  employmentByCode: Map<string, number>,
): Map<string, Entry> {
  const entries = buildSourceEntries(lexicon, sourceTitles, employmentByCode);

  for (const [roleKey, group] of groupBy(entries, ([key]) => key.replace(/:.*/, ':'))) {
    if (roleKey === ':') continue;
    const titleCodes = group.flatMap(([, entry]) => entry.codes.slice(0, 1));
    entries.set(roleKey, buildRoleEntry(titleCodes, entries.get(roleKey), employmentByCode));
  }

  for (const [key, { title, codes, kind }] of indexCuratedTitles(lexicon, curatedTitles)) {
    const unknownCode = codes.find(code => !employmentByCode.has(code));
    if (unknownCode) {
      throw new Error(`aliases.json, title "${title}": ${unknownCode} is not a detailed OEWS code`);
    }
    const { codes: sourceCodes = [], rows = [] } = entries.get(key) ?? {};
    entries.set(
      key,
      kind === 'vague'
        ? { evidence: 'v', codes, rows }
        : { evidence: 'c', codes: [...new Set([...codes, ...sourceCodes])], rows },
    );
  }
  return entries;
}
