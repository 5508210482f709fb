import type { Dataset } from '../../api/generated';
import { resolveSkillName } from '../skill/skills';
import { getLexicon, getOwnValue, type SkillsFile } from '../skill/terms';
import { findMentions } from './findMentions';
import { classifySentence, splitPosting, type SectionKind } from './postingSections';

export const MAX_POSTING_LENGTH = 20_000;
/** With fewer skills, general ones aside, a single skill would decide the score. */
const MIN_POSTING_SKILL_COUNT = 3;

const WEIGHT_BY_SECTION = { required: 3, description: 2, preferred: 1, boilerplate: 0 };
const REPEAT_WEIGHT = 0.5;
const MAX_REPEAT_COUNT = 3;
const GENERAL_SKILL_FACTOR = 0.25;

export interface PostingSkill {
  name: string;
  /** The most demanding part of the posting that names the skill. */
  section: SectionKind;
  /** True for a skill that postings of every profession name, such as Teamwork. */
  isGeneral: boolean;
  weight: number;
}

export interface ResumeContent {
  /** Headline, summary, roles, bullets, education and certifications, one per line. */
  text: string;
  skills: string[];
}

export interface JobMatch {
  /** From 0 to 100, or null when the posting names too few skills. */
  score: number | null;
  /** Most important first. */
  matchedSkills: PostingSkill[];
  missingSkills: PostingSkill[];
}

export type JobMatchResult =
  { match: JobMatch; error?: never } | { match?: never; error: 'postingTooLong' };

/** Gives the skills that `posting` asks for, most important first and then in order of appearance. */
export function findPostingSkills(skills: SkillsFile, posting: string): PostingSkill[] {
  const mentionsByName = new Map<string, { section: SectionKind; count: number }>();
  for (const sentence of splitPosting(posting)) {
    const names = findMentions(skills, sentence.text);
    if (names.length === 0) continue;
    const kind = classifySentence(sentence);
    if (kind === 'boilerplate') continue;
    for (const name of names) {
      const { section, count } = mentionsByName.get(name) ?? { section: kind, count: 0 };
      const isStronger = WEIGHT_BY_SECTION[kind] > WEIGHT_BY_SECTION[section];
      mentionsByName.set(name, { section: isStronger ? kind : section, count: count + 1 });
    }
  }
  return [...mentionsByName]
    .map(([name, { section, count }]) => {
      const isGeneral = getLexicon(skills).generalSkills.includes(name);
      const weight =
        WEIGHT_BY_SECTION[section] + REPEAT_WEIGHT * Math.min(count - 1, MAX_REPEAT_COUNT);
      return {
        name,
        section,
        isGeneral,
        weight: isGeneral ? weight * GENERAL_SKILL_FACTOR : weight,
      };
    })
    .sort((left, right) => right.weight - left.weight);
}

function findResumeSkills(dataset: Dataset, resume: ResumeContent): Set<string> {
  const lines = [...resume.text.split('\n'), ...resume.skills];
  return new Set([
    ...resume.skills.map(name => resolveSkillName(dataset, name)),
    ...lines.flatMap(line => findMentions(dataset.skills, line)),
  ]);
}

function sumWeights(skills: PostingSkill[]): number {
  return skills.reduce((sum, skill) => sum + skill.weight, 0);
}

/** Scores `resume` by the weighted share of the posting's skills that it shows. */
export function matchJob(dataset: Dataset, posting: string, resume: ResumeContent): JobMatchResult {
  if (posting.length > MAX_POSTING_LENGTH) return { error: 'postingTooLong' };
  const postingSkills = findPostingSkills(dataset.skills, posting);
  const resumeSkills = findResumeSkills(dataset, resume);
  const { impliedBy } = getLexicon(dataset.skills);
  const isMatched = ({ name }: PostingSkill): boolean =>
    [name, ...(getOwnValue(impliedBy, name) ?? [])].some(evidence => resumeSkills.has(evidence));

  const matchedSkills = postingSkills.filter(isMatched);
  const missingSkills = postingSkills.filter(skill => !isMatched(skill));
  const hasScore =
    postingSkills.filter(skill => !skill.isGeneral).length >= MIN_POSTING_SKILL_COUNT;
  const score = hasScore
    ? Math.floor((100 * sumWeights(matchedSkills)) / sumWeights(postingSkills))
    : null;
  return { match: { score, matchedSkills, missingSkills } };
}
