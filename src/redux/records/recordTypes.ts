import * as v from 'valibot';
import type {
  Estimate,
  EstimateUsage,
  Guidance,
  Offer,
  Profile,
  Resume,
  Script,
} from '../../api/generated';
import {
  vEstimate,
  vEstimateUsage,
  vGuidance,
  vOffer,
  vProfile,
  vResume,
  vScript,
  vSyncRecord,
} from '../../api/generated/valibot.gen';

export interface DataByRecordType {
  profile: Profile;
  estimate: Estimate;
  estimateUsage: EstimateUsage;
  offer: Offer;
  resume: Resume;
  script: Script;
  guidance: Guidance;
}

export type RecordType = keyof DataByRecordType;

export const schemaByRecordType: Record<RecordType, v.GenericSchema> = {
  profile: vProfile,
  estimate: vEstimate,
  estimateUsage: vEstimateUsage,
  offer: vOffer,
  resume: vResume,
  script: vScript,
  guidance: vGuidance,
};

/**
 * A record of any type, known to this version or not. `data` is null in a tombstone, and `revision` is 0
 * before the first push. `syncStatus` is stored with the content, so a write and its queue entry are atomic.
 */
export const StoredRecordSchema = v.object({
  ...vSyncRecord.entries,
  syncStatus: v.picklist(['synced', 'pending', 'refused']),
});
export type StoredRecord = v.InferOutput<typeof StoredRecordSchema>;

/** A record that exists and whose data is valid for its type. */
export type AppRecord<TType extends RecordType> = Omit<StoredRecord, 'data'> & {
  data: DataByRecordType[TType];
};

export function getRecordKey({ type, id }: Pick<StoredRecord, 'type' | 'id'>): string {
  return `${type}/${id}`;
}
