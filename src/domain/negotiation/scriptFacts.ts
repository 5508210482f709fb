import type { Offer, Resume, ScriptBasis, ScriptFacts } from '../../api/generated';
import { isOfferAtOrAboveP75 } from './anchor';

export const MAX_ACHIEVEMENT_COUNT = 5;
const MAX_ACHIEVEMENT_LENGTH = 200;

export interface ScriptInput {
  basis: ScriptBasis;
  anchorAmount: string;
  skills: string[];
  achievements: string[];
  competingOffer: Offer | null;
}

/** The distinct experience bullets. An overlong one is omitted, since cutting it could change a number. */
export function listAchievements(resumes: Resume[]): string[] {
  const texts = resumes
    .flatMap(resume => resume.experience)
    .flatMap(item => item.bullets)
    .map(bullet => bullet.text.trim());
  return [...new Set(texts)].filter(text => text !== '' && text.length <= MAX_ACHIEVEMENT_LENGTH);
}

/** The facts for an offer omit the current pay, which a new employer must not learn. */
export function buildScriptFacts(
  { basis, anchorAmount, skills, achievements, competingOffer }: ScriptInput,
  formatAmount: (amount: string, currency: string) => string,
): ScriptFacts {
  const { market, offer, currentPay, currency } = basis;
  const commonFacts = {
    title: basis.title,
    level: basis.level,
    city: basis.cityName,
    skills,
    achievements,
    anchor: formatAmount(anchorAmount, currency),
    market: {
      p25: formatAmount(market.p25, currency),
      p50: formatAmount(market.p50, currency),
      p75: formatAmount(market.p75, currency),
      p90: formatAmount(market.p90, currency),
    },
    competingOffer: competingOffer && {
      company: competingOffer.company,
      base: formatAmount(competingOffer.base, competingOffer.currency),
    },
  };
  if (!offer)
    return {
      ...commonFacts,
      purpose: 'raise',
      currentPay: currentPay && formatAmount(currentPay, currency),
    };
  return {
    ...commonFacts,
    purpose: 'offer',
    company: offer.company,
    offerBase: formatAmount(offer.base, currency),
    isOfferAtOrAboveP75: isOfferAtOrAboveP75(basis),
  };
}
