import { buildProDemoRecords } from '../../dev/demo';
import type { SyncRecord } from '../../src/api/generated';

/** Each type has a tenth of its count in the smaller account. */
const RECORD_COUNT_BY_TYPE = {
  estimate: 2000,
  resume: 100,
  offer: 300,
  script: 100,
  guidance: 100,
};
const START_TIME = Date.parse('2025-01-01T00:00:00.000Z');
const HOUR_MS = 60 * 60 * 1000;

/** Has a UUID's length and, like a UUID, no relation to the order of creation. */
export function createSampleId(index: number): string {
  const prefix = (Math.imul(index + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  return `${prefix}-0000-4000-8000-000000000000`;
}

/** The server's records in revision order: the Pro demo account's profile, and copies of its other records. */
export function buildSampleAccount(sizeDivisor: number): SyncRecord[] {
  const demoRecords = buildProDemoRecords();
  const copies = Object.entries(RECORD_COUNT_BY_TYPE).flatMap(([type, count]) => {
    const templates = demoRecords.filter(record => record.type === type);
    return Array.from({ length: count / sizeDivisor }, (_, index) => ({
      type,
      id: createSampleId(index),
      data: { ...templates[index % templates.length]?.data },
    }));
  });
  const profiles = demoRecords.filter(record => record.type === 'profile');
  return [...profiles, ...copies].map(({ type, id, data }, index) => {
    const updatedAt = new Date(START_TIME + index * HOUR_MS).toISOString();
    const datedData = 'createdAt' in data ? { ...data, createdAt: updatedAt } : data;
    return { type, id, data: datedData, updatedAt, revision: index + 1 };
  });
}
