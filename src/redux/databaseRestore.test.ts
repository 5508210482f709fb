import { createSignedInDevice, createTestDevice } from '../../test/createTestDevice';
import { buildProfile } from '../../test/factories';
import releasedValues from '../../test/fixtures/deviceStorage-1.0.0.json';
import { buildErrorResponse, buildPage } from '../../test/httpStub';
import { pullRecords } from '../api/syncApi';
import { signIn, signOut } from './account';
import { createRuntime } from './createRuntime';
import { saveProfile, selectProfile } from './profile';
import { selectUnsyncedCount } from './records/selectors';

async function createSyncedDevice() {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(buildProfile()));
  device.handlers['GET /sync'] = () => buildPage([], 5);
  await device.sync.syncNow();
  device.requests.length = 0;
  return device;
}

function failRefresh({ api, handlers }, error) {
  handlers['GET /sync'] = () => buildErrorResponse(401, 'token_invalid');
  handlers['POST /auth/refresh'] = () => ({
    status: 401,
    data: { error: { message: error.code, ...error } },
  });
  return pullRecords(api, 0).catch(rejection => rejection);
}

async function signInWithNewId({ store, sync, handlers }, email, { isPreviousUserLost }) {
  const verifyCode = handlers['POST /auth/verify'];
  handlers['POST /auth/verify'] = request => ({
    data: { ...verifyCode(request).data, user: { id: 'new-id', email }, isPreviousUserLost },
  });
  await store.dispatch(signIn(email, '123456'));
  await sync.syncNow();
}

const listPushes = ({ requests }) =>
  requests.map(({ route }) => route).filter(route => route.startsWith('PUT'));

it('treats a lost account as an expired sign-in', async () => {
  const device = await createSyncedDevice();
  const error = await failRefresh(device, { code: 'account_lost' });
  expect([error.code, device.store.getState().status.isSessionExpired]).toEqual([
    'session_expired',
    true,
  ]);
});

it.each([
  [{ code: 'account_lost' }, 1],
  [{ code: 'session_expired', wasDatabaseRestored: true }, 1],
  [{ code: 'session_expired', wasDatabaseRestored: false }, 0],
])('after %j, counts %i synced record as unsynced for sign-out', async (error, expectedCount) => {
  const device = await createSyncedDevice();
  await failRefresh(device, error);
  expect(selectUnsyncedCount(device.store.getState())).toBe(expectedCount);
});

it('stops a sign-out that is the first request to learn of the restore', async () => {
  const { store, handlers } = await createSyncedDevice();
  handlers['POST /auth/sign-out'] = () => buildErrorResponse(401, 'token_invalid');
  handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'account_lost');
  await expect(store.dispatch(signOut())).rejects.toMatchObject({ code: 'session_expired' });
  expect(selectProfile(store.getState())).toEqual(buildProfile());
});

it('uploads the records of a lost account when its email signs in again', async () => {
  const device = await createSyncedDevice();
  await signInWithNewId(device, 'a@example.com', { isPreviousUserLost: true });
  expect(listPushes(device)).toEqual(['PUT /sync/profile/me']);
});

it('completes a user stored by 1.0.0, so that the server can tell its deletion from a loss', async () => {
  const { services, memory, handlers, requests } = createTestDevice();
  await memory.setMany(releasedValues);
  await services.tokenStore.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });
  const { store, sync } = await createRuntime(services);
  const user = { ...store.getState().account.user, createdAt: '2026-12-01T00:00:00.000Z' };
  handlers['GET /account'] = () => ({ data: user });
  await sync.syncNow();
  await store.dispatch(signIn(user.email, '123456'));
  expect(requests.at(-1).body.previousUser).toEqual(user);
});

it.each([
  ['a deleted account', 'a@example.com', false],
  ['a lost account of another email', 'b@example.com', true],
])('erases the records of %s and uploads nothing', async (_name, email, isPreviousUserLost) => {
  const device = await createSyncedDevice();
  await signInWithNewId(device, email, { isPreviousUserLost });
  expect([selectProfile(device.store.getState()), listPushes(device)]).toEqual([undefined, []]);
});
