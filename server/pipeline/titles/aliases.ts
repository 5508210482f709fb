import { join } from 'node:path';
import * as v from 'valibot';
import { OccupationCode } from '../../src/http/schemas.ts';
import { readJson } from '../readJson.ts';

const Words = v.array(v.string());

const Aliases = v.object({
  /** Keyed by the canonical words. A trailing `$` limits a synonym to the head position. */
  synonyms: v.record(v.string(), Words),
  genericWords: Words,
  /** Words that end many O*NET titles without naming a person. */
  nonRoleNouns: Words,
  /** Each role noun with the role nouns that can substitute for it. */
  roles: v.record(v.string(), Words),
  /** Titles that name no single occupation, with the choices to offer. */
  vague: v.array(v.object({ titles: Words, codes: v.array(OccupationCode) })),
  /** Each word of a field combines with each of its role nouns: "payroll" + "manager". */
  fields: v.array(v.object({ words: Words, codeByRole: v.record(v.string(), OccupationCode) })),
  /** Whole titles, keyed by occupation code. They take precedence over `fields`. */
  titles: v.record(OccupationCode, Words),
});
export type Aliases = v.InferOutput<typeof Aliases>;

export function readAliases(): Aliases {
  return readJson(join(import.meta.dirname, 'aliases.json'), Aliases);
}

export interface CuratedTitle {
  title: string;
  codes: string[];
  kind: 'field' | 'title' | 'vague';
}

/** A later element takes precedence over an earlier one with the same index key. */
export function listCuratedTitles({ fields, titles, vague }: Aliases): CuratedTitle[] {
  return [
    ...fields.flatMap(({ words, codeByRole }) =>
      Object.entries(codeByRole).flatMap(([role, code]) =>
        words.map((word): CuratedTitle => ({
          title: `${word} ${role}`,
          codes: [code],
          kind: 'field',
        })),
      ),
    ),
    ...Object.entries(titles).flatMap(([code, names]) =>
      names.map((title): CuratedTitle => ({ title, codes: [code], kind: 'title' })),
    ),
    ...vague.flatMap(({ titles: names, codes }) =>
      names.map((title): CuratedTitle => ({ title, codes, kind: 'vague' })),
    ),
  ];
}
