import type { BigSource } from 'big.js';
import type { Offer, Resume, ScriptBasis, ScriptFacts } from '../../api/generated';
import { roundMarketAmount } from '../estimate/marketAmount';
import { getPeriodAmount, type PayPeriod } from '../payPeriod';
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

/**
 * The facts for an offer omit the current pay, which a new employer must not learn. In an hourly or
 * monthly script every amount names its period, because a competing offer stays annual.
 */
export function buildScriptFacts(
  { basis, anchorAmount, skills, achievements, competingOffer }: ScriptInput,
  formatAmount: (amount: BigSource, currency: string) => string,
  getUnit: (period: PayPeriod) => string,
): ScriptFacts {
  const { market, offer, currentPay, currency, payPeriod = 'year' } = basis;
  const addUnit = (text: string, period: PayPeriod): string =>
    payPeriod === 'year' ? text : `${text} ${getUnit(period)}`;
  const formatPay = (amount: string): string =>
    addUnit(formatAmount(getPeriodAmount(amount, payPeriod), currency), payPeriod);
  const formatMarketAmount = (amount: string): string =>
    addUnit(formatAmount(roundMarketAmount(amount, payPeriod), currency), payPeriod);

  const commonFacts = {
    title: basis.title,
    level: basis.level,
    city: basis.cityName,
    skills,
    achievements,
    anchor: formatPay(anchorAmount),
    market: {
      p25: formatMarketAmount(market.p25),
      p50: formatMarketAmount(market.p50),
      p75: formatMarketAmount(market.p75),
      p90: formatMarketAmount(market.p90),
    },
    competingOffer: competingOffer && {
      company: competingOffer.company,
      base: addUnit(formatAmount(competingOffer.base, competingOffer.currency), 'year'),
    },
  };
  if (!offer)
    return { ...commonFacts, purpose: 'raise', currentPay: currentPay && formatPay(currentPay) };
  return {
    ...commonFacts,
    purpose: 'offer',
    company: offer.company,
    offerBase: formatPay(offer.base),
    isOfferAtOrAboveP75: isOfferAtOrAboveP75(basis),
  };
}
