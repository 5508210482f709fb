import { createSignedInDevice } from '../../test/createTestDevice';
import { buildEstimate } from '../../test/factories';
import { selectPermissions } from './entitlement';
import { saveEstimate } from './estimates';
import { deleteRecord } from './records/writeRecords';
import { entitlementReceived } from './slice/entitlementSlice';

const saveEstimates = (store, ids) =>
  ids.map(id => store.dispatch(saveEstimate(id, buildEstimate())));
const getRemainingCount = (store, now) =>
  selectPermissions(store.getState(), now).remainingEstimateCount;

it('refuses a free user’s fourth estimate of the month', async () => {
  const { store } = await createSignedInDevice();
  expect(saveEstimates(store, ['a', 'b', 'c', 'd'])).toEqual([true, true, true, false]);
});

it('counts one estimate once', async () => {
  const { store, clock } = await createSignedInDevice();
  saveEstimates(store, ['a', 'a']);
  expect(getRemainingCount(store, clock.now)).toBe(2);
});

it('refunds nothing for a deleted estimate', async () => {
  const { store, clock } = await createSignedInDevice();
  saveEstimates(store, ['a']);
  store.dispatch(deleteRecord('estimate', 'a'));
  expect(getRemainingCount(store, clock.now)).toBe(2);
});

it('resets at local midnight on the 1st', async () => {
  const { store } = await createSignedInDevice();
  saveEstimates(store, ['a']);
  expect(
    [new Date(2027, 0, 31, 23, 59), new Date(2027, 1, 1)].map(now => getRemainingCount(store, now)),
  ).toEqual([2, 3]);
});

it('saves an already counted estimate again when the quota is used up', async () => {
  const { store } = await createSignedInDevice();
  saveEstimates(store, ['a', 'b', 'c']);
  expect(saveEstimates(store, ['a'])).toEqual([true]);
});

async function createProDevice() {
  const device = await createSignedInDevice();
  device.store.dispatch(
    entitlementReceived({
      tier: 'pro',
      plan: 'annual',
      expiresAt: '2027-01-11T00:00:00.000Z',
      lastVerifiedAt: device.clock.now.toISOString(),
    }),
  );
  return device;
}

it('sets no limit for Pro', async () => {
  const { store } = await createProDevice();
  expect(saveEstimates(store, ['a', 'b', 'c', 'd'])).not.toContain(false);
});

it('does not count an estimate saved with Pro after a downgrade', async () => {
  const { store } = await createProDevice();
  saveEstimates(store, ['a']);
  expect(getRemainingCount(store, new Date('2027-01-20T12:00:00.000Z'))).toBe(3);
});
