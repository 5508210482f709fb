import type { Offer } from '../../../api/generated';
import type { PayPeriod } from '../../../domain/payPeriod';
import { formatPercentInput } from '../../../domain/money/parsePercent';
import {
  getVestingSchedule,
  PERCENTS_BY_SCHEDULE,
  VESTING_YEAR_INDEXES,
  type VestingSchedule,
} from '../../../domain/offer/vesting';
import type { Money } from '../../../hooks/useMoney';

export const BONUS_TYPES = ['percent', 'fixed'] as const;
export const EQUITY_TYPES = ['annual', 'grant'] as const;

/** Each alternative has its own text, so that switching between them loses nothing. */
export interface OfferFormValues {
  company: string;
  cityId: string;
  currency: string;
  base: string;
  basePeriod: PayPeriod;
  bonusType: Offer['bonusType'];
  bonusPercent: string;
  bonusAmount: string;
  signingBonus: string;
  equityType: (typeof EQUITY_TYPES)[number];
  equityAnnual: string;
  grantValue: string;
  vestingSchedule: VestingSchedule;
  customPercents: string[];
  perks: { name: string; value: string }[];
  notes: string;
}

export function getOfferFormValues(offer: Partial<Offer>, money: Money): OfferFormValues {
  const { currency = 'USD', bonusType = 'percent', bonusValue = '0', equityGrant } = offer;
  const formatAmount = (amount = '0'): string =>
    amount === '0' ? '' : money.formatInput(amount, currency);
  const formatPercent = (percent = '0'): string =>
    percent === '0' ? '' : formatPercentInput(percent, money.separators);
  const vestingPercents = equityGrant?.vestingPercents ?? PERCENTS_BY_SCHEDULE.even;
  return {
    company: offer.company ?? '',
    cityId: offer.cityId ?? '',
    currency,
    base: formatAmount(offer.base),
    basePeriod: 'year',
    bonusType,
    bonusPercent: bonusType === 'percent' ? formatPercent(bonusValue) : '',
    bonusAmount: bonusType === 'fixed' ? formatAmount(bonusValue) : '',
    signingBonus: formatAmount(offer.signingBonus),
    equityType: equityGrant ? 'grant' : 'annual',
    equityAnnual: formatAmount(offer.equityAnnual),
    grantValue: formatAmount(equityGrant?.value),
    vestingSchedule: getVestingSchedule(vestingPercents),
    customPercents: VESTING_YEAR_INDEXES.map(index => formatPercent(vestingPercents[index])),
    perks: offer.perks?.map(({ name, value }) => ({ name, value: formatAmount(value) })) ?? [],
    notes: offer.notes ?? '',
  };
}
