import { AxiosError } from 'axios';
import { createSignedInDevice } from '../../test/createTestDevice';
import { buildEstimate } from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import { deleteAccount } from './account';
import { saveEstimate } from './estimates';
import { receiptsQueued } from './slice/entitlementSlice';
import { appearanceChanged } from './slice/preferencesSlice';

async function createDeviceWithData() {
  const device = await createSignedInDevice();
  device.store.dispatch(saveEstimate('a', buildEstimate()));
  device.store.dispatch(receiptsQueued(['receipt']));
  device.store.dispatch(appearanceChanged('dark'));
  device.handlers['DELETE /account'] = () => ({ status: 204 });
  await device.flushStorage();
  return device;
}

it('leaves only default settings in storage', async () => {
  const { store, memory, flushStorage } = await createDeviceWithData();
  await store.dispatch(deleteAccount());
  await flushStorage();
  expect([...memory.values.keys()]).toEqual(['persist:settings']);
  expect(JSON.parse(memory.values.get('persist:settings'))).toMatchObject({
    entitlement: JSON.stringify({ lastKnown: null, pendingReceipts: [] }),
    preferences: JSON.stringify({ appearance: 'system' }),
  });
});

it('clears the keychain', async () => {
  const { store, services } = await createDeviceWithData();
  await store.dispatch(deleteAccount());
  expect(await services.tokenStore.loadTokens()).toBeNull();
});

it('erases the temporary files', async () => {
  const { store, services } = await createDeviceWithData();
  services.eraseTemporaryFiles = jest.fn().mockResolvedValue(undefined);
  await store.dispatch(deleteAccount());
  expect(services.eraseTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('succeeds when a temporary file cannot be erased', async () => {
  const { store, services } = await createDeviceWithData();
  services.eraseTemporaryFiles = () => Promise.reject(new Error('File does not exist'));
  await expect(store.dispatch(deleteAccount())).resolves.toBeUndefined();
});

it('erases nothing while offline', async () => {
  const { store, behaviors, memory } = await createDeviceWithData();
  const expectedValues = new Map(memory.values);
  behaviors.network = 'offline';
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'offline' });
  expect(memory.values).toEqual(expectedValues);
});

it('completes when the response is lost', async () => {
  const { store, handlers } = await createDeviceWithData();
  handlers['DELETE /account'] = () => {
    handlers['DELETE /account'] = () => buildErrorResponse(401, 'token_invalid');
    handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'account_deleted');
    throw new AxiosError('Response lost', 'ERR_NETWORK');
  };
  await store.dispatch(deleteAccount());
  expect(store.getState().account).toBeNull();
});
