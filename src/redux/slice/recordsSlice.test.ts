import fc from 'fast-check';
import { buildEstimate } from '../../../test/factories';
import { recordsEdited } from '../actions';
import { createRecordsState, reduceRecords } from './recordsSlice';

const buildRecord = (id, data) => ({
  type: 'estimate',
  id,
  data,
  updatedAt: '2027-01-10T12:00:00.000Z',
  revision: 0,
  syncStatus: 'pending',
});
const buildEstimateOn = day => buildEstimate({ createdAt: `2027-01-0${day}T12:00:00.000Z` });
const putRecords = (state, records) => reduceRecords(state, recordsEdited({ records }));
const listIds = state => (state.listByType.estimate ?? []).map(record => record.id);

it('lists the newest record first', () => {
  const records = [2, 3, 1].map(day => buildRecord(`day-${day}`, buildEstimateOn(day)));
  expect(listIds(createRecordsState(records))).toEqual(['day-3', 'day-2', 'day-1']);
});

it.each([
  ['a tombstone', null],
  ['invalid data', { title: 7 }],
])('removes a record from its list when it is replaced with %s', (_name, data) => {
  const state = createRecordsState([buildRecord('a', buildEstimate())]);
  expect(listIds(putRecords(state, [buildRecord('a', data)]))).toEqual([]);
});

it('keeps the other types’ lists identical after an edit', () => {
  const state = createRecordsState([buildRecord('a', buildEstimate())]);
  const nextState = putRecords(state, [{ ...buildRecord('b', null), type: 'offer' }]);
  expect(nextState.listByType.estimate).toBe(state.listByType.estimate);
});

it('gives the same list after any sequence of writes as after loading their result', () => {
  const record = fc
    .tuple(fc.constantFrom(...'abcdefgh'), fc.option(fc.constantFrom(1, 2, 3).map(buildEstimateOn)))
    .map(([id, data]) => buildRecord(id, data));
  fc.assert(
    fc.property(fc.array(fc.array(record, { minLength: 1 }), { minLength: 1 }), batches => {
      const state = batches.reduce(putRecords, createRecordsState([]));
      const loadedState = createRecordsState(Object.values(state.byType.estimate));
      expect(state.listByType).toEqual(loadedState.listByType);
    }),
  );
});
