import type { SeedRecord } from '../devServerClient';
import { buildFreeEstimateRecords, buildProEstimateRecords } from './estimates';
import { buildFreeOfferRecords, buildProOfferRecords } from './offers';
import { buildFreeResumeRecords, buildProResumeRecords } from './resumes';

export function buildFreeDemoRecords(): SeedRecord[] {
  return [...buildFreeEstimateRecords(), ...buildFreeOfferRecords(), ...buildFreeResumeRecords()];
}

export function buildProDemoRecords(): SeedRecord[] {
  return [...buildProEstimateRecords(), ...buildProOfferRecords(), ...buildProResumeRecords()];
}
