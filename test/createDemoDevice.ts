import { buildProDemoRecords } from '../dev/demo';
import { createSignedInDevice } from './createTestDevice';
import { buildPage } from './httpStub';

export const DEMO_RECORDS = buildProDemoRecords();

/** A signed-in Pro device that has pulled `records`. */
export async function createDemoDevice(records = DEMO_RECORDS) {
  const device = await createSignedInDevice({
    DocumentView: () => null,
    pdfExporter: { createPdf: async () => ({ base64: '', pageCount: 1 }) },
  });
  const now = device.clock.now.toISOString();
  const pulledRecords = records.map((record, index) => ({
    ...record,
    updatedAt: now,
    revision: index + 1,
  }));
  device.handlers['GET /sync'] = () => buildPage(pulledRecords, pulledRecords.length);
  device.handlers['GET /entitlement'] = () => ({
    data: {
      tier: 'pro',
      plan: 'annual',
      expiresAt: '2028-01-10T12:00:00.000Z',
      lastVerifiedAt: now,
    },
  });
  await device.sync.syncNow();
  await device.flushStorage();
  return device;
}
