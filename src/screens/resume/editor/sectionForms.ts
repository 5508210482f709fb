import type { ResumeSectionKind } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import type { ItemSectionKind, ItemTextField } from '../../../domain/resume/sections';
import type { en } from '../../../i18n/locales/en';

export type FieldLabel = keyof typeof en.resume.fields;

interface SectionForm {
  /** In display order. A `dateRange` is a start and an end; a `date` is stored as the end. */
  fields: [
    field: ItemTextField | 'dateRange' | 'date' | 'keywords' | 'bullets',
    label: FieldLabel,
  ][];
  /** True when the items are short enough to edit in the section's list. */
  isInline?: boolean;
}

export const SECTION_ICONS: Record<ResumeSectionKind, IconName> = {
  summary: 'text-account',
  experience: 'briefcase-outline',
  education: 'school-outline',
  skills: 'lightbulb-outline',
  certifications: 'certificate-outline',
  projects: 'rocket-launch-outline',
  languages: 'translate',
  volunteering: 'hand-heart-outline',
  awards: 'trophy-outline',
  publications: 'book-open-outline',
};

export const SECTION_FORMS: Record<ItemSectionKind, SectionForm> = {
  experience: {
    fields: [
      ['title', 'jobTitle'],
      ['organization', 'employer'],
      ['dateRange', 'dates'],
      ['location', 'location'],
      ['bullets', 'highlights'],
      ['description', 'description'],
      ['url', 'url'],
    ],
  },
  education: {
    fields: [
      ['organization', 'school'],
      ['title', 'degree'],
      ['fieldOfStudy', 'fieldOfStudy'],
      ['dateRange', 'dates'],
      ['location', 'location'],
      ['grade', 'grade'],
      ['bullets', 'highlights'],
      ['description', 'description'],
      ['url', 'url'],
    ],
  },
  skills: {
    fields: [
      ['keywords', 'skills'],
      ['title', 'skillGroup'],
      ['description', 'level'],
    ],
    isInline: true,
  },
  certifications: {
    fields: [
      ['title', 'certification'],
      ['organization', 'issuer'],
      ['date', 'date'],
      ['url', 'url'],
    ],
  },
  projects: {
    fields: [
      ['title', 'project'],
      ['organization', 'organization'],
      ['dateRange', 'dates'],
      ['description', 'description'],
      ['bullets', 'highlights'],
      ['keywords', 'tools'],
      ['url', 'url'],
    ],
  },
  languages: {
    fields: [
      ['title', 'language'],
      ['description', 'level'],
    ],
    isInline: true,
  },
  volunteering: {
    fields: [
      ['title', 'role'],
      ['organization', 'organization'],
      ['dateRange', 'dates'],
      ['bullets', 'highlights'],
      ['description', 'description'],
      ['url', 'url'],
    ],
  },
  awards: {
    fields: [
      ['title', 'award'],
      ['organization', 'issuer'],
      ['date', 'date'],
      ['description', 'description'],
    ],
  },
  publications: {
    fields: [
      ['title', 'publication'],
      ['organization', 'publisher'],
      ['date', 'date'],
      ['description', 'description'],
      ['url', 'url'],
    ],
  },
};
