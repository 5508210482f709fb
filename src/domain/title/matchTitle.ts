import type { Dataset, Level, Occupation } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';

const MAX_SUGGESTION_COUNT = 8;

const LEVEL_PATTERNS: [Level, RegExp][] = [
  ['executive', /\b(director|vp|vice president|chief|head of)\b/],
  ['lead', /\b(lead|principal)\b/],
  ['senior', /\b(senior|sr)\b/],
  ['entry', /\b(junior|jr)\b/],
];

export interface TitleMatch {
  /** `vague` asks the user to choose among `occupations`; for `unknown` they are near matches. */
  status: 'matched' | 'vague' | 'unknown';
  /** Best first. */
  occupations: Occupation[];
  /** The level that a seniority word in the title implies. */
  level: Level | null;
}

export function findOccupation(dataset: Dataset, code: string): Occupation | undefined {
  return dataset.occupations.find(occupation => occupation.code === code);
}

function findLines(dataset: Dataset, prefix: string): string[] {
  const { lines } = dataset.titles;
  const matches: string[] = [];
  let index = lines.indexOf(`\n${prefix}`);
  while (index >= 0 && matches.length < MAX_SUGGESTION_COUNT) {
    const endIndex = lines.indexOf('\n', index + 1);
    if (endIndex < 0) break;
    matches.push(lines.slice(index + 1, endIndex));
    index = lines.indexOf(`\n${prefix}`, endIndex);
  }
  return matches;
}

function findOccupationsByPrefix(dataset: Dataset, prefix: string): Occupation[] {
  const codes = findLines(dataset, prefix).flatMap(line => line.split('\t')[1]?.split(',') ?? []);
  return [...new Set(codes)].flatMap(code => findOccupation(dataset, code) ?? []);
}

export function matchTitle(dataset: Dataset, title: string): TitleMatch {
  const text = normalizeText(title);
  const level = LEVEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  const baseTitle = text.replace(/^(senior|sr|junior|jr|lead|principal)\.? /, '');
  const occupations = findOccupationsByPrefix(dataset, `${baseTitle}\t`);
  if (occupations.length === 0) {
    return { status: 'unknown', occupations: findOccupationsByPrefix(dataset, baseTitle), level };
  }
  return { status: occupations.length > 5 ? 'vague' : 'matched', occupations, level };
}

/** Completions for a partly typed title. */
export function suggestTitles(dataset: Dataset, query: string): string[] {
  return findLines(dataset, normalizeText(query)).map(line =>
    (line.split('\t')[0] ?? '').replace(/\b[a-z]/g, letter => letter.toUpperCase()),
  );
}

export function searchOccupations(dataset: Dataset, query: string): Occupation[] {
  const text = normalizeText(query);
  const byName = dataset.occupations.filter(occupation =>
    normalizeText(occupation.title).includes(text),
  );
  return [...new Set([...matchTitle(dataset, query).occupations, ...byName])];
}
