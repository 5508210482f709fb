import type { Tier } from './tier';

export const FREE_LIMITS = {
  estimatesPerMonth: 3,
  resumes: 1,
  comparedOffers: 2,
  aiDraftsPerMonth: 5,
} as const;
export const PRO_AI_DRAFTS_PER_DAY = 100;

export interface Usage {
  monthlyEstimateCount: number;
}

/** The answer to every "may this user do X" question. */
export interface Permissions {
  tier: Tier;
  /** Null when unlimited. */
  remainingEstimateCount: number | null;
  canSaveEstimate: boolean;
  canUseAdvancedTemplates: boolean;
  maxResumeCount: number;
  maxComparedOfferCount: number;
  hasAds: boolean;
}

export function getPermissions(tier: Tier, usage: Usage): Permissions {
  const isPro = tier === 'pro';
  const remainingEstimateCount = isPro
    ? null
    : Math.max(0, FREE_LIMITS.estimatesPerMonth - usage.monthlyEstimateCount);
  return {
    tier,
    remainingEstimateCount,
    canSaveEstimate: remainingEstimateCount !== 0,
    canUseAdvancedTemplates: isPro,
    maxResumeCount: isPro ? Infinity : FREE_LIMITS.resumes,
    maxComparedOfferCount: isPro ? Infinity : FREE_LIMITS.comparedOffers,
    hasAds: !isPro,
  };
}
