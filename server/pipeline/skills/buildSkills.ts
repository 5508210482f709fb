import type { SkillsFile } from '../../src/dataset/files/skills.ts';
import { readOnetSkills } from '../sources/onet.ts';
import { groupBy } from '../statistics.ts';

export function buildSkills(sourceDirectory: string): SkillsFile {
  const skills = readOnetSkills(sourceDirectory)
    .filter(skill => skill.isHot || skill.isInDemand)
    .sort((left, right) => Number(right.isInDemand) - Number(left.isInDemand));
  const suggestions = [...groupBy(skills, skill => skill.socCode)].map(
    ([code, group]) => [code, [...new Set(group.map(skill => skill.name))].slice(0, 12)] as const,
  );
  return {
    names: [...new Set(skills.map(skill => skill.name))].sort(),
    suggestionsByOccupation: Object.fromEntries(suggestions),
    premiumsByOccupation: {},
  };
}
