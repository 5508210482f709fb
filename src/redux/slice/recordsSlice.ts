import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  accountCleared,
  pageReceived,
  pushAcknowledged,
  pushRefused,
  recordsEdited,
  syncReset,
} from '../actions';
import { getRecordKey, type StoredRecord } from '../records/recordTypes';

export interface RecordsState {
  byType: Partial<Record<string, Record<string, StoredRecord>>>;
  /** An index of the pending and refused records, by record key. */
  unsynced: Record<string, StoredRecord>;
}

export const isRecordsAction = isAnyOf(
  recordsEdited,
  pushRefused,
  pushAcknowledged,
  pageReceived,
  syncReset,
);

export function putRecords(state: RecordsState, records: StoredRecord[]): void {
  for (const record of records) {
    (state.byType[record.type] ??= {})[record.id] = record;
    if (record.syncStatus === 'synced')
      Reflect.deleteProperty(state.unsynced, getRecordKey(record));
    else state.unsynced[getRecordKey(record)] = record;
  }
}

export function createRecordsState(records: StoredRecord[] = []): RecordsState {
  const state: RecordsState = { byType: {}, unsynced: {} };
  putRecords(state, records);
  return state;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: createRecordsState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(accountCleared, () => createRecordsState())
      .addMatcher(isRecordsAction, (state, { payload }) => putRecords(state, payload.records));
  },
});
