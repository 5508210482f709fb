import * as v from 'valibot';
import { Timestamp } from '../http/schemas.ts';

export const Plan = v.picklist(['monthly', 'annual']);
export type Plan = v.InferOutput<typeof Plan>;

export const Entitlement = v.object({
  tier: v.picklist(['free', 'pro']),
  plan: v.nullable(Plan),
  expiresAt: v.nullable(Timestamp),
  lastVerifiedAt: Timestamp,
});
export type Entitlement = v.InferOutput<typeof Entitlement>;
