import { randomUUID } from 'node:crypto';

export const buildSummaryFacts = (overrides = {}) => ({
  currentSummary: '',
  yearsOfExperience: 8,
  experience: [
    {
      role: 'Data Analyst',
      org: 'Northwind',
      bullets: ['Cut reporting time by 18%', 'Built dashboards for 40 stores'],
    },
  ],
  education: [{ degree: 'BSc Economics', org: 'Lakeside University' }],
  certifications: [],
  skills: ['SQL', 'Tableau'],
  ...overrides,
});

export const buildBulletFacts = (overrides = {}) => ({
  bullet: 'Led team',
  role: 'Store Manager',
  org: 'Northwind',
  suppliedNumber: null,
  ...overrides,
});

export const buildScriptFacts = (overrides = {}) => ({
  purpose: 'offer',
  title: 'Data Analyst',
  level: 'senior',
  city: 'Chicago',
  skills: ['SQL', 'Tableau'],
  achievements: ['Cut reporting time by 18%'],
  anchor: '$121,000',
  market: { p25: '$80,000', p50: '$100,000', p75: '$120,600', p90: '$150,000' },
  competingOffer: null,
  company: 'Contoso',
  offerBase: '$105,000',
  isOfferAtOrAboveP75: false,
  ...overrides,
});

export const buildGuidanceFacts = (overrides = {}) => ({
  title: 'Data Analyst',
  level: 'mid',
  city: 'Chicago',
  skills: ['SQL'],
  suggestedSkills: ['Python'],
  nextTitle: 'Senior Data Analyst',
  nextLevel: 'senior',
  targetPay: '$118,000',
  gap: '$24,400',
  ...overrides,
});

export const postBullet = (client, { requestId = randomUUID(), facts = buildBulletFacts() } = {}) =>
  client.post('/ai/bullet').send({ requestId, facts });
