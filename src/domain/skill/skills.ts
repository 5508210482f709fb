import type { Dataset } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';

export const MAX_SKILL_COUNT = 10;
const MAX_RESULT_COUNT = 30;

export function isSameSkill(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

export function deduplicateSkills(skills: string[]): string[] {
  return skills.filter(
    (skill, index) => skills.findIndex(other => isSameSkill(skill, other)) === index,
  );
}

export function suggestSkills(dataset: Dataset, occupationCode: string | null): string[] {
  return dataset.skills.suggestionsByOccupation[occupationCode ?? ''] ?? [];
}

export function searchSkills(dataset: Dataset, query: string): string[] {
  const text = normalizeText(query);
  return dataset.skills.names
    .filter(name => normalizeText(name).includes(text))
    .slice(0, MAX_RESULT_COUNT);
}
