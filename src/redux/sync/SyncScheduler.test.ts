import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildProfile } from '../../../test/factories';
import { buildErrorResponse, buildPage } from '../../../test/httpStub';
import { saveProfile } from '../profile';

let stopSync;

async function startSyncedDevice() {
  const device = await createSignedInDevice();
  jest.useFakeTimers();
  stopSync = device.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  device.requests.length = 0;
  return device;
}

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

it('sends nothing while idle', async () => {
  const { requests } = await startSyncedDevice();
  await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);
  expect(requests).toEqual([]);
});

it('sends one request every 2 s during typing', async () => {
  const { store, requests } = await startSyncedDevice();
  for (let index = 0; index < 100; index += 1) {
    store.dispatch(saveProfile(buildProfile({ title: `Title ${index}` })));
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(requests).toHaveLength(5);
});

it('retries a failed push with growing delays', async () => {
  const { store, handlers } = await startSyncedDevice();
  const requestTimes = [];
  handlers['PUT /sync'] = () => {
    requestTimes.push(Date.now());
    return buildErrorResponse(503, 'database_unavailable');
  };
  store.dispatch(saveProfile(buildProfile()));
  await jest.advanceTimersByTimeAsync(50_000);

  const [first, second, third] = requestTimes
    .slice(1)
    .map((time, index) => time - requestTimes[index]);
  expect(second).toBeGreaterThan(first);
  expect(third).toBeGreaterThan(second);
});

it('retries a failed pull', async () => {
  const { store, sync, handlers } = await startSyncedDevice();
  handlers['GET /sync'] = () => buildErrorResponse(503, 'database_unavailable');
  await sync.syncNow();
  handlers['GET /sync'] = () => buildPage([], 7);
  await jest.advanceTimersByTimeAsync(3000);
  expect(store.getState().account.cursor).toBe(7);
});
