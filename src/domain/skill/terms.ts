import type { Dataset } from '../../api/generated';

export type SkillsFile = Dataset['skills'];
export type Lexicon = NonNullable<SkillsFile['lexicon']>;

/** A word of a term key, as the skills file defines it. "C++", "R&D" and ".NET" are single words. */
export const WORD_PATTERN = /[a-z0-9\u00c0-\u024f]+(?:&[a-z0-9]+)*[+#]*|&|\B\.net\b/g;

const EMPTY_LEXICON: Lexicon = {
  skillIndexByTerm: {},
  caseSensitiveTerms: {},
  ambiguousTerms: [],
  generalSkills: [],
  impliedBy: {},
};

export function getLexicon(skills: SkillsFile): Lexicon {
  return skills.lexicon ?? EMPTY_LEXICON;
}

/** Gives "node js" for "Node.js". */
export function getTermKey(term: string): string {
  return term.toLowerCase().match(WORD_PATTERN)?.join(' ') ?? '';
}

/** Ignores inherited properties, since `key` comes from typed text and can be "constructor". */
export function getOwnValue<TValue>(
  record: Record<string, TValue>,
  key: string,
): TValue | undefined {
  return Object.prototype.hasOwnProperty.call(record, key) ? record[key] : undefined;
}
