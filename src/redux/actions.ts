import { createAction } from '@reduxjs/toolkit';
import type { StoredRecord } from './records/recordTypes';

/** The payload of every action that changes records; the storage middleware writes them. */
export interface RecordsPayload {
  records: StoredRecord[];
}

export const accountCleared = createAction('account/cleared');
export const recordsEdited = createAction<RecordsPayload>('records/edited');
export const syncReset = createAction<RecordsPayload>('records/syncReset');
export const pushRefused = createAction<RecordsPayload>('records/pushRefused');
export const pushAcknowledged = createAction<RecordsPayload & { clockOffsetMs: number }>(
  'records/pushAcknowledged',
);
export const pageReceived = createAction<
  RecordsPayload & { cursor: number; hasMore: boolean; clockOffsetMs: number }
>('records/pageReceived');
