import type { Resume, ResumeItem, ResumeSectionKind } from '../../api/generated';
import { vResumeSectionKind } from '../../api/generated/valibot.gen';
import { joinTexts } from '../text/joinTexts';

export type ResumeSection = Resume['sections'][number];
export type ItemSectionKind = Exclude<ResumeSectionKind, 'summary'>;
export type ItemTextField = (typeof ITEM_TEXT_FIELDS)[number];

export const ITEM_TEXT_FIELDS = [
  'title',
  'fieldOfStudy',
  'organization',
  'location',
  'grade',
  'url',
  'description',
] as const;

export const SECTION_KINDS = vResumeSectionKind.options;
export const ITEM_SECTION_KINDS = SECTION_KINDS.filter(kind => kind !== 'summary');
export const REQUIRED_SECTION_KINDS: readonly ResumeSectionKind[] = [
  'summary',
  'experience',
  'education',
  'skills',
];

/** Printed text is English in every app language, because resume parsers look for these words. */
export const DEFAULT_HEADINGS: Record<ResumeSectionKind, string> = {
  summary: 'Summary',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  certifications: 'Certifications',
  projects: 'Projects',
  languages: 'Languages',
  volunteering: 'Volunteering',
  awards: 'Awards',
  publications: 'Publications',
};

export function createSection(kind: ResumeSectionKind): ResumeSection {
  return { kind, heading: DEFAULT_HEADINGS[kind] };
}

/** A blank heading prints as the default one. */
export function getHeading({ kind, heading }: ResumeSection): string {
  return heading.trim() || DEFAULT_HEADINGS[kind];
}

export function listItems(resume: Resume): ResumeItem[] {
  return ITEM_SECTION_KINDS.flatMap(kind => resume[kind]);
}

export function formatItemName({ title, organization }: ResumeItem): string {
  return joinTexts([title, organization], ', ');
}

export function createItem(id: string): ResumeItem {
  return {
    id,
    title: '',
    fieldOfStudy: '',
    organization: '',
    location: '',
    grade: '',
    url: '',
    start: null,
    end: null,
    isCurrent: false,
    description: '',
    bullets: [],
    keywords: [],
  };
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function isItemEmpty(item: ResumeItem): boolean {
  return (
    ITEM_TEXT_FIELDS.every(field => isBlank(item[field])) &&
    item.start === null &&
    item.end === null &&
    item.keywords.length === 0 &&
    item.bullets.every(bullet => isBlank(bullet.text))
  );
}
