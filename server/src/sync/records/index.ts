import { Estimate, EstimateUsage } from './estimate.ts';
import { Guidance, namedGuidanceSchemas } from './guidance.ts';
import { namedOfferSchemas, Offer } from './offer.ts';
import { Profile } from './profile.ts';
import { namedResumeSchemas, Resume } from './resume.ts';
import { namedScriptSchemas, Script } from './script.ts';

export const schemaByRecordType = {
  profile: Profile,
  estimate: Estimate,
  estimateUsage: EstimateUsage,
  offer: Offer,
  resume: Resume,
  script: Script,
  guidance: Guidance,
};

export type RecordType = keyof typeof schemaByRecordType;

export const namedRecordSchemas = {
  Profile,
  Estimate,
  EstimateUsage,
  ...namedOfferSchemas,
  ...namedResumeSchemas,
  ...namedScriptSchemas,
  ...namedGuidanceSchemas,
};
