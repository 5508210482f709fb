import getPort from 'get-port';
import { signInOverHttp } from '../../dev/devServerClient';
import { startApiServer } from '../../dev/startApiServer.mts';
import { selectUnsyncedCount } from '../../src/redux/records/selectors';
import { saveRecord } from '../../src/redux/records/writeRecords';
import { buildEstimate } from '../../test/factories';
import { createEmail, expect, test } from '../support/app';
import { SimulatedDevice } from './SimulatedDevice';
import { startDatabaseProxy } from './tcpProxy';

const RECORD_COUNT = 60;
const RECOVERY_TIMEOUT_MS = 90_000;

/** Queues the records, runs `causeOutage` in the middle of their push, and lets the app recover alone. */
async function writeThroughOutage(apiUrl: string, causeOutage: () => Promise<void>) {
  const email = createEmail();
  const device = new SimulatedDevice(apiUrl, email, Date.now);
  await device.restart();
  await device.signIn();
  const { store, sync } = device.runtime;
  for (let index = 0; index < RECORD_COUNT; index += 1)
    store.dispatch(saveRecord('estimate', String(index), buildEstimate()));

  let outage: Promise<void> | undefined;
  let hasFailed = false;
  store.subscribe(() => {
    hasFailed ||= store.getState().status.syncErrorCode !== null;
    if (selectUnsyncedCount(store.getState()) === RECORD_COUNT / 2) outage ??= causeOutage();
  });
  const stopSync = sync.start();
  await expect
    .poll(() => selectUnsyncedCount(store.getState()), { timeout: RECOVERY_TIMEOUT_MS })
    .toBe(0);
  stopSync();
  await outage;

  const { data: page } = await (await signInOverHttp(apiUrl, email)).get('/sync');
  return { hasFailed, storedCount: page.records.length };
}

test('no write is lost when the server is killed', async () => {
  const port = await getPort();
  const environment = { DATABASE_URL: process.env.E2E_DATABASE_URL, LOG_LEVEL: 'silent' };
  let server = await startApiServer(port, environment);
  try {
    const result = await writeThroughOutage(server.url, async () => {
      await server.stop('SIGKILL');
      server = await startApiServer(port, environment);
    });
    expect(result).toEqual({ hasFailed: true, storedCount: RECORD_COUNT });
  } finally {
    await server.stop();
  }
});

test('no write is lost when the database connections are cut', async () => {
  const proxy = await startDatabaseProxy(process.env.E2E_DATABASE_URL);
  const server = await startApiServer(await getPort(), {
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'silent',
  });
  try {
    const result = await writeThroughOutage(server.url, async () => {
      proxy.cut();
      await new Promise(resolve => setTimeout(resolve, 1000));
      proxy.restore();
    });
    expect(result).toEqual({ hasFailed: true, storedCount: RECORD_COUNT });
  } finally {
    await server.stop();
    proxy.stop();
  }
});
