import { createSignedInDevice } from '../../test/createTestDevice';
import { buildErrorResponse, buildPage } from '../../test/httpStub';
import { createRuntime } from '../redux/createRuntime';
import { pullRecords } from './syncApi';

async function createDeviceWithExpiredToken() {
  const device = await createSignedInDevice();
  device.handlers['GET /sync'] = ({ authorization }) =>
    authorization === 'Bearer new' ? buildPage() : buildErrorResponse(401, 'token_invalid');
  return device;
}

it('refreshes once for four concurrent requests with an expired access token', async () => {
  const { api, handlers, requests } = await createDeviceWithExpiredToken();
  handlers['POST /auth/refresh'] = () => ({ data: { accessToken: 'new', refreshToken: 'next' } });

  const pages = await Promise.all([1, 2, 3, 4].map(() => pullRecords(api, 0)));

  expect(pages).toHaveLength(4);
  expect(requests.filter(request => request.route === 'POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in when the refresh fails on the network', async () => {
  const { api, store } = await createDeviceWithExpiredToken();
  await expect(pullRecords(api, 0)).rejects.toMatchObject({ code: 'unreachable' });
  expect(store.getState().status.isSessionExpired).toBe(false);
});

it('keeps the account when the session has expired', async () => {
  const { api, store, handlers } = await createDeviceWithExpiredToken();
  handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'session_expired');
  await expect(pullRecords(api, 0)).rejects.toThrow();
  expect(store.getState()).toMatchObject({
    status: { isSessionExpired: true },
    account: { user: { email: 'a@example.com' } },
  });
});

it('erases the account when the server reports its deletion', async () => {
  const { api, store, handlers } = await createDeviceWithExpiredToken();
  handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'account_deleted');
  await expect(pullRecords(api, 0)).rejects.toThrow();
  expect(store.getState().account).toBeNull();
});

it('asks for a new sign-in when the keychain entry cannot be read', async () => {
  const { services } = await createSignedInDevice();
  services.tokenStore.loadTokens = () => Promise.reject(new Error('Decryption failed'));
  const { store, sync } = await createRuntime(services);
  await sync.syncNow();
  expect(store.getState().status.isSessionExpired).toBe(true);
});
