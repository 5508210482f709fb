import { createHash } from 'node:crypto';
import { groupBy } from '../groupBy.ts';
import type { Respondent } from '../sources/stackOverflowSkills.ts';
import type { Vocabulary } from './Vocabulary.ts';

const MIN_RESPONDENTS_PER_COUNTRY = 30;

/** The survey roles that have about 50 respondents or more and a counterpart among the occupations. */
const OCCUPATIONS_BY_ROLE: Record<string, string[]> = {
  'AI/ML engineer': ['15-1252'],
  'Applied scientist': ['15-1221'],
  'Architect, software or solutions': ['15-1252'],
  'Cloud infrastructure engineer': ['15-1299'],
  'Cybersecurity or InfoSec professional': ['15-1212'],
  'Data engineer': ['15-1243'],
  'Data scientist': ['15-2051'],
  'Database administrator or engineer': ['15-1242'],
  'DevOps engineer or professional': ['15-1252'],
  'Developer, AI apps or physical AI': ['15-1252'],
  'Developer, QA or test': ['15-1253'],
  'Developer, back-end': ['15-1252'],
  'Developer, desktop or enterprise applications': ['15-1251', '15-1252'],
  'Developer, embedded applications or devices': ['15-1252'],
  'Developer, front-end': ['15-1252', '15-1254'],
  'Developer, full-stack': ['15-1252', '15-1254'],
  'Developer, game or graphics': ['15-1252'],
  'Developer, mobile': ['15-1252'],
  'Engineering manager': ['11-3021'],
};

export const COVERED_OCCUPATIONS = [...new Set(Object.values(OCCUPATIONS_BY_ROLE).flat())].sort();

/** The survey lists skills alphabetically, so its first ten would be a biased sample. */
function shuffleSkills(skills: string[], seed: number): string[] {
  return skills
    .map(name => ({
      name,
      hash: createHash('sha1').update(`${seed} ${name}`).digest().readUInt32BE(),
    }))
    .sort((left, right) => left.hash - right.hash)
    .map(({ name }) => name);
}

/**
 * Keeps the respondents of covered roles and countries. Their skills become vocabulary names,
 * deduplicated and in a deterministic pseudo-random order.
 */
export function selectSample(respondents: Respondent[], vocabulary: Vocabulary): Respondent[] {
  const covered = respondents.filter(({ role }) => role in OCCUPATIONS_BY_ROLE);
  const byCountry = groupBy(covered, ({ country }) => country);
  return covered
    .filter(({ country }) => (byCountry.get(country)?.length ?? 0) >= MIN_RESPONDENTS_PER_COUNTRY)
    .map((respondent, index) => {
      const names = respondent.skills
        .flatMap(skill => (skill === 'HTML/CSS' ? ['HTML', 'CSS'] : skill))
        .flatMap(skill => vocabulary.findName(skill.replace(' (AWS)', '')) ?? []);
      return { ...respondent, skills: shuffleSkills([...new Set(names)], index) };
    });
}
