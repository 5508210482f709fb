import * as v from 'valibot';

/** `key\tvalue\n` lines, sorted by code unit, so that a device searches them without parsing. */
const LineTable = v.string();

export const TitlesFile = v.object({
  /**
   * Key: `head:modifiers`, the modifiers sorted. Value: an evidence code, then occupation codes,
   * best first. Evidence is `c` (curated), `a` (attested by job holders or employers),
   * `l` (only listed by O*NET), `v` (curated as vague) or `r` (a role noun that the sources use
   * for unrelated occupations).
   */
  entries: LineTable,
  /** Key: a role noun. Value: the role nouns that can substitute for it. */
  roles: LineTable,
  /** Key: one word or two. Value: the canonical words. */
  synonyms: LineTable,
  /** Key: a word's length and the word. Value: the number of titles that contain it. */
  vocabulary: LineTable,
  /** Modifiers that say little about the occupation. */
  genericWords: v.array(v.string()),
  /** One title a line, each after a space, the most common first. */
  completions: v.string(),
  /** Key: an occupation code. Value: the codes of occupations with similar work, closest first. */
  relatedCodes: LineTable,
});
export type TitlesFile = v.InferOutput<typeof TitlesFile>;
