import type { Level, Profile } from '../../src/api/generated';
import { getLocalMonth } from '../../src/domain/dates';
import { createEstimate } from '../../src/domain/estimate/createEstimate';
import { matchTitle } from '../../src/domain/title/matchTitle';
import { PROFILE_ID } from '../../src/redux/profile';
import { bundledDataset } from '../../src/services/bundledDataset';
import type { SeedRecord } from '../devServerClient';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildProfile(
  title: string,
  level: Level,
  cityId: string,
  currentBase: string,
  skills: string[],
): Profile {
  const occupationCode = matchTitle(bundledDataset, title).occupations[0]?.code ?? null;
  return {
    title,
    occupationCode,
    level,
    cityId,
    currency: 'USD',
    currentBase,
    skills,
    timeZone: 'America/Chicago',
  };
}

function buildEstimateRecord(id: string, input: Profile, ageInDays: number): SeedRecord {
  const { estimate, error } = createEstimate(
    bundledDataset,
    input,
    new Date(Date.now() - ageInDays * DAY_MS),
  );
  if (error) throw new Error(`Demo estimate ${id} failed: ${error}`);
  return { type: 'estimate', id, data: estimate };
}

export function buildFreeEstimateRecords(): SeedRecord[] {
  const profile = buildProfile('Registered Nurse', 'mid', 'usa-il-chicago', '93600', [
    'Epic Systems',
  ]);
  return [
    { type: 'profile', id: PROFILE_ID, data: profile },
    buildEstimateRecord('demo-estimate-1', profile, 0),
    { type: 'estimateUsage', id: 'demo-estimate-1', data: { month: getLocalMonth(new Date()) } },
  ];
}

export function buildProEstimateRecords(): SeedRecord[] {
  const profile = buildProfile('Software Engineer', 'senior', 'usa-il-chicago', '165000', [
    'TypeScript',
    'Go',
  ]);
  return [
    { type: 'profile', id: PROFILE_ID, data: profile },
    buildEstimateRecord('demo-estimate-1', profile, 1),
    buildEstimateRecord('demo-estimate-2', { ...profile, cityId: 'usa-ca-san-francisco' }, 9),
    buildEstimateRecord(
      'demo-estimate-3',
      { ...profile, level: 'lead', cityId: 'usa-tx-austin', currentBase: null },
      40,
    ),
  ];
}
