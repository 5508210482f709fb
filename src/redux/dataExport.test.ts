import { createSignedInDevice } from '../../test/createTestDevice';
import { buildEstimate } from '../../test/factories';
import { buildPage } from '../../test/httpStub';
import { buildDataExport } from './dataExport';
import { saveEstimate } from './estimates';
import { deleteRecord } from './records/writeRecords';

const exportRecords = ({ store, clock }) =>
  JSON.parse(buildDataExport(store.getState(), clock.now).content).records;

it('includes a record that has not synced', async () => {
  const device = await createSignedInDevice();
  device.store.dispatch(saveEstimate('a', buildEstimate()));
  expect(exportRecords(device)).toContainEqual(
    expect.objectContaining({ type: 'estimate', id: 'a', data: buildEstimate() }),
  );
});

it('includes a record of a type that this version does not know', async () => {
  const device = await createSignedInDevice();
  const record = { type: 'note', id: 'a', data: {}, updatedAt: '2027-01-01T00:00:00.000Z' };
  device.handlers['GET /sync'] = () => buildPage([{ ...record, revision: 1 }], 1);
  await device.sync.syncNow();
  expect(exportRecords(device)).toEqual([record]);
});

it('omits a deleted record', async () => {
  const device = await createSignedInDevice();
  device.store.dispatch(saveEstimate('a', buildEstimate()));
  device.store.dispatch(deleteRecord('estimate', 'a'));
  expect(exportRecords(device).map(record => record.type)).toEqual(['estimateUsage']);
});
