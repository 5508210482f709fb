import type { Resume } from '../../src/api/generated';
import { readJsonResume } from '../../src/domain/resume/jsonResume/readJsonResume';
import type { SeedRecord } from '../devServerClient';

const contact = { phone: '(312) 555-0100', location: { city: 'Chicago', region: 'IL' } };

const nurse = {
  basics: {
    ...contact,
    name: 'Sample Nurse',
    label: 'Registered Nurse',
    email: 'nurse@example.com',
    summary:
      'Registered nurse with 7 years in intensive and emergency care, and a preceptor for new graduates.',
  },
  work: [
    {
      position: 'Charge Nurse, ICU',
      name: 'Example Medical Center',
      location: 'Chicago, IL',
      startDate: '2022-03',
      highlights: ['Introduced a sepsis checklist that cut time to antibiotics by 40%', 'Led team'],
    },
    {
      position: 'Staff Nurse, Emergency',
      name: 'Example Community Hospital',
      location: 'Evanston, IL',
      startDate: '2019-08',
      endDate: '2022-02',
      highlights: [
        'Triaged up to 45 patients a shift in a Level II trauma center',
        'Trained 18 colleagues on a new electronic health record',
      ],
    },
  ],
  education: [
    {
      studyType: 'BSN',
      area: 'Nursing',
      institution: 'Example State University',
      endDate: '2019-05',
    },
  ],
  skills: [{ keywords: ['Critical care', 'Triage', 'Ventilator management', 'Patient education'] }],
  certificates: [{ name: 'Critical Care Registered Nurse', issuer: 'AACN', date: '2023-04' }],
};

const engineer = {
  basics: {
    ...contact,
    name: 'Sample Engineer',
    label: 'Senior Software Engineer',
    email: 'engineer@example.com',
    url: 'example.com/portfolio',
    summary:
      'Software engineer with 9 years in payments and logistics, from first design to on-call. Builds services that stay fast as they grow.',
  },
  work: [
    {
      position: 'Senior Software Engineer',
      name: 'Example Payments',
      location: 'Chicago, IL',
      startDate: '2021-06',
      highlights: [
        'Redesigned the settlement pipeline, cutting a nightly run from 6 hours to 40 minutes',
        'Led 5 engineers through a move to PostgreSQL with no downtime',
        'Reduced cloud costs by 28% by consolidating 14 services',
      ],
    },
    {
      position: 'Software Engineer',
      name: 'Example Freight',
      location: 'Remote',
      startDate: '2017-09',
      endDate: '2021-05',
      highlights: [
        'Built a tracking API that serves 12 million requests a day',
        'Mentored 3 interns, who all joined full time',
      ],
    },
  ],
  education: [
    {
      studyType: 'BS',
      area: 'Computer Science',
      institution: 'Example Institute of Technology',
      startDate: '2013',
      endDate: '2017',
    },
  ],
  skills: [
    { name: 'Languages', keywords: ['TypeScript', 'Go', 'SQL'] },
    { name: 'Platforms', keywords: ['PostgreSQL', 'Kafka', 'Kubernetes'] },
  ],
  languages: [{ language: 'Spanish', fluency: 'Fluent' }],
};

function buildRecord(
  id: string,
  source: object,
  settings: Pick<Resume, 'name' | 'templateId'>,
): SeedRecord {
  let idCount = 0;
  const { resume } = readJsonResume(source, () => `${id}-${(idCount += 1)}`);
  return { type: 'resume', id, data: { ...resume, ...settings } };
}

export function buildFreeResumeRecords(): SeedRecord[] {
  return [buildRecord('demo-nurse', nurse, { name: 'ICU nurse resume', templateId: 'classic' })];
}

export function buildProResumeRecords(): SeedRecord[] {
  return [
    buildRecord('demo-general', engineer, { name: 'General resume', templateId: 'clean' }),
    buildRecord('demo-platform', engineer, { name: 'Platform roles', templateId: 'modern' }),
  ];
}
