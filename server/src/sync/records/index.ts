import { Estimate, EstimateUsage } from './estimate.ts';
import { namedOfferSchemas, Offer } from './offer.ts';
import { Profile } from './profile.ts';
import { namedResumeSchemas, Resume } from './resume.ts';

export const schemaByRecordType = {
  profile: Profile,
  estimate: Estimate,
  estimateUsage: EstimateUsage,
  offer: Offer,
  resume: Resume,
};

export type RecordType = keyof typeof schemaByRecordType;

export const namedRecordSchemas = {
  Profile,
  Estimate,
  EstimateUsage,
  ...namedOfferSchemas,
  ...namedResumeSchemas,
};
