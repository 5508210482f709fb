import type { Plan } from '../api/generated';

export interface PlanOffer {
  plan: Plan;
  price: string;
  currency: string;
}

export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
}

/** The release build has no store integration, so it offers no plans. */
export const releaseBilling: Billing = {
  getPlans: () => Promise.resolve([]),
};
