import { randomUUID } from 'node:crypto';
import { getDefaultBehavior } from '../dev/behaviors';
import { addStorageFaults } from '../dev/standIns/addStorageFaults';
import { createStandIns } from '../dev/standIns/createStandIns';
import { signIn } from '../src/redux/account';
import { createRuntime } from '../src/redux/createRuntime';
import { bundledDataset } from '../src/services/bundledDataset';
import { createHttpStub } from './httpStub';
import { MemoryStorage } from './MemoryStorage';

/** In-memory services. `behaviors` and `clock` can be changed while a test runs. */
export function createTestDevice(overrides = {}) {
  const { httpClient, handlers, requests } = createHttpStub();
  const memory = new MemoryStorage();
  const behaviors = {};
  const clock = { now: new Date('2027-01-10T12:00:00.000Z') };
  const getBehavior = name => behaviors[name] ?? getDefaultBehavior(name);
  let tokens = null;
  const services = {
    httpClient,
    storage: addStorageFaults(memory, getBehavior),
    tokenStore: {
      loadTokens: async () => tokens,
      saveTokens: async newTokens => void (tokens = newTokens),
      clearTokens: async () => void (tokens = null),
    },
    network: {
      isOnline: () => getBehavior('network') === 'online',
      subscribe: () => () => undefined,
    },
    bundledDataset,
    locale: {
      getNumberSeparators: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
      getTimeZone: () => 'America/Chicago',
    },
    createId: randomUUID,
    getCurrentTime: () => clock.now,
    eraseTemporaryFiles: async () => undefined,
    requestTrackingPermission: async () => getBehavior('tracking') === 'allow',
    setNativeColorScheme: () => undefined,
    ...createStandIns(getBehavior),
    ...overrides,
  };
  return { services, memory, behaviors, clock, handlers, requests };
}

/** A device with the app's real store and sync, signed in and synced once. */
export async function createSignedInDevice(overrides = {}) {
  const device = createTestDevice(overrides);
  const runtime = await createRuntime(device.services);
  await runtime.store.dispatch(signIn('a@example.com', '123456'));
  await runtime.sync.syncNow();
  await runtime.flushStorage();
  device.requests.length = 0;
  return { ...device, ...runtime };
}

/** A promise that the test resolves, to hold a response back. */
export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
