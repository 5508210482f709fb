import type { SeedRecord } from '../devServerClient';

export function buildFreeOfferRecords(): SeedRecord[] {
  return [];
}

export function buildProOfferRecords(): SeedRecord[] {
  return [];
}
