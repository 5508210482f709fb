import type { SeedRecord } from '../devServerClient';

export function buildFreeResumeRecords(): SeedRecord[] {
  return [];
}

export function buildProResumeRecords(): SeedRecord[] {
  return [];
}
