import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildProfile } from '../../../test/factories';
import { createRuntime } from '../createRuntime';
import { saveProfile, selectProfile } from '../profile';
import { selectUnsyncedCount } from '../records/selectors';
import { saveRecord } from '../records/writeRecords';
import { receiptsQueued } from '../slice/entitlementSlice';
import { appearanceChanged } from '../slice/preferencesSlice';
import { InvalidStorageError, quarantineInvalidValues } from './loadStoredState';

async function createDeviceWithEdit() {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(buildProfile()));
  await device.flushStorage();
  return device;
}

it('restores a record and its queue entry after a restart', async () => {
  const { services } = await createDeviceWithEdit();
  const state = (await createRuntime(services)).store.getState();
  expect([selectProfile(state), selectUnsyncedCount(state)]).toEqual([buildProfile(), 1]);
});

it('overwrites nothing when a read fails', async () => {
  const { services, memory, behaviors } = await createDeviceWithEdit();
  const valuesBefore = new Map(memory.values);
  behaviors.storage = 'unreadable';
  await expect(createRuntime(services)).rejects.toThrow('unreadable');
  expect(memory.values).toEqual(valuesBefore);
});

it.each(['account', 'persist:settings', 'record:profile/me'])(
  'overwrites nothing when %s is invalid',
  async key => {
    const { services, memory } = await createDeviceWithEdit();
    memory.values.set(key, '{"truncated');
    const valuesBefore = new Map(memory.values);
    await expect(createRuntime(services)).rejects.toBeInstanceOf(InvalidStorageError);
    expect(memory.values).toEqual(valuesBefore);
  },
);

it('opens after an invalid value is quarantined, and keeps that value', async () => {
  const { services, memory } = await createDeviceWithEdit();
  memory.values.set('record:estimate/1', '{"truncated');
  await quarantineInvalidValues(
    services.storage,
    await createRuntime(services).catch(error => error),
  );
  expect(selectProfile((await createRuntime(services)).store.getState())).toEqual(buildProfile());
  expect(memory.values.get('quarantine:record:estimate/1')).toBe('{"truncated');
});

it('waits for the first pull again after the profile is quarantined', async () => {
  const { services, memory } = await createDeviceWithEdit();
  memory.values.set('record:profile/me', '{"truncated');
  await quarantineInvalidValues(
    services.storage,
    await createRuntime(services).catch(error => error),
  );
  expect((await createRuntime(services)).store.getState().account.cursor).toBeNull();
});

it('reports a failed write', async () => {
  const { store, behaviors, flushStorage } = await createSignedInDevice();
  behaviors.storage = 'full';
  store.dispatch(saveProfile(buildProfile()));
  await flushStorage();
  expect(store.getState().status.hasStorageError).toBe(true);
});

it('writes a failed batch once storage works again', async () => {
  const { store, services, behaviors, flushStorage } = await createSignedInDevice();
  behaviors.storage = 'full';
  store.dispatch(saveProfile(buildProfile()));
  await flushStorage();
  behaviors.storage = 'working';
  await flushStorage();
  expect(selectProfile((await createRuntime(services)).store.getState())).toEqual(buildProfile());
});

it('stores and opens more records than one SQL statement can bind', async () => {
  const { store, services, flushStorage } = await createSignedInDevice();
  for (let index = 0; index < 1200; index += 1)
    store.dispatch(saveRecord('estimateUsage', String(index), { month: '2027-01' }));
  await flushStorage();
  expect(selectUnsyncedCount((await createRuntime(services)).store.getState())).toBe(1200);
});

describe('a failed write of the settings alone', () => {
  async function failSettingsWrite(action) {
    const device = await createSignedInDevice();
    device.behaviors.storage = 'full';
    device.store.dispatch(action);
    await device.flushStorage();
    return device;
  }

  it('is reported until a retry succeeds', async () => {
    const { store, behaviors, flushStorage } = await failSettingsWrite(appearanceChanged('dark'));
    expect(store.getState().status.hasStorageError).toBe(true);
    behaviors.storage = 'working';
    await flushStorage();
    expect(store.getState().status.hasStorageError).toBe(false);
  });

  it('is written by the retry', async () => {
    const { services, behaviors, flushStorage } = await failSettingsWrite(receiptsQueued(['a']));
    behaviors.storage = 'working';
    await flushStorage();
    const { store } = await createRuntime(services);
    expect(store.getState().entitlement.pendingReceipts).toEqual(['a']);
  });
});
