import { join } from 'node:path';
import * as v from 'valibot';
import { readJson } from '../readJson.ts';

const Names = v.array(v.string());

const CuratedSkills = v.object({
  ambiguousTerms: Names,
  caseSensitiveTerms: Names,
  generalSkills: Names,
  impliedBy: v.record(v.string(), Names),
  onetSoftwareExclusions: Names,
  onetElementNames: v.record(v.string(), v.string()),
  groups: v.array(
    v.object({
      /** Occupation codes or code prefixes. */
      occupations: Names,
      /** How many of the first `skills` are suggested to `occupations`. */
      suggestedCount: v.number(),
      skills: v.array(
        v.pipe(
          v.string(),
          v.transform(entry => entry.split('|')),
          v.tupleWithRest([v.string()], v.string()),
          v.transform(([name, ...aliases]) => ({ name, aliases })),
        ),
      ),
    }),
  ),
});
export type CuratedSkills = v.InferOutput<typeof CuratedSkills>;

export function readCuratedSkills(): CuratedSkills {
  return readJson(join(import.meta.dirname, 'curatedSkills.json'), CuratedSkills);
}
