import * as v from 'valibot';

export const SkillsFile = v.object({
  names: v.array(v.string()),
  suggestionsByOccupation: v.record(v.string(), v.array(v.string())),
  /** Percent by skill name, for each occupation that has measured premiums. */
  premiumsByOccupation: v.record(v.string(), v.record(v.string(), v.number())),
});
export type SkillsFile = v.InferOutput<typeof SkillsFile>;
