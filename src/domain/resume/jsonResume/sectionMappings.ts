import type { ItemSectionKind, ItemTextField } from '../sections';

export interface SectionMapping {
  /** The section's key in a JSON Resume. */
  key: string;
  /** The reader joins the values of all keys of a field; the writer uses the first. */
  textKeys: Partial<Record<ItemTextField, [string, ...string[]]>>;
  startKey?: string;
  endKey?: string;
  bulletsKey?: string;
  keywordsKey?: string;
}

const dateRangeKeys = { startKey: 'startDate', endKey: 'endDate' };

/** Follows version 1.0.0 of the JSON Resume schema, which allows additional properties. */
export const SECTION_MAPPINGS: Record<ItemSectionKind, SectionMapping> = {
  experience: {
    key: 'work',
    textKeys: {
      title: ['position'],
      organization: ['name', 'company'],
      location: ['location'],
      url: ['url', 'website'],
      description: ['summary', 'description'],
    },
    ...dateRangeKeys,
    bulletsKey: 'highlights',
  },
  education: {
    key: 'education',
    textKeys: {
      title: ['studyType'],
      fieldOfStudy: ['area'],
      organization: ['institution'],
      location: ['location'],
      grade: ['score', 'gpa'],
      url: ['url'],
      description: ['summary'],
    },
    ...dateRangeKeys,
    bulletsKey: 'courses',
  },
  skills: {
    key: 'skills',
    textKeys: { title: ['name'], description: ['level'] },
    keywordsKey: 'keywords',
  },
  certifications: {
    key: 'certificates',
    textKeys: { title: ['name'], organization: ['issuer'], url: ['url'] },
    endKey: 'date',
  },
  projects: {
    key: 'projects',
    textKeys: {
      title: ['name'],
      organization: ['entity'],
      url: ['url'],
      description: ['description', 'summary', 'roles'],
    },
    ...dateRangeKeys,
    bulletsKey: 'highlights',
    keywordsKey: 'keywords',
  },
  languages: { key: 'languages', textKeys: { title: ['language'], description: ['fluency'] } },
  volunteering: {
    key: 'volunteer',
    textKeys: {
      title: ['position'],
      organization: ['organization'],
      url: ['url', 'website'],
      description: ['summary'],
    },
    ...dateRangeKeys,
    bulletsKey: 'highlights',
  },
  awards: {
    key: 'awards',
    textKeys: { title: ['title'], organization: ['awarder'], description: ['summary'] },
    endKey: 'date',
  },
  publications: {
    key: 'publications',
    textKeys: {
      title: ['name'],
      organization: ['publisher'],
      url: ['url', 'website'],
      description: ['summary'],
    },
    endKey: 'releaseDate',
  },
};

export function listTextKeys(mapping: SectionMapping): [ItemTextField, [string, ...string[]]][] {
  return Object.entries(mapping.textKeys) as [ItemTextField, [string, ...string[]]][];
}
