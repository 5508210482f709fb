import { createSignedInDevice, createTestDevice } from '../../../test/createTestDevice';
import { buildProfile } from '../../../test/factories';
import releasedValues from '../../../test/fixtures/deviceStorage-1.0.0.json';
import { signIn, signOut } from '../account';
import { createRuntime } from '../createRuntime';
import { saveProfile, selectProfile } from '../profile';
import { selectUnsyncedCount } from '../records/selectors';
import { quarantineInvalidValues } from './loadStoredState';

async function openWithDamagedAccount({ services, memory }) {
  memory.values.set('account', '{"truncated');
  await quarantineInvalidValues(
    services.storage,
    await createRuntime(services).catch(error => error),
  );
  return createRuntime(services);
}

async function createDeviceWithEdit() {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(buildProfile()));
  await device.flushStorage();
  return device;
}

it('opens signed in, with the cursor rewound', async () => {
  const { store } = await openWithDamagedAccount(await createDeviceWithEdit());
  expect(store.getState().account).toMatchObject({ user: { email: 'a@example.com' }, cursor: 0 });
});

it('keeps an unsynced record when its owner signs in again', async () => {
  const { store } = await openWithDamagedAccount(await createDeviceWithEdit());
  await store.dispatch(signIn('a@example.com', '123456'));
  expect([selectProfile(store.getState()), selectUnsyncedCount(store.getState())]).toEqual([
    buildProfile(),
    1,
  ]);
});

it('shows another account nothing', async () => {
  const device = await createDeviceWithEdit();
  const { store, flushStorage } = await openWithDamagedAccount(device);
  await store.dispatch(signIn('b@example.com', '123456'));
  await flushStorage();
  expect(selectProfile((await createRuntime(device.services)).store.getState())).toBeUndefined();
});

it('waits for the first pull if the device has no profile', async () => {
  const { store } = await openWithDamagedAccount(await createSignedInDevice());
  expect(store.getState().account?.cursor).toBeNull();
});

it('stays signed out after a sign-out that was interrupted', async () => {
  const device = await createDeviceWithEdit();
  const { store } = await openWithDamagedAccount(device);
  const getAllKeys = jest.spyOn(device.memory, 'getAllKeys');
  getAllKeys.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(store.dispatch(signOut())).rejects.toThrow('Interrupted');
  expect((await createRuntime(device.services)).store.getState().account).toBeNull();
});

describe('in the storage of 1.0.0, which has no copy of the owner', () => {
  const { user } = JSON.parse(releasedValues.account);

  async function createReleasedDevice() {
    const device = createTestDevice();
    const claims = Buffer.from(JSON.stringify({ userId: user.id })).toString('base64url');
    await device.memory.setMany(releasedValues);
    await device.services.tokenStore.saveTokens({
      accessToken: 'access',
      refreshToken: `header.${claims}.signature`,
    });
    device.handlers['GET /account'] = () => ({ data: user });
    return device;
  }

  it('keeps the unsynced record for the user of the refresh token', async () => {
    const state = (await openWithDamagedAccount(await createReleasedDevice())).store.getState();
    expect([state.account?.user.id, selectUnsyncedCount(state)]).toEqual([user.id, 1]);
  });

  it('gets the email at the next sync', async () => {
    const { store, sync } = await openWithDamagedAccount(await createReleasedDevice());
    await sync.syncNow();
    expect(store.getState().account?.user).toEqual(user);
  });

  it('opens signed out if the keychain is empty too', async () => {
    const device = await createReleasedDevice();
    await device.services.tokenStore.clearTokens();
    const state = (await openWithDamagedAccount(device)).store.getState();
    expect([state.account, selectProfile(state)]).toEqual([null, undefined]);
  });
});
