import type { ApiClient } from '../api/ApiClient';
import { getEntitlement } from '../api/entitlementApi';
import type { Entitlement, Plan } from '../api/generated';
import type { PlanOffer } from '../domain/entitlement/plans';

export class BillingError extends Error {
  constructor(
    readonly code: 'cancelled' | 'offline' | 'failed' | 'unavailable',
    message: string,
  ) {
    super(message);
  }
}

/** The store. A call to it rejects with `BillingError`. Receipts are opaque: only the server reads them. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves with the receipt. */
  purchase(plan: Plan): Promise<string>;
  /** Resolves with the receipts of the store account's earlier purchases. */
  restore(): Promise<string[]>;
  /** Reads the signed-in user's entitlement from the server, which is the authority. */
  getEntitlement(api: ApiClient): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage(): Promise<void>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable', 'This build has no store integration'));
}

/** The release build has no store integration, so it offers no plans and produces no receipt. */
export const releaseBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: rejectAsUnavailable,
  restore: () => Promise.resolve([]),
  getEntitlement,
  manage: rejectAsUnavailable,
};
