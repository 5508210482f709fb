import type { Dataset } from '../../api/generated';
import { resolveSkillName } from '../skill/skills';
import { getLexicon, getOwnValue, type SkillsFile } from '../skill/terms';
import { findMentions } from './findMentions';
import { findRequirements, type Requirement } from './findRequirements';

export const MAX_POSTING_LENGTH = 20_000;
/** With fewer requirements, general ones aside, a single skill would decide the score. */
const MIN_REQUIREMENT_COUNT = 3;

export interface ResumeContent {
  /** Headline, summary, roles, bullets, education and certifications, one per line. */
  text: string;
  skills: string[];
}

export interface JobMatch {
  /** From 0 to 100, or null when the posting has too few requirements. */
  score: number | null;
  /** Most important first. */
  matchedRequirements: Requirement[];
  missingRequirements: Requirement[];
}

export type JobMatchResult =
  { match: JobMatch; error?: never } | { match?: never; error: 'postingTooLong' };

/** Gives each skill that `posting` asks for once, with alternatives listed separately. */
export function findPostingSkills(
  skills: SkillsFile,
  posting: string,
): { name: string; isGeneral: boolean }[] {
  const { generalSkills } = getLexicon(skills);
  const names = new Set(
    findRequirements(skills, posting).flatMap(requirement => requirement.names),
  );
  return [...names].map(name => ({ name, isGeneral: generalSkills.includes(name) }));
}

function findResumeSkills(dataset: Dataset, resume: ResumeContent): Set<string> {
  const names = new Set(resume.skills.map(name => resolveSkillName(dataset, name)));
  for (const line of resume.text.split('\n').concat(resume.skills))
    findMentions(dataset.skills, line).forEach(({ name }) => names.add(name));
  return names;
}

function sumWeights(requirements: Requirement[]): number {
  return requirements.reduce((sum, requirement) => sum + requirement.weight, 0);
}

/** Scores `resume` by the weighted share of the posting's requirements that it meets. */
export function matchJob(dataset: Dataset, posting: string, resume: ResumeContent): JobMatchResult {
  if (posting.length > MAX_POSTING_LENGTH) return { error: 'postingTooLong' };
  const requirements = findRequirements(dataset.skills, posting);
  const resumeSkills = findResumeSkills(dataset, resume);
  const { impliedBy } = getLexicon(dataset.skills);
  const hasSkill = (name: string): boolean =>
    [name, ...(getOwnValue(impliedBy, name) ?? [])].some(evidence => resumeSkills.has(evidence));

  const matchedRequirements = requirements.filter(({ names }) => names.some(hasSkill));
  const missingRequirements = requirements.filter(other => !matchedRequirements.includes(other));
  const hasScore =
    requirements.filter(({ isGeneral }) => !isGeneral).length >= MIN_REQUIREMENT_COUNT;
  const score = hasScore
    ? Math.floor((100 * sumWeights(matchedRequirements)) / sumWeights(requirements))
    : null;
  return { match: { score, matchedRequirements, missingRequirements } };
}
