import * as v from 'valibot';
import { RecordId, Timestamp } from '../http/schemas.ts';

/** The content of a record, or null for a deletion. It must match the schema named after the record's type. */
export const RecordData = v.nullable(v.record(v.string(), v.unknown()));

/** `type` is an open set, so that an older app accepts and keeps record types that it does not know. */
export const SyncRecord = v.object({
  type: v.string(),
  id: RecordId,
  data: RecordData,
  updatedAt: Timestamp,
  revision: v.pipe(v.number(), v.integer()),
});
export type SyncRecord = v.InferOutput<typeof SyncRecord>;
