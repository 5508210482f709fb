import { Estimate, EstimateUsage } from './estimate.ts';
import { Profile } from './profile.ts';

export const schemaByRecordType = {
  profile: Profile,
  estimate: Estimate,
  estimateUsage: EstimateUsage,
};

export type RecordType = keyof typeof schemaByRecordType;

export const namedRecordSchemas = {
  Profile,
  Estimate,
  EstimateUsage,
};
