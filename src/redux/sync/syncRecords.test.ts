import { createDeferred, createSignedInDevice } from '../../../test/createTestDevice';
import { buildEstimate, buildProfile } from '../../../test/factories';
import { buildErrorResponse, buildPage } from '../../../test/httpStub';
import { signIn, signOut } from '../account';
import { saveProfile, selectProfile } from '../profile';
import { selectStoredRecord, selectUnsyncedCount } from '../records/selectors';
import { saveRecord } from '../records/writeRecords';

const buildRemoteProfile = (data, updatedAt = '2027-01-10T11:00:00.000Z') => ({
  type: 'profile',
  id: 'me',
  data,
  updatedAt,
  revision: 5,
});

async function createDeviceWithProfile(data = buildProfile(), updatedAt = undefined) {
  const device = await createSignedInDevice();
  device.handlers['GET /sync'] = () => buildPage([buildRemoteProfile(data, updatedAt)], 5);
  await device.sync.syncNow();
  return device;
}

function holdResponse(handlers, route, createResponse = handlers[route]) {
  const [received, released] = [createDeferred(), createDeferred()];
  const originalHandler = handlers[route];
  handlers[route] = async request => {
    handlers[route] = originalHandler;
    received.resolve();
    await released.promise;
    return createResponse(request);
  };
  return { received: received.promise, release: released.resolve };
}

it('queues nothing when saved data is unchanged', async () => {
  const { store } = await createDeviceWithProfile();
  store.dispatch(saveProfile(buildProfile()));
  expect(selectUnsyncedCount(store.getState())).toBe(0);
});

it('stamps an edit later than the version that it edits', async () => {
  const { store } = await createDeviceWithProfile(buildProfile(), '2027-01-10T12:00:30.000Z');
  store.dispatch(saveProfile(buildProfile({ title: 'Edited' })));
  expect(selectStoredRecord(store.getState(), 'profile', 'me').updatedAt).toBe(
    '2027-01-10T12:00:30.001Z',
  );
});

it('stamps an edit with server time when the device clock is days ahead', async () => {
  const { store, sync, clock } = await createSignedInDevice();
  clock.now = new Date('2027-01-15T12:00:00.000Z');
  await sync.syncNow();
  store.dispatch(saveProfile(buildProfile()));
  expect(selectStoredRecord(store.getState(), 'profile', 'me').updatedAt).toBe(
    '2027-01-10T12:00:00.000Z',
  );
});

it('keeps an edit that is made while its previous version is being pushed', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  const push = holdResponse(handlers, 'PUT /sync');
  store.dispatch(saveProfile(buildProfile({ title: 'First' })));
  const syncRun = sync.syncNow();
  await push.received;
  store.dispatch(saveProfile(buildProfile({ title: 'Second' })));
  push.release();
  await syncRun;
  expect(selectStoredRecord(store.getState(), 'profile', 'me')).toMatchObject({
    data: { title: 'Second' },
    syncStatus: 'pending',
  });
});

it('keeps a refused record and pushes the next one', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  handlers['PUT /sync/estimate/refused'] = () => buildErrorResponse(400, 'invalid_request');
  store.dispatch(saveRecord('estimate', 'refused', buildEstimate()));
  store.dispatch(saveRecord('estimate', 'accepted', buildEstimate()));
  await sync.syncNow();
  expect(store.getState().records.byType.estimate).toMatchObject({
    refused: { syncStatus: 'refused' },
    accepted: { syncStatus: 'synced' },
  });
});

it('gives a second account nothing from a delayed pull of the first', async () => {
  const { store, sync, handlers, requests, memory, flushStorage } = await createSignedInDevice();
  const pull = holdResponse(handlers, 'GET /sync', () =>
    buildPage([buildRemoteProfile(buildProfile())], 5),
  );
  const delayedSync = sync.syncNow();
  await pull.received;
  store.dispatch(saveRecord('estimate', 'unsynced', buildEstimate()));
  await store.dispatch(signOut());
  await store.dispatch(signIn('b@example.com', '123456'));
  pull.release();
  await Promise.all([delayedSync, sync.syncNow()]);
  await flushStorage();

  expect(selectProfile(store.getState())).toBeUndefined();
  expect([...memory.values.keys()].filter(key => key.startsWith('record:'))).toEqual([]);
  expect(requests.filter(request => request.route.startsWith('PUT'))).toEqual([]);
});

it('ignores the server time of a response that arrives an hour late', async () => {
  const { store, sync, handlers, clock } = await createSignedInDevice();
  handlers['GET /sync'] = () => {
    clock.now = new Date('2027-01-10T13:00:00.000Z');
    return buildPage();
  };
  await sync.syncNow();
  expect(store.getState().account.clockOffsetMs).toBe(0);
});

