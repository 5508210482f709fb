import { hasErrorCode } from '../../api/ApiError';
import type { SyncRecord } from '../../api/generated';
import { pullRecords, pushRecord } from '../../api/syncApi';
import type { CoreServices } from '../../services/types';
import { pageReceived, pushAcknowledged, pushRefused, syncReset } from '../actions';
import type { StoredRecord } from '../records/recordTypes';
import {
  selectAllStoredRecords,
  selectStoredRecord,
  selectUnsyncedRecords,
} from '../records/selectors';
import type { AppThunk } from '../store';

const MAX_CLOCK_SAMPLE_LATENCY_MS = 5000;

export function computeClockOffset(serverTime: string, services: CoreServices): number {
  return Date.parse(serverTime) - services.getCurrentTime().getTime();
}

/** A slow response, such as one that arrives after the app was suspended, would distort the offset. */
function sendAndMeasureClock<TResponse extends { serverTime: string }>(
  sendRequest: () => Promise<TResponse>,
): AppThunk<Promise<TResponse & { clockOffsetMs: number }>> {
  return async (_dispatch, getState, { services }) => {
    const sentAt = services.getCurrentTime().getTime();
    const response = await sendRequest();
    const isLatencyLow =
      Math.abs(services.getCurrentTime().getTime() - sentAt) <= MAX_CLOCK_SAMPLE_LATENCY_MS;
    const clockOffsetMs = isLatencyLow
      ? computeClockOffset(response.serverTime, services)
      : (getState().account?.clockOffsetMs ?? 0);
    return { ...response, clockOffsetMs };
  };
}

function markSynced(record: SyncRecord): StoredRecord {
  return { ...record, syncStatus: 'synced' };
}

function isNewerThanLocal(remote: SyncRecord, local: StoredRecord | undefined): boolean {
  if (!local) return true;
  return local.syncStatus === 'synced'
    ? remote.revision > local.revision
    : remote.updatedAt > local.updatedAt;
}

function pushOneRecord(record: StoredRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    // An edit made during the request stays pending and is pushed next.
    const isUnchanged = (): boolean =>
      selectStoredRecord(getState(), record.type, record.id) === record;
    if (!isUnchanged()) return;
    try {
      const response = await dispatch(sendAndMeasureClock(() => pushRecord(api, record)));
      const records = isUnchanged() ? [markSynced(response.record)] : [];
      dispatch(pushAcknowledged({ records, clockOffsetMs: response.clockOffsetMs }));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_request', 'body_too_large', 'record_limit_exceeded'))
        throw error;
      if (isUnchanged()) dispatch(pushRefused({ records: [{ ...record, syncStatus: 'refused' }] }));
    }
  };
}

/** A record that the server refuses is marked and does not block the others. */
export function pushRecords(syncStatus: 'pending' | 'refused'): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const record of selectUnsyncedRecords(getState(), syncStatus))
      await dispatch(pushOneRecord(record));
  };
}

export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let cursor = getState().account?.cursor ?? 0;
    let hasMore = true;
    while (hasMore) {
      const page = await dispatch(sendAndMeasureClock(() => pullRecords(api, cursor)));
      ({ cursor, hasMore } = page);
      const records = page.records
        .filter(remote =>
          isNewerThanLocal(remote, selectStoredRecord(getState(), remote.type, remote.id)),
        )
        .map(markSynced);
      dispatch(pageReceived({ records, cursor, hasMore, clockOffsetMs: page.clockOffsetMs }));
    }
  };
}

/** Queues every synced record with its `updatedAt` unchanged, and rewinds the cursor. */
export function resetSync(): AppThunk<Promise<void>> {
  return (dispatch, getState, { storageWriter }) => {
    const records = selectAllStoredRecords(getState())
      .filter(record => record.syncStatus === 'synced')
      .map((record): StoredRecord => ({ ...record, syncStatus: 'pending' }));
    dispatch(syncReset({ records }));
    return storageWriter.flush();
  };
}
