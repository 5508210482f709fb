import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { RootState } from '../store';
import {
  schemaByRecordType,
  type AppRecord,
  type RecordType,
  type StoredRecord,
} from './recordTypes';

const NO_RECORDS: Record<string, StoredRecord> = {};

const isValidData = weakMapMemoize((data: object, type: RecordType) =>
  v.is(schemaByRecordType[type], data),
);

function isAppRecord<TType extends RecordType>(
  record: StoredRecord,
  type: TType,
): record is AppRecord<TType> {
  return record.data !== null && isValidData(record.data, type);
}

const listAppRecords = weakMapMemoize(
  <TType extends RecordType>(recordsById: Record<string, StoredRecord>, type: TType) =>
    Object.values(recordsById).filter(record => isAppRecord(record, type)),
);

export function selectStoredRecord(
  state: RootState,
  type: string,
  id: string,
): StoredRecord | undefined {
  return state.records.byType[type]?.[id];
}

/** Includes tombstones and the types that this version does not know. */
export function selectAllStoredRecords(state: RootState): StoredRecord[] {
  return Object.values(state.records.byType).flatMap(recordsById =>
    Object.values(recordsById ?? {}),
  );
}

export function selectRecord<TType extends RecordType>(
  state: RootState,
  type: TType,
  id: string,
): AppRecord<TType> | undefined {
  const record = selectStoredRecord(state, type, id);
  return record && isAppRecord(record, type) ? record : undefined;
}

/** Unordered, and the same array until a record of `type` changes. */
export function selectRecords<TType extends RecordType>(
  state: RootState,
  type: TType,
): AppRecord<TType>[] {
  return listAppRecords(state.records.byType[type] ?? NO_RECORDS, type);
}

export function selectUnsyncedRecords(
  state: RootState,
  syncStatus: 'pending' | 'refused',
): StoredRecord[] {
  return Object.values(state.records.unsynced).filter(record => record.syncStatus === syncStatus);
}

export function selectUnsyncedCount(state: RootState): number {
  return Object.keys(state.records.unsynced).length;
}
