import type { Dataset, Estimate, Offer, ScriptBasis } from '../../api/generated';
import { findCity } from '../city/cities';
import { convertAmount, getCurrency, serializeAmount } from '../money/currency';

/** The pay as the user entered it, in the currency in which it is paid. */
function findCurrentPay(
  estimate: Estimate,
  offer: Offer | null,
): { amount: string; currency: string } | null {
  if (offer?.isCurrentJob) return { amount: offer.base, currency: offer.currency };
  if (estimate.convertedFrom) return estimate.convertedFrom;
  return estimate.currentBase
    ? { amount: estimate.currentBase, currency: estimate.currency }
    : null;
}

/**
 * Expresses the market and the current pay in the currency of the negotiation. No offer, or the
 * current job, gives the basis of a raise. Returns null when an exchange rate is missing.
 */
export function createBasis(
  dataset: Pick<Dataset, 'cities' | 'currencies'>,
  estimate: Estimate,
  offer: Offer | null,
): ScriptBasis | null {
  const pay = findCurrentPay(estimate, offer);
  const currency = getCurrency(dataset, offer?.currency ?? pay?.currency ?? estimate.currency);
  const marketRate = convertAmount(1, getCurrency(dataset, estimate.currency), currency);
  const convertedPay =
    pay && convertAmount(pay.amount, getCurrency(dataset, pay.currency), currency);
  if (!marketRate || (pay && !convertedPay)) return null;

  const convertPercentile = (amount: string): string =>
    marketRate.amount.times(amount).round().toFixed();
  const newOffer = offer?.isCurrentJob ? null : offer;
  const isOtherCity = offer !== null && offer.cityId !== estimate.cityId;
  return {
    title: estimate.title,
    level: estimate.level,
    cityName: estimate.cityName,
    isApproximate: estimate.isApproximate,
    currency: currency.code,
    market: {
      p25: convertPercentile(estimate.p25),
      p50: convertPercentile(estimate.p50),
      p75: convertPercentile(estimate.p75),
      p90: convertPercentile(estimate.p90),
    },
    offer: newOffer && { company: newOffer.company, base: newOffer.base },
    otherCityName: isOtherCity ? (findCity(dataset, offer.cityId)?.name ?? offer.company) : null,
    // Converted pay is as approximate as its rate, so it has no fraction.
    currentPay:
      convertedPay &&
      serializeAmount(convertedPay.rateDate ? convertedPay.amount.round() : convertedPay.amount),
    // The period of the current job says nothing about a new employer's.
    payPeriod: newOffer ? 'year' : (estimate.payPeriod ?? 'year'),
    rateDate: marketRate.rateDate ?? convertedPay?.rateDate ?? null,
  };
}
