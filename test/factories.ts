import type { Estimate, Profile } from '../src/api/generated';

export { buildFixtureDataset } from './fixtureDataset';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    title: 'Registered Nurse',
    occupationCode: '29-1141',
    level: 'mid',
    cityId: 'usa-il-chicago',
    currency: 'USD',
    currentBase: '93600',
    skills: [],
    timeZone: 'America/Chicago',
    ...overrides,
  };
}

export function buildEstimate(overrides: Partial<Estimate> = {}): Estimate {
  return {
    title: 'Registered Nurse',
    occupationCode: '29-1141',
    occupationTitle: 'Registered Nurses',
    level: 'mid',
    cityId: 'usa-il-chicago',
    cityName: 'Chicago',
    skills: [],
    appliedPremiumPercent: 0,
    currency: 'USD',
    medianBeforeSkills: '100000',
    p25: '80000',
    p50: '100000',
    p75: '120000',
    p90: '150000',
    currentBase: '110000',
    convertedFrom: null,
    score: 62,
    band: 'fair',
    isApproximate: false,
    areaName: 'Chicago area',
    sourceName: 'Fixture statistics',
    vintage: '2025-05',
    agedTo: '2026-11',
    createdAt: '2027-01-05T12:00:00.000Z',
    ...overrides,
  };
}
