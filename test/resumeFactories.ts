import type { Resume, ResumeItem } from '../src/api/generated';
import { createBlankResume } from '../src/domain/resume/createResume';
import { createItem, createSection, SECTION_KINDS } from '../src/domain/resume/sections';

type ItemOverrides = Partial<Omit<ResumeItem, 'bullets'>> & { bullets?: string[] };

export function buildItem(
  id: string,
  { bullets = [], ...overrides }: ItemOverrides = {},
): ResumeItem {
  return {
    ...createItem(id),
    bullets: bullets.map((text, index) => ({ id: `${id}-${index}`, text })),
    ...overrides,
  };
}

export function buildJob(overrides: ItemOverrides = {}): ResumeItem {
  return buildItem(overrides.id ?? 'job', {
    title: 'Charge Nurse',
    organization: 'Example Hospital',
    start: '2021-03',
    isCurrent: true,
    bullets: ['Cut wait times by 20%'],
    ...overrides,
  });
}

export function buildContact(overrides: Partial<Resume['contact']> = {}): Resume['contact'] {
  return {
    fullName: 'Sample Nurse',
    headline: 'Registered Nurse',
    email: 'nurse@example.com',
    phone: '(312) 555-0100',
    location: 'Chicago, IL',
    links: [],
    ...overrides,
  };
}

/** Passes the ATS check. */
export function buildResume(overrides: Partial<Resume> = {}): Resume {
  return {
    ...createBlankResume(),
    name: 'Nurse resume',
    contact: buildContact(),
    summary: 'Nurse with 7 years in intensive care.',
    experience: [buildJob()],
    education: [buildItem('degree', { title: 'BSN', organization: 'Example University' })],
    skills: [buildItem('skills', { keywords: ['Triage', 'Wound care'] })],
    ...overrides,
  };
}

/** Jobs are newest first, and each bullet's text is unique. */
export function buildLongResume(jobCount: number, bulletCount: number): Resume {
  const experience = Array.from({ length: jobCount }, (_, jobIndex) =>
    buildJob({
      id: `job-${jobIndex}`,
      organization: `Employer ${jobIndex}`,
      start: `${2025 - jobIndex}-01`,
      end: `${2025 - jobIndex}-12`,
      isCurrent: false,
      bullets: Array.from(
        { length: bulletCount },
        (_, bulletIndex) =>
          `Delivered result ${jobIndex}.${bulletIndex} for a team of 12, which shortened the time from admission to treatment on every ward and kept the improvement in place through two audits`,
      ),
    }),
  );
  return buildResume({ experience });
}

/** Has every section, and a value in every field that the section uses. */
export function buildCompleteResume(): Resume {
  const dates = { start: '2018-02', end: '2019' };
  return buildResume({
    sections: SECTION_KINDS.map(createSection),
    contact: buildContact({
      links: [
        { id: 'site', label: '', url: 'example.com/portfolio' },
        { id: 'profile', label: 'Registry', url: 'https://example.org/nurse' },
      ],
    }),
    experience: [
      buildJob({
        location: 'Evanston, IL',
        description: 'A unit of 20 beds.',
        url: 'example.com/hospital',
        bullets: ['Cut wait times by 20%', 'Trained 8 graduates'],
      }),
      buildJob({
        id: 'earlier',
        title: 'Staff Nurse',
        organization: 'Example Clinic',
        ...dates,
        isCurrent: false,
        bullets: ['Triaged 45 patients a shift', 'Ran 3 audits'],
      }),
    ],
    education: [
      buildItem('degree', {
        title: 'BSN',
        fieldOfStudy: 'Nursing',
        organization: 'Example University',
        location: 'Urbana, IL',
        ...dates,
        grade: '3.8',
        description: 'Honors program.',
        bullets: ['Pharmacology'],
        url: 'example.edu',
      }),
    ],
    skills: [
      buildItem('skills', {
        title: 'Clinical',
        description: 'Expert',
        keywords: ['Triage', 'Wound care'],
      }),
    ],
    certifications: [
      buildItem('license', {
        title: 'CCRN',
        organization: 'AACN',
        end: '2023-04',
        url: 'example.org/ccrn',
      }),
    ],
    projects: [
      buildItem('project', {
        title: 'Sepsis checklist',
        organization: 'Quality board',
        ...dates,
        description: 'A bedside tool.',
        keywords: ['Lean'],
        bullets: ['Adopted on 6 wards'],
        url: 'example.org/sepsis',
      }),
    ],
    languages: [buildItem('language', { title: 'Spanish', description: 'Fluent' })],
    volunteering: [
      buildItem('volunteer', {
        title: 'Medic',
        organization: 'Example Marathon',
        ...dates,
        description: 'Finish line tent.',
        bullets: ['Treated runners'],
        url: 'example.org/run',
      }),
    ],
    awards: [
      buildItem('award', {
        title: 'Care Award',
        organization: 'Nursing council',
        end: '2022',
        description: 'Chosen by patients.',
      }),
    ],
    publications: [
      buildItem('paper', {
        title: 'Faster screening',
        organization: 'Example Journal',
        end: '2024-09',
        description: 'A cohort study.',
        url: 'example.org/paper',
      }),
    ],
  });
}
