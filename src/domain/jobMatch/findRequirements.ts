import { getLexicon, type SkillsFile } from '../skill/terms';
import { findMentions } from './findMentions';
import { groupAlternatives } from './groupAlternatives';
import { classifySentence, splitPosting, type SectionKind } from './postingSections';

const WEIGHT_BY_SECTION = { required: 3, description: 2, preferred: 1, boilerplate: 0 };
const REPEAT_WEIGHT = 0.5;
const MAX_REPEAT_COUNT = 3;
const GENERAL_SKILL_FACTOR = 0.25;

export interface Requirement {
  /** One skill, or alternatives of which one is enough. */
  names: string[];
  /** The most demanding part of the posting that states it. */
  section: SectionKind;
  /** True when a skill that postings of every profession name, such as Teamwork, meets it. */
  isGeneral: boolean;
  weight: number;
}

interface RequirementTally extends Pick<Requirement, 'names' | 'section'> {
  count: number;
}

function tallyRequirements(skills: SkillsFile, posting: string): RequirementTally[] {
  const tallyByKey = new Map<string, RequirementTally>();
  for (const sentence of splitPosting(posting)) {
    const mentions = findMentions(skills, sentence.text);
    if (mentions.length === 0) continue;
    const section = classifySentence(sentence);
    if (section === 'boilerplate') continue;
    for (const names of groupAlternatives(sentence.text, mentions)) {
      const key = names.slice().sort().join('\n');
      const tally = tallyByKey.get(key) ?? { names, section, count: 0 };
      tally.count += 1;
      if (WEIGHT_BY_SECTION[section] > WEIGHT_BY_SECTION[tally.section]) tally.section = section;
      tallyByKey.set(key, tally);
    }
  }
  return [...tallyByKey.values()];
}

/** Gives what `posting` asks for, most important first and then in order of appearance. */
export function findRequirements(skills: SkillsFile, posting: string): Requirement[] {
  const { generalSkills } = getLexicon(skills);
  return tallyRequirements(skills, posting)
    .map(({ names, section, count }) => {
      const isGeneral = names.some(name => generalSkills.includes(name));
      const weight =
        WEIGHT_BY_SECTION[section] + REPEAT_WEIGHT * Math.min(count - 1, MAX_REPEAT_COUNT);
      return {
        names,
        section,
        isGeneral,
        weight: isGeneral ? weight * GENERAL_SKILL_FACTOR : weight,
      };
    })
    .sort((left, right) => right.weight - left.weight);
}
