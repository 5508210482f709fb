import Big, { type BigSource } from 'big.js';
import type { Offer } from '../../api/generated';
import { scaleAmount } from '../money/scaleAmount';
import { computeVestedAmounts, VESTING_YEAR_INDEXES } from './vesting';

export const PAY_COMPONENTS = ['base', 'bonus', 'equity', 'perks'] as const;
export type PayComponent = (typeof PAY_COMPONENTS)[number];

export type Compensation = Record<PayComponent | 'total', Big>;

export type AnnualPay = Pick<Offer, 'base' | 'bonusType' | 'bonusValue' | 'equityAnnual'> & {
  perks: { value: string }[];
};

export function sumAmounts(amounts: BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/** Annual amounts in the offer's currency. The signing bonus is not part of `total`. */
export function computeCompensation(pay: AnnualPay): Compensation {
  const base = new Big(pay.base);
  const bonus =
    pay.bonusType === 'percent' ? base.times(pay.bonusValue).times(0.01) : new Big(pay.bonusValue);
  const equity = new Big(pay.equityAnnual);
  const perks = sumAmounts(pay.perks.map(perk => perk.value));
  return { base, bonus, equity, perks, total: sumAmounts([base, bonus, equity, perks]) };
}

/** Years 1 to 4, with the signing bonus in the first and equity as it vests. */
export function computeYearlyTotals(
  offer: Offer,
  { total, equity } = computeCompensation(offer),
): Big[] {
  const totalWithoutEquity = total.minus(equity);
  const yearlyTotals = offer.equityGrant
    ? computeVestedAmounts(offer.equityGrant).map(amount => totalWithoutEquity.plus(amount))
    : VESTING_YEAR_INDEXES.map(() => total);
  return yearlyTotals.map((yearlyTotal, yearIndex) =>
    yearIndex === 0 ? yearlyTotal.plus(offer.signingBonus) : yearlyTotal,
  );
}

/** The base pay at which the annual total is `targetTotal`. A percent bonus grows with the base. */
export function computeBaseForTotal(
  pay: AnnualPay,
  targetTotal: Big,
  { bonus, equity, perks } = computeCompensation(pay),
): Big {
  const baseAndBonus = targetTotal.minus(equity).minus(perks);
  return pay.bonusType === 'percent'
    ? scaleAmount(baseAndBonus, '100', new Big(pay.bonusValue).plus(100).toFixed())
    : baseAndBonus.minus(bonus);
}
