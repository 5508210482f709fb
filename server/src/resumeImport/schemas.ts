import * as v from 'valibot';
import { Resume } from '../sync/records/resume.ts';

const text = v.optional(v.string());
const texts = v.optional(v.array(v.string()));
/** `YYYY-MM`, or `YYYY` when the month is unknown. */
const date = v.optional(v.pipe(v.string(), v.regex(/^\d{4}(-\d{2})?$/)));
/** A start without an end means "Present", unless `isCurrent` is false. */
const dateRange = { startDate: date, endDate: date, isCurrent: v.optional(v.boolean()) };

const createList = <TEntries extends v.ObjectEntries>(entries: TEntries) =>
  v.optional(v.array(v.object(entries)));

/** The keys of JSON Resume 1.0.0 that the app stores. No text or list is cut to the app's limits. */
export const JsonResume = v.object({
  basics: v.optional(
    v.object({
      name: text,
      label: text,
      email: text,
      phone: text,
      url: text,
      summary: text,
      location: v.optional(
        v.object({ address: text, city: text, region: text, postalCode: text, countryCode: text }),
      ),
      profiles: createList({ network: text, username: text, url: text }),
    }),
  ),
  work: createList({
    name: text,
    position: text,
    location: text,
    url: text,
    ...dateRange,
    summary: text,
    description: text,
    highlights: texts,
  }),
  education: createList({
    institution: text,
    studyType: text,
    area: text,
    location: text,
    score: text,
    url: text,
    ...dateRange,
    summary: text,
    courses: texts,
  }),
  skills: createList({ name: text, level: text, keywords: texts }),
  certificates: createList({ name: text, issuer: text, url: text, date }),
  projects: createList({
    name: text,
    entity: text,
    url: text,
    ...dateRange,
    description: text,
    roles: texts,
    highlights: texts,
    keywords: texts,
  }),
  languages: createList({ language: text, fluency: text }),
  volunteer: createList({
    organization: text,
    position: text,
    url: text,
    ...dateRange,
    summary: text,
    highlights: texts,
  }),
  awards: createList({ title: text, awarder: text, date, summary: text }),
  publications: createList({
    name: text,
    publisher: text,
    url: text,
    releaseDate: date,
    summary: text,
  }),
  /** Only in the app's own export. */
  meta: v.optional(
    v.object({
      worthdial: v.pick(Resume, ['name', 'templateId', 'paperSize', 'sections', 'jobPosting']),
    }),
  ),
});
export type JsonResume = v.InferOutput<typeof JsonResume>;

export const UnplacedText = v.object({
  /** The section heading above the text as the file spells it, or empty above the first heading. */
  heading: v.string(),
  text: v.string(),
});
export type UnplacedText = v.InferOutput<typeof UnplacedText>;

export const ResumeImportRequest = v.object({
  /** `base64` for a file, `text` for pasted text. */
  encoding: v.picklist(['base64', 'text']),
  content: v.string(),
});
export type ResumeImportRequest = v.InferOutput<typeof ResumeImportRequest>;

export const ResumeImportResult = v.object({
  format: v.picklist(['pdf', 'docx', 'json', 'text']),
  resume: JsonResume,
  unplacedTexts: v.array(UnplacedText),
});
export type ResumeImportResult = v.InferOutput<typeof ResumeImportResult>;
export type ParsedResume = Omit<ResumeImportResult, 'format'>;
