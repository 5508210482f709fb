import type Big from 'big.js';
import type { City, Dataset, Offer } from '../../api/generated';
import { findCity } from '../city/cities';
import {
  computePriceIndex,
  convertPurchasingPower,
  REFERENCE_PRICES,
  type PurchasingPowerError,
} from '../costOfLiving/convertPurchasingPower';
import { convertAmount, getCurrency } from '../money/currency';
import { scaleAmount } from '../money/scaleAmount';
import {
  computeBaseForTotal,
  computeCompensation,
  computeYearlyTotals,
  sumAmounts,
  type Compensation,
} from './compensation';

export interface OfferRecord {
  id: string;
  data: Offer;
}

/** Amounts are in the offer's currency unless stated; a figure is null without its rate or index. */
interface ValuedOffer {
  id: string;
  offer: Offer;
  city: City | undefined;
  compensation: Compensation;
  yearlyTotals: Big[];
  /** The total in US dollars at average US prices. It decides the rank, so the home city cannot. */
  purchasingPower: Big | null;
  unrankedReason: PurchasingPowerError | null;
  /** The total in the home currency, at the exchange rate. */
  convertedTotal: Big | null;
  /** The city's price level, with the home city at 100. */
  priceIndex: Big | null;
  /** In the home currency, at home prices. */
  adjustedTotal: Big | null;
  adjustedFourYearTotal: Big | null;
  rateDates: (string | null | undefined)[];
}

export interface ComparedOffer extends ValuedOffer {
  rank: number | null;
  /** The base pay that would tie with the winner; null for a winner or an unranked offer. */
  breakEvenBase: Big | null;
}

/** It carries no amount, so no view can show one. */
export interface LockedOffer {
  id: string;
  company: string;
}

export interface Comparison {
  /** By rank, with unranked offers last. */
  offers: ComparedOffer[];
  lockedOffers: LockedOffer[];
  /** The date of the oldest rate used; null when none was needed. */
  rateDate: string | null;
}

function valueOffer(dataset: Dataset, { id, data: offer }: OfferRecord, home: City): ValuedOffer {
  const city = findCity(dataset, offer.cityId);
  const compensation = computeCompensation(offer);
  const yearlyTotals = computeYearlyTotals(offer, compensation);
  const localTotal = city && { amount: compensation.total, currency: offer.currency, city };
  const localFourYearTotal = localTotal && { ...localTotal, amount: sumAmounts(yearlyTotals) };
  const reference = localTotal && convertPurchasingPower(dataset, localTotal, REFERENCE_PRICES);
  const adjusted = localTotal && convertPurchasingPower(dataset, localTotal, home);
  const adjustedFourYears =
    localFourYearTotal && convertPurchasingPower(dataset, localFourYearTotal, home);
  const converted = convertAmount(
    compensation.total,
    getCurrency(dataset, offer.currency),
    getCurrency(dataset, home.currency),
  );
  return {
    id,
    offer,
    city,
    compensation,
    yearlyTotals,
    purchasingPower: reference?.amount ?? null,
    unrankedReason: reference ? (reference.error ?? null) : 'missingIndex',
    convertedTotal: converted?.amount ?? null,
    priceIndex: city ? computePriceIndex(dataset, city, home) : null,
    adjustedTotal: adjusted?.amount ?? null,
    adjustedFourYearTotal: adjustedFourYears?.amount ?? null,
    rateDates: [reference?.rateDate, converted?.rateDate],
  };
}

/** Offers whose purchasing power is equal to the cent share a rank. */
function rankOffers(offers: ValuedOffer[]): ComparedOffer[] {
  const descendingPowers = offers
    .flatMap(({ purchasingPower }) => purchasingPower ?? [])
    .sort((left, right) => right.cmp(left));
  const [maxPower] = descendingPowers;
  const roundedPowers = descendingPowers.map(power => power.toFixed(2));
  return offers.map(valued => {
    const { offer, compensation, purchasingPower } = valued;
    if (!purchasingPower || !maxPower) return { ...valued, rank: null, breakEvenBase: null };
    const rank = roundedPowers.indexOf(purchasingPower.toFixed(2)) + 1;
    if (rank === 1) return { ...valued, rank, breakEvenBase: null };
    const breakEvenTotal = scaleAmount(
      compensation.total,
      maxPower.toFixed(),
      purchasingPower.toFixed(),
    );
    const breakEvenBase = computeBaseForTotal(offer, breakEvenTotal, compensation);
    return { ...valued, rank, breakEvenBase };
  });
}

/** Compares the first `maxOfferCount` of `records` and locks the rest. */
export function compareOffers(
  dataset: Dataset,
  records: OfferRecord[],
  { homeCity, maxOfferCount }: { homeCity: City; maxOfferCount: number },
): Comparison {
  const offers = rankOffers(
    records.slice(0, maxOfferCount).map(record => valueOffer(dataset, record, homeCity)),
  );
  const lastRank = offers.length + 1;
  const rateDates = offers.flatMap(offer => offer.rateDates).flatMap(date => date ?? []);
  return {
    offers: offers.sort((left, right) => (left.rank ?? lastRank) - (right.rank ?? lastRank)),
    lockedOffers: records
      .slice(maxOfferCount)
      .map(({ id, data }) => ({ id, company: data.company })),
    rateDate: rateDates.sort()[0] ?? null,
  };
}
