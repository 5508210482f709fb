import type { RootState } from '../store';
import { isAppRecord } from './isAppRecord';
import type { AppRecord, RecordType, StoredRecord } from './recordTypes';

const NO_RECORDS: StoredRecord[] = [];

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
  return isAppRecord(record) ? (record as AppRecord<TType>) : undefined;
}

/** Newest first, and the same array until a record of `type` changes. */
export function selectRecords<TType extends RecordType>(
  state: RootState,
  type: TType,
): AppRecord<TType>[] {
  return (state.records.listByType[type] ?? NO_RECORDS) as AppRecord<TType>[];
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
