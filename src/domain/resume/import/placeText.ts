import type { Resume, ResumeSectionKind } from '../../../api/generated';
import { joinTexts } from '../../text/joinTexts';
import { insertSection, parseKeywords, splitLines } from '../edits';
import { createItem, createSection, formatItemName, isBlank, SECTION_KINDS } from '../sections';
import { addSkills } from '../skills';

const CONTACT_FIELDS = ['fullName', 'headline', 'email', 'phone', 'location'] as const;

export type Destination =
  | { type: 'contact'; field: (typeof CONTACT_FIELDS)[number] }
  | { type: 'link' }
  | { type: 'job'; jobId: string; name: string }
  | { type: 'section'; kind: ResumeSectionKind };

/** Offers only empty contact fields, so placing text never overwrites any. */
export function listDestinations(resume: Resume): Destination[] {
  return [
    ...SECTION_KINDS.map(kind => ({ type: 'section' as const, kind })),
    ...resume.experience.map(job => ({
      type: 'job' as const,
      jobId: job.id,
      name: formatItemName(job),
    })),
    ...CONTACT_FIELDS.filter(field => isBlank(resume.contact[field])).map(field => ({
      type: 'contact' as const,
      field,
    })),
    { type: 'link' },
  ];
}

function appendToSection(
  draft: Resume,
  kind: ResumeSectionKind,
  text: string,
  createId: () => string,
): void {
  insertSection(draft, createSection(kind));
  if (kind === 'summary') draft.summary = joinTexts([draft.summary, text], '\n');
  else if (kind === 'skills') addSkills(draft, parseKeywords(text), createId);
  else draft[kind].push(...splitLines(text).map(title => ({ ...createItem(createId()), title })));
}

/** In a list, each line of `text` becomes one bullet, link or item. */
export function placeText(
  draft: Resume,
  destination: Destination,
  text: string,
  createId: () => string,
): void {
  const lines = splitLines(text);
  switch (destination.type) {
    case 'contact':
      draft.contact[destination.field] = lines.join(' ');
      break;
    case 'link':
      draft.contact.links.push(...lines.map(url => ({ id: createId(), label: '', url })));
      break;
    case 'job':
      draft.experience
        .find(job => job.id === destination.jobId)
        ?.bullets.push(...lines.map(line => ({ id: createId(), text: line })));
      break;
    case 'section':
      appendToSection(draft, destination.kind, text, createId);
  }
}
