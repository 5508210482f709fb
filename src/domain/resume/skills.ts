import type { Resume } from '../../api/generated';
import type { ResumeContent } from '../jobMatch/matchJob';
import { STORAGE_LIMITS } from './limits';
import { createItem, isBlank, ITEM_SECTION_KINDS } from './sections';

/** A group without keywords is one skill, named by its title. */
export function listSkills(resume: Resume): string[] {
  return resume.skills
    .flatMap(group => (group.keywords.length > 0 ? group.keywords : [group.title]))
    .filter(name => !isBlank(name));
}

/** Uses a group without a name, because a name such as "Languages" may not describe the skills. */
export function addSkills(draft: Resume, names: string[], createId: () => string): void {
  const group = draft.skills.find(
    ({ title, description, keywords }) =>
      isBlank(title + description) && keywords.length + names.length <= STORAGE_LIMITS.keywordCount,
  );
  if (group) group.keywords.push(...names);
  else draft.skills.push({ ...createItem(createId()), keywords: names });
}

export function removeSkill(draft: Resume, name: string): void {
  for (const group of draft.skills)
    group.keywords = group.keywords.filter(keyword => keyword !== name);
}

/** Leaves out contact details, employers and headings, whose words are no evidence of a skill. */
export function buildMatchContent(resume: Resume): ResumeContent {
  const items = ITEM_SECTION_KINDS.flatMap(kind => resume[kind]);
  const itemLines = items.flatMap(item => [
    item.title,
    item.fieldOfStudy,
    item.description,
    ...item.bullets.map(bullet => bullet.text),
  ]);
  return {
    text: [resume.contact.headline, resume.summary, ...itemLines].join('\n'),
    skills: [...listSkills(resume), ...resume.projects.flatMap(project => project.keywords)],
  };
}
