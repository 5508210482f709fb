import { createTestDevice } from '../../../test/createTestDevice';
import firstReleaseValues from '../../../test/fixtures/deviceStorage-1.0.0.json';
import secondReleaseValues from '../../../test/fixtures/deviceStorage-1.1.0.json';
import { createRuntime } from '../createRuntime';
import { selectRecord, selectUnsyncedRecords } from '../records/selectors';

// Each fixture is the storage of one release. It never changes: a later release must migrate it.
async function openFixture(storedValues) {
  const { services, memory } = createTestDevice();
  await memory.setMany(storedValues);
  return (await createRuntime(services)).store.getState();
}

describe.each([
  ['1.0.0', firstReleaseValues],
  ['1.1.0', secondReleaseValues],
])('the storage of %s', (_version, storedValues) => {
  const storedRecords = Object.entries(storedValues)
    .filter(([key]) => key.startsWith('record:'))
    .map(([, value]) => JSON.parse(value));

  it.each(storedRecords.filter(record => record.data !== null))(
    'opens $type $id whole',
    async ({ type, id, data }) => {
      expect(selectRecord(await openFixture(storedValues), type, id)?.data).toMatchObject(data);
    },
  );

  it('keeps the unsynced edit queued', async () => {
    expect(selectUnsyncedRecords(await openFixture(storedValues), 'pending')).toMatchObject([
      { type: 'profile' },
    ]);
  });

  it('keeps the account, entitlement and appearance', async () => {
    expect(await openFixture(storedValues)).toMatchObject({
      account: { user: { email: 'pro@worthdial.test' } },
      entitlement: { lastKnown: { tier: 'pro' } },
      preferences: { appearance: 'dark' },
    });
  });
});

it('keeps the home city that 1.1.0 stored', async () => {
  const { preferences } = await openFixture(secondReleaseValues);
  expect(preferences.homeCity?.cityId).toBe('gbr-london');
});
