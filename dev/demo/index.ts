import type { SeedRecord } from '../devServerClient';
import { buildFreeEstimateRecords, buildProEstimateRecords } from './estimates';
import { buildNegotiationRecords } from './negotiation';
import { buildFreeOfferRecords, buildProOfferRecords } from './offers';
import { buildFreeResumeRecords, buildProResumeRecords } from './resumes';

export function buildFreeDemoRecords(): SeedRecord[] {
  const records = [
    ...buildFreeEstimateRecords(),
    ...buildFreeOfferRecords(),
    ...buildFreeResumeRecords(),
  ];
  return [...records, ...buildNegotiationRecords(records)];
}

export function buildProDemoRecords(): SeedRecord[] {
  const records = [
    ...buildProEstimateRecords(),
    ...buildProOfferRecords(),
    ...buildProResumeRecords(),
  ];
  return [...records, ...buildNegotiationRecords(records)];
}
