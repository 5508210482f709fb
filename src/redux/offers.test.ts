import { createSignedInDevice } from '../../test/createTestDevice';
import { buildProfile } from '../../test/factories';
import { signIn } from './account';
import { createRuntime } from './createRuntime';
import { chooseHomeCity, selectHomeCityId } from './offers';
import { saveProfile } from './profile';

const profile = buildProfile({ cityId: 'usa-il-chicago' });

async function createDeviceWithHomeCity(cityId) {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(profile));
  device.store.dispatch(chooseHomeCity(cityId));
  await device.flushStorage();
  return device;
}

it('starts with the profile’s city as the home city', async () => {
  const { store } = await createSignedInDevice();
  store.dispatch(saveProfile(profile));
  expect(selectHomeCityId(store.getState())).toBe('usa-il-chicago');
});

it('keeps the chosen home city after a restart', async () => {
  const { services } = await createDeviceWithHomeCity('deu-berlin');
  const { store } = await createRuntime(services);
  expect(selectHomeCityId(store.getState())).toBe('deu-berlin');
});

it('follows a later change of the profile’s city', async () => {
  const { store } = await createDeviceWithHomeCity('deu-berlin');
  store.dispatch(saveProfile({ ...profile, cityId: 'gbr-london' }));
  expect(selectHomeCityId(store.getState())).toBe('gbr-london');
});

it('erases the chosen home city when another account signs in', async () => {
  const { store, memory, flushStorage } = await createDeviceWithHomeCity('deu-berlin');
  await store.dispatch(signIn('b@example.com', '123456'));
  await flushStorage();
  expect([...memory.values.values()].join()).not.toContain('deu-berlin');
});
