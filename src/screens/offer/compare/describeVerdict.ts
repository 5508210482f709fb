import type { TFunction } from 'i18next';
import type { IconName } from '../../../components/Icon';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { shortenName } from '../../../domain/offer/shortenName';
import { CLOSE_MARGIN_PERCENT, type Verdict } from '../../../domain/offer/verdict';

const MAX_NAME_LENGTH = 28;

export interface VerdictNote {
  icon: IconName;
  text: string;
}

export function getShortName({ offer }: ComparedOffer): string {
  return shortenName(offer.company, MAX_NAME_LENGTH);
}

/** `marginText` is the formatted `margin` of a verdict that has one. */
export function describeVerdict(
  verdict: Verdict,
  { offerCount, marginText }: { offerCount: number; marginText: string | null },
  t: TFunction,
): string {
  if (verdict.kind === 'none') return t('offer.compare.noVerdict');
  if (verdict.kind === 'tie') {
    const names = verdict.winners.map(getShortName);
    return t('offer.compare.tie', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  }
  const company = getShortName(verdict.winner);
  if (!marginText) return t('offer.compare.winnerWithoutMargin', { company });
  return t(offerCount > 2 ? 'offer.compare.winnerOfMany' : 'offer.compare.winner', {
    company,
    amount: marginText,
    runnerUp: getShortName(verdict.runnerUp),
  });
}

/** The reason for a verdict, and what limits its certainty. */
export function listVerdictNotes(
  verdict: Verdict,
  rankedOffers: ComparedOffer[],
  t: TFunction,
): VerdictNote[] {
  const cities = [...new Set(rankedOffers.flatMap(({ city }) => city ?? []))];
  const approximateCities = cities.filter(city => city.priceParity?.scope !== 'city');
  const notes: VerdictNote[] = [];
  if (verdict.kind === 'winner' && verdict.highestPaying) {
    const text = t('offer.compare.costOfLivingReason', {
      company: getShortName(verdict.highestPaying),
      city: verdict.highestPaying.city?.name,
      winnerCity: verdict.winner.city?.name,
    });
    notes.push({ icon: 'lightbulb-outline', text });
  }
  if (verdict.kind === 'winner' && verdict.isClose) {
    const text = t('offer.compare.closeMargin', { percent: CLOSE_MARGIN_PERCENT });
    notes.push({ icon: 'scale-balance', text });
  }
  if (new Set(cities.map(city => city.countryIso3)).size > 1) {
    notes.push({ icon: 'bank-outline', text: t('offer.compare.differentTaxes') });
  }
  if (approximateCities.length > 0) {
    const text = t('offer.compare.approximatePrices', {
      cities: approximateCities.map(city => city.name).join(', '),
    });
    notes.push({ icon: 'map-outline', text });
  }
  return notes;
}
