import type { Entitlement } from '../../api/generated';

export type Tier = Entitlement['tier'];

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** A successful check replaces an expired entitlement, so the grace period applies only without one. */
export function getEffectiveTier(lastKnown: Entitlement | null, now: Date): Tier {
  if (lastKnown?.tier !== 'pro' || lastKnown.expiresAt === null) return 'free';
  return now.getTime() <= Date.parse(lastKnown.expiresAt) + GRACE_PERIOD_MS ? 'pro' : 'free';
}