it('keeps a field from a newer app version when the record is edited', async () => {
  const { store } = await createDeviceWithProfile(buildProfile({ futureField: 1 }));
  store.dispatch(saveProfile(buildProfile({ title: 'Edited' })));
  expect(selectProfile(store.getState())).toMatchObject({ title: 'Edited', futureField: 1 });
});

it('stores a record type from a newer app version', async () => {
  const { sync, handlers, memory, flushStorage } = await createSignedInDevice();
  handlers['GET /sync'] = () =>
    buildPage([{ ...buildRemoteProfile({ text: 'Hello' }), type: 'coverLetter' }], 5);
  await sync.syncNow();
  await flushStorage();
  expect(JSON.parse(memory.values.get('record:coverLetter/me')).data).toEqual({ text: 'Hello' });
});

it('marks a record as refused when a proxy answers 413 without JSON', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  handlers['PUT /sync'] = () => ({ status: 413, data: '<h1>Request Entity Too Large</h1>' });
  store.dispatch(saveProfile(buildProfile()));
  await sync.syncNow();
  expect(selectStoredRecord(store.getState(), 'profile', 'me').syncStatus).toBe('refused');
});

it('keeps a record pending when a proxy answers 502 without JSON', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  handlers['PUT /sync'] = () => ({ status: 502, data: '<h1>Bad Gateway</h1>' });
  store.dispatch(saveProfile(buildProfile()));
  await sync.syncNow();
  expect(selectStoredRecord(store.getState(), 'profile', 'me').syncStatus).toBe('pending');
});

describe('a new sign-in after the database was restored from a backup', () => {
  it('pushes the synced records that the backup may lack', async () => {
    const { store, sync, requests } = await createDeviceWithProfile();
    await store.dispatch(signIn('a@example.com', '123456'));
    await sync.syncNow();
    expect(requests.find(request => request.route === 'PUT /sync/profile/me')?.body).toEqual({
      data: buildProfile(),
      updatedAt: '2027-01-10T11:00:00.000Z',
    });
  });

  it('rewinds the cursor, which may exceed the restored revisions', async () => {
    const { store } = await createDeviceWithProfile();
    await store.dispatch(signIn('a@example.com', '123456'));
    expect(store.getState().account.cursor).toBe(0);
  });
});

it('replaces a synced record with a later revision', async () => {
  const { store, sync, handlers } = await createDeviceWithProfile();
  handlers['GET /sync'] = () =>
    buildPage([{ ...buildRemoteProfile(buildProfile({ title: 'Remote' })), revision: 6 }], 6);
  await sync.syncNow();
  expect(selectProfile(store.getState()).title).toBe('Remote');
});

it('keeps a synced record when the pull returns an earlier revision', async () => {
  const { store, sync, handlers } = await createDeviceWithProfile();
  handlers['GET /sync'] = () =>
    buildPage([{ ...buildRemoteProfile(buildProfile({ title: 'Earlier' })), revision: 4 }], 5);
  await sync.syncNow();
  expect(selectProfile(store.getState())).toEqual(buildProfile());
});

it('replaces a refused edit with a later edit from another device', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  handlers['PUT /sync'] = () => buildErrorResponse(400, 'invalid_request');
  handlers['GET /sync'] = () =>
    buildPage(
      [buildRemoteProfile(buildProfile({ title: 'Remote' }), '2027-01-10T12:00:01.000Z')],
      5,
    );
  store.dispatch(saveProfile(buildProfile({ title: 'Local' })));
  await sync.syncNow();
  expect(selectProfile(store.getState()).title).toBe('Remote');
});

it('keeps an edit that is made while an older version is being pulled', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  const pull = holdResponse(handlers, 'GET /sync', () =>
    buildPage([buildRemoteProfile(buildProfile())], 5),
  );
  const syncRun = sync.syncNow();
  await pull.received;
  store.dispatch(saveProfile(buildProfile({ title: 'Local' })));
  pull.release();
  await syncRun;
  expect(selectProfile(store.getState()).title).toBe('Local');
});

it('keeps the cursor null until the last page of the first pull', async () => {
  const { store, sync, handlers } = await createSignedInDevice();
  await store.dispatch(signIn('b@example.com', '123456'));
  handlers['GET /sync'] = () => {
    handlers['GET /sync'] = () => buildErrorResponse(503, 'database_unavailable');
    return { data: { ...buildPage([], 200).data, hasMore: true } };
  };
  await sync.syncNow();
  expect(store.getState().account.cursor).toBeNull();
});
