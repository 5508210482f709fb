import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { recordsEdited } from '../actions';
import type { AppThunk } from '../store';
import {
  schemaByRecordType,
  type DataByRecordType,
  type RecordType,
  type StoredRecord,
} from './recordTypes';
import { selectStoredRecord } from './selectors';

function writeRecord(type: RecordType, id: string, data: StoredRecord['data']): AppThunk {
  return (dispatch, getState, { services }) => {
    const { account } = getState();
    const previous = selectStoredRecord(getState(), type, id);
    if (!account || isDeepEqual(previous?.data ?? null, data)) return;

    const serverTime = services.getCurrentTime().getTime() + account.clockOffsetMs;
    const minTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(serverTime, minTime)).toISOString();
    const revision = previous?.revision ?? 0;
    dispatch(
      recordsEdited({ records: [{ type, id, data, updatedAt, revision, syncStatus: 'pending' }] }),
    );
  };
}

/**
 * Writes to the device and queues the push. Unchanged data writes nothing. Top-level fields from a newer
 * app version are kept; to keep nested ones, spread the stored objects instead of rebuilding them.
 * An omitted optional field keeps its stored value too, so pass it as undefined to clear it.
 */
export function saveRecord<TType extends RecordType>(
  type: TType,
  id: string,
  data: DataByRecordType[TType],
): AppThunk {
  return (dispatch, getState) => {
    v.assert(schemaByRecordType[type], data);
    dispatch(writeRecord(type, id, { ...selectStoredRecord(getState(), type, id)?.data, ...data }));
  };
}

export function deleteRecord(type: RecordType, id: string): AppThunk {
  return writeRecord(type, id, null);
}
