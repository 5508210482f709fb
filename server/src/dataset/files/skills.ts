import * as v from 'valibot';

export const SkillsFile = v.object({
  /** In search order. */
  names: v.array(v.string()),
  /** Keyed by occupation code or code prefix; the longest key that matches applies. */
  suggestionsByOccupation: v.record(v.string(), v.array(v.string())),
  /** Percent by skill name, for each occupation that has measured premiums. */
  premiumsByOccupation: v.record(v.string(), v.record(v.string(), v.number())),
  /** Recognizes skills in text. Without it, skills have no aliases. */
  lexicon: v.optional(
    v.object({
      /** Index into `names` by term key, or -1 for a key that only starts a longer term. */
      skillIndexByTerm: v.record(v.string(), v.number()),
      /** Spelling by term key, for terms that are a skill only in that letter case ("REST"). */
      caseSensitiveTerms: v.record(v.string(), v.string()),
      /** Keys of the terms that are a skill only in context ("go"). */
      ambiguousTerms: v.array(v.string()),
      /** Skills that postings of every profession name ("Teamwork"). */
      generalSkills: v.array(v.string()),
      /** For a skill, the narrower skills that are evidence of it (SQL: PostgreSQL). */
      impliedBy: v.record(v.string(), v.array(v.string())),
    }),
  ),
});
export type SkillsFile = v.InferOutput<typeof SkillsFile>;
