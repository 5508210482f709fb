import type { Entitlement, Plan } from '../../api/generated';

export type Tier = Entitlement['tier'];

export type Subscription =
  | { status: 'free' }
  /** `plan` is null for Pro that the operator granted. `endsAt` is the end of the current status. */
  | { status: 'active' | 'grace'; plan: Plan | null; endsAt: Date };

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** A successful check replaces an expired entitlement, so the grace period applies only without one. */
export function getSubscription(lastKnown: Entitlement | null, now: Date): Subscription {
  if (lastKnown?.tier !== 'pro' || lastKnown.expiresAt === null) return { status: 'free' };
  const { plan } = lastKnown;
  const expiresAt = new Date(lastKnown.expiresAt);
  if (now < expiresAt) return { status: 'active', plan, endsAt: expiresAt };
  const graceEndsAt = new Date(expiresAt.getTime() + GRACE_PERIOD_MS);
  return now <= graceEndsAt ? { status: 'grace', plan, endsAt: graceEndsAt } : { status: 'free' };
}

export function getEffectiveTier(lastKnown: Entitlement | null, now: Date): Tier {
  return getSubscription(lastKnown, now).status === 'free' ? 'free' : 'pro';
}
