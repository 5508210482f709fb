import * as v from 'valibot';
import { RecordId } from '../../http/schemas.ts';

// The editor saves each keystroke, so these are storage bounds: empty and half-filled values are
// valid. The app enforces the limit of 200 characters a bullet when it exports a PDF.
const ResumeName = v.pipe(v.string(), v.minLength(1), v.maxLength(80));
const ResumeLine = v.pipe(v.string(), v.maxLength(500));
const ResumeText = v.pipe(v.string(), v.maxLength(10_000));

/** `YYYY-MM`, or `YYYY` when the month is unknown. */
const ResumeDate = v.pipe(v.string(), v.regex(/^(19|20)\d{2}(-(0[1-9]|1[0-2]))?$/));

const ResumeTemplateId = v.picklist([
  'classic',
  'clean',
  'compact',
  'modern',
  'executive',
  'editorial',
  'technical',
  'bold',
  'academic',
]);

const ResumeBullet = v.object({ id: RecordId, text: ResumeText });
const ResumeLink = v.object({ id: RecordId, label: ResumeLine, url: ResumeLine });

const ResumeContact = v.object({
  fullName: ResumeLine,
  headline: ResumeLine,
  email: ResumeLine,
  phone: ResumeLine,
  location: ResumeLine,
  links: v.pipe(v.array(ResumeLink), v.maxLength(20)),
});

/** One job, degree, skill group or other entry. A section leaves the fields it does not use empty. */
const ResumeItem = v.object({
  id: RecordId,
  title: ResumeLine,
  fieldOfStudy: ResumeLine,
  organization: ResumeLine,
  location: ResumeLine,
  grade: ResumeLine,
  url: ResumeLine,
  start: v.nullable(ResumeDate),
  end: v.nullable(ResumeDate),
  isCurrent: v.boolean(),
  description: ResumeText,
  bullets: v.pipe(v.array(ResumeBullet), v.maxLength(50)),
  keywords: v.pipe(v.array(ResumeLine), v.maxLength(200)),
});

const ResumeItems = v.pipe(v.array(ResumeItem), v.maxLength(50));

const ResumeSectionKind = v.picklist([
  'summary',
  'experience',
  'education',
  'skills',
  'certifications',
  'projects',
  'languages',
  'volunteering',
  'awards',
  'publications',
]);

export const Resume = v.object({
  name: ResumeName,
  templateId: ResumeTemplateId,
  paperSize: v.picklist(['a4', 'letter']),
  contact: ResumeContact,
  /** The sections that the resume has, in print order. */
  sections: v.pipe(
    v.array(v.object({ kind: ResumeSectionKind, heading: ResumeLine })),
    v.maxLength(ResumeSectionKind.options.length),
  ),
  summary: ResumeText,
  experience: v.pipe(v.array(ResumeItem), v.maxLength(15)),
  education: ResumeItems,
  skills: ResumeItems,
  certifications: ResumeItems,
  projects: ResumeItems,
  languages: ResumeItems,
  volunteering: ResumeItems,
  awards: ResumeItems,
  publications: ResumeItems,
  /** The job posting that the resume is matched against. It is never printed. */
  jobPosting: v.nullable(v.pipe(v.string(), v.maxLength(20_000))),
});

export const namedResumeSchemas = {
  Resume,
  ResumeName,
  ResumeLine,
  ResumeText,
  ResumeDate,
  ResumeTemplateId,
  ResumeBullet,
  ResumeLink,
  ResumeContact,
  ResumeItem,
  ResumeItems,
  ResumeSectionKind,
};
