import type { SkillsFile } from '../../src/dataset/files/skills.ts';
import type { CuratedSkills } from './curatedSkills.ts';
import { listTermVariants } from './termVariants.ts';

/** The file format's definition of a word. The app splits text by the same pattern. */
const WORD_PATTERN = /[a-z0-9\u00c0-\u024f]+(?:&[a-z0-9]+)*[+#]*|&|\B\.net\b/g;
const PREFIX_ONLY = -1;

function getTermKey(term: string): string {
  return term.toLowerCase().match(WORD_PATTERN)?.join(' ') ?? '';
}

/** Skill names in insertion order, with the terms (name and aliases) that refer to each. */
export class Vocabulary {
  private readonly nameByTerm = new Map<string, string>();

  constructor(private readonly curated: CuratedSkills) {
    for (const { name, aliases } of curated.groups.flatMap(group => group.skills)) {
      this.addSkill(name, aliases);
    }
    for (const name of Object.values(curated.onetElementNames)) this.addSkill(name);
  }

  addSkill(name: string, aliases: string[] = []): void {
    for (const term of [name, ...aliases]) {
      const existingName = this.findName(term) ?? name;
      if (existingName !== name) {
        throw new Error(`Term "${term}" refers to both "${existingName}" and "${name}"`);
      }
      this.nameByTerm.set(getTermKey(term), name);
    }
  }

  findName(term: string): string | undefined {
    return this.nameByTerm.get(getTermKey(term));
  }

  listNames(): string[] {
    return [...new Set(this.nameByTerm.values())];
  }

  buildLexicon(): NonNullable<SkillsFile['lexicon']> {
    const { ambiguousTerms, caseSensitiveTerms, generalSkills, impliedBy } = this.curated;
    const unknownName = [...generalSkills, ...Object.entries(impliedBy).flat(2)].find(
      name => this.findName(name) !== name,
    );
    if (unknownName) throw new Error(`generalSkills or impliedBy: unknown skill "${unknownName}"`);
    return {
      skillIndexByTerm: Object.fromEntries(this.indexTerms()),
      ambiguousTerms: ambiguousTerms.map(getTermKey),
      caseSensitiveTerms: Object.fromEntries(
        caseSensitiveTerms.map(term => [getTermKey(term), term]),
      ),
      generalSkills,
      impliedBy,
    };
  }

  private indexTerms(): Map<string, number> {
    const names = this.listNames();
    const indexes = new Map([...this.nameByTerm].map(([key, name]) => [key, names.indexOf(name)]));
    const addIfAbsent = (key: string, index: number): void => {
      if (!indexes.has(key)) indexes.set(key, index);
    };
    for (const [key, index] of [...indexes]) {
      for (const variant of listTermVariants(key)) addIfAbsent(variant, index);
    }
    for (const key of [...indexes.keys()]) {
      for (const space of key.matchAll(/ /g)) addIfAbsent(key.slice(0, space.index), PREFIX_ONLY);
    }
    return indexes;
  }
}
