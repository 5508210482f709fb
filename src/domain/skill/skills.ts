import type { Dataset } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';
import { getLexicon, getOwnValue, getTermKey } from './terms';

export const MAX_SKILL_COUNT = 10;
const MAX_RESULT_COUNT = 30;

/** Compares spelling only. Pass both through `resolveSkillName` to compare aliases too. */
export function isSameSkill(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

export function deduplicateSkills(skills: string[]): string[] {
  return skills.filter(
    (skill, index) => skills.findIndex(other => isSameSkill(skill, other)) === index,
  );
}

/** Gives the vocabulary's name for a name or alias ("golang" gives "Go"), and other text unchanged. */
export function resolveSkillName({ skills }: Dataset, typedName: string): string {
  const index = getOwnValue(getLexicon(skills).skillIndexByTerm, getTermKey(typedName));
  return skills.names[index ?? -1] ?? typedName;
}

export function suggestSkills(dataset: Dataset, occupationCode: string | null): string[] {
  const code = occupationCode ?? '';
  for (let length = code.length; length > 0; length--) {
    const suggestions = dataset.skills.suggestionsByOccupation[code.slice(0, length)];
    if (suggestions) return suggestions;
  }
  return [];
}

/** Lower is better: the whole term, the start of a name, of an alias, then of a later word. */
function rankTerm(termKey: string, name: string, queryKey: string): number {
  if (termKey === queryKey) return 0;
  const rank = termKey.startsWith(queryKey) ? 1 : 3;
  return termKey === getTermKey(name) ? rank : rank + 1;
}

/** Finds the skills with a name or alias that has a word starting with `query`, best first. */
export function searchSkills({ skills }: Dataset, query: string): string[] {
  const queryKey = getTermKey(normalizeText(query));
  if (!queryKey) return [];
  const indexByTerm =
    skills.lexicon?.skillIndexByTerm ??
    Object.fromEntries(skills.names.map((name, index) => [getTermKey(name), index]));
  const laterWord = ` ${queryKey}`;
  const matches = Object.keys(indexByTerm)
    .filter(key => key.startsWith(queryKey) || key.includes(laterWord))
    .flatMap(key => {
      const index = indexByTerm[key] ?? -1;
      const name = skills.names[index];
      return name ? { name, index, rank: rankTerm(key, name, queryKey) } : [];
    })
    .sort((left, right) => left.rank - right.rank || left.index - right.index);
  return [...new Set(matches.map(match => match.name))].slice(0, MAX_RESULT_COUNT);
}
