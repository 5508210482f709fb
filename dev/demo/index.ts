import type { SeedRecord } from '../devServerClient';
import { buildFreeEstimateRecords, buildProEstimateRecords } from './estimates';

export function buildFreeDemoRecords(): SeedRecord[] {
  return [...buildFreeEstimateRecords()];
}

export function buildProDemoRecords(): SeedRecord[] {
  return [...buildProEstimateRecords()];
}
