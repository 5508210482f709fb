import axios from 'axios';
import type { SyncRecord } from '../../src/api/generated';
import { releaseBilling } from '../../src/services/billing';
import { bundledDataset } from '../../src/services/bundledDataset';
import type { CoreServices } from '../../src/services/types';
import { MemoryStorage } from '../../test/MemoryStorage';
import { createSampleId } from './sampleAccount';

/** The server's page size. */
const PAGE_RECORD_COUNT = 200;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

/** JSON bodies by URL with its query, serialized in advance so that only the app's work is timed. */
export function serializeResponses(records: SyncRecord[]): Map<string, string> {
  const serverTime = new Date().toISOString();
  const user = { id: createSampleId(0), email: 'user@example.com' };
  const bodies: [string, object][] = [
    ['/auth/verify', { user, tokens: TOKENS, serverTime }],
    [
      '/entitlement',
      {
        tier: 'pro',
        plan: 'annual',
        expiresAt: '2100-01-01T00:00:00.000Z',
        lastVerifiedAt: serverTime,
      },
    ],
  ];
  for (let since = 0; since < records.length; since += PAGE_RECORD_COUNT) {
    const page = records.slice(since, since + PAGE_RECORD_COUNT);
    const cursor = since + page.length;
    const hasMore = cursor < records.length;
    bodies.push([`/sync?since=${since}`, { records: page, cursor, hasMore, serverTime }]);
  }
  return new Map(bodies.map(([url, body]) => [url, JSON.stringify(body)]));
}

/** An empty device whose services need neither Node nor React Native, so they run on the Hermes VM. */
export function createServices(
  responses: Map<string, string>,
): CoreServices & { storage: MemoryStorage } {
  return {
    httpClient: axios.create({
      adapter: config => {
        const data = responses.get(axios.getUri(config));
        return Promise.resolve({ status: 200, statusText: 'OK', headers: {}, config, data });
      },
    }),
    storage: new MemoryStorage(),
    tokenStore: {
      loadTokens: () => Promise.resolve(TOKENS),
      saveTokens: () => Promise.resolve(),
      clearTokens: () => Promise.resolve(),
    },
    network: { isOnline: () => true, subscribe: () => () => undefined },
    billing: releaseBilling,
    bundledDataset,
    locale: {
      getNumberSeparators: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
      getTimeZone: () => 'America/Chicago',
    },
    createId: () => createSampleId(Math.random() * 2 ** 32),
    getCurrentTime: () => new Date(),
    eraseTemporaryFiles: () => Promise.resolve(),
  };
}
