import { createTestDevice } from '../../../test/createTestDevice';
import storedValues from '../../../test/fixtures/deviceStorage-1.0.0.json';
import { createRuntime } from '../createRuntime';
import { selectRecord, selectUnsyncedRecords } from '../records/selectors';

// The fixture is the storage of release 1.0.0. It never changes: a later release must migrate it.
async function openFixture() {
  const { services, memory } = createTestDevice();
  await memory.setMany(storedValues);
  return (await createRuntime(services)).store.getState();
}

const storedRecords = Object.entries(storedValues)
  .filter(([key]) => key.startsWith('record:'))
  .map(([, value]) => JSON.parse(value));

it.each(storedRecords.filter(record => record.data !== null))(
  'opens $type $id whole',
  async ({ type, id, data }) => {
    expect(selectRecord(await openFixture(), type, id)?.data).toMatchObject(data);
  },
);

it('keeps the unsynced edit queued', async () => {
  expect(selectUnsyncedRecords(await openFixture(), 'pending')).toMatchObject([
    { type: 'profile' },
  ]);
});

it('keeps the account, entitlement and appearance', async () => {
  expect(await openFixture()).toMatchObject({
    account: { user: { email: 'pro@worthdial.test' } },
    entitlement: { lastKnown: { tier: 'pro' } },
    preferences: { appearance: 'dark' },
  });
});
