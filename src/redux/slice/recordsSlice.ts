import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import {
  accountCleared,
  pageReceived,
  pushAcknowledged,
  pushRefused,
  recordsEdited,
  syncReset,
} from '../actions';
import { isAppRecord } from '../records/isAppRecord';
import { updateRecordList } from '../records/recordList';
import { getRecordKey, type StoredRecord } from '../records/recordTypes';

export interface RecordsState {
  byType: Partial<Record<string, Record<string, StoredRecord>>>;
  /** An index of the records that exist and are valid, newest first. */
  listByType: Partial<Record<string, StoredRecord[]>>;
  /** An index of the pending and refused records, by record key. */
  unsynced: Record<string, StoredRecord>;
}

const EMPTY_STATE: RecordsState = { byType: {}, listByType: {}, unsynced: {} };

export const isRecordsAction = isAnyOf(
  recordsEdited,
  pushRefused,
  pushAcknowledged,
  pageReceived,
  syncReset,
);

function putRecordsOfType(
  state: RecordsState,
  type: string,
  records: StoredRecord[],
): RecordsState {
  const previousById = state.byType[type] ?? {};
  const recordsById = { ...previousById };
  const unsynced = { ...state.unsynced };
  for (const record of records) {
    recordsById[record.id] = record;
    if (record.syncStatus === 'synced') Reflect.deleteProperty(unsynced, getRecordKey(record));
    else unsynced[getRecordKey(record)] = record;
  }
  const changedIds = [...new Set(records.map(({ id }) => id))].filter(
    id => recordsById[id] !== previousById[id],
  );
  const list = updateRecordList(state.listByType[type] ?? [], {
    removed: changedIds.map(id => previousById[id]).filter(isAppRecord),
    added: changedIds.map(id => recordsById[id]).filter(isAppRecord),
  });
  return {
    byType: { ...state.byType, [type]: recordsById },
    listByType: { ...state.listByType, [type]: list },
    unsynced,
  };
}

function putRecords(state: RecordsState, records: StoredRecord[]): RecordsState {
  let nextState = state;
  for (const type of new Set(records.map(record => record.type))) {
    const recordsOfType = records.filter(record => record.type === type);
    nextState = putRecordsOfType(nextState, type, recordsOfType);
  }
  return nextState;
}

export function createRecordsState(records: StoredRecord[]): RecordsState {
  return putRecords(EMPTY_STATE, records);
}

/** Not a `createSlice` reducer: Immer traverses every record of a type to finalize one edit. */
export function reduceRecords(state = EMPTY_STATE, action: UnknownAction): RecordsState {
  if (accountCleared.match(action)) return EMPTY_STATE;
  return isRecordsAction(action) ? putRecords(state, action.payload.records) : state;
}
