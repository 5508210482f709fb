import type { Vocabulary } from './Vocabulary.ts';

/** O*NET writes a category in sentence case ("Web browser") and a product in title case. */
const CATEGORY_PATTERN = /^[A-Z][a-z]+ [a-z]{2,}/;

/**
 * Gives the name that people write for an O*NET software example, which starts with its vendor or
 * its expansion ("Atlassian JIRA", "Structured query language SQL"). Gives null for a category
 * that `vocabulary` does not know and for a member of `exclusions`.
 */
export function getSoftwareName(
  example: string,
  vocabulary: Vocabulary,
  exclusions: string[],
): string | null {
  const name = example.replace(/ software$/, '');
  if (exclusions.includes(name)) return null;
  const knownName = name
    .split(' ')
    .map((_word, index, words) => vocabulary.findName(words.slice(index).join(' ')))
    .find(Boolean);
  return knownName ?? (CATEGORY_PATTERN.test(name) ? null : name);
}
