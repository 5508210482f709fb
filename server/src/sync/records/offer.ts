import * as v from 'valibot';
import { Amount, CityId, CurrencyCode, PositiveAmount, Timestamp } from '../../http/schemas.ts';

/** The limit of the lowest-value currencies. The form applies each currency's own `maxAmount`. */
const MAX_AMOUNT = 100_000_000_000;

const checkMaxAmount = v.check(
  (amount: string) => Number(amount) <= MAX_AMOUNT,
  `must be at most ${MAX_AMOUNT}`,
);
const OfferAmount = v.pipe(Amount, checkMaxAmount);

function isFullyVested(percents: string[]): boolean {
  return Math.abs(percents.reduce((sum, percent) => sum + Number(percent), 0) - 100) < 1e-9;
}

const CompanyName = v.pipe(v.string(), v.minLength(1), v.maxLength(80));
const BonusPercent = v.pipe(v.number(), v.minValue(0), v.maxValue(300));
const OfferNotes = v.pipe(v.string(), v.maxLength(2000));
const PerkName = v.pipe(v.string(), v.minLength(1), v.maxLength(60));
const Perk = v.object({ name: PerkName, value: OfferAmount });
const Perks = v.pipe(v.array(Perk), v.maxLength(20));

const EquityGrant = v.object({
  value: OfferAmount,
  /** The share of `value` that vests in each year, from the first. */
  vestingPercents: v.pipe(
    v.array(Amount),
    v.maxLength(4),
    v.check(isFullyVested, 'must add up to 100'),
  ),
});

/** Amounts are in `currency` and annual, except `signingBonus` and `equityGrant`. */
export const Offer = v.pipe(
  v.object({
    company: CompanyName,
    cityId: CityId,
    currency: CurrencyCode,
    base: v.pipe(PositiveAmount, checkMaxAmount),
    bonusType: v.picklist(['percent', 'fixed']),
    bonusValue: OfferAmount,
    /** With an `equityGrant`, its average over four years. */
    equityAnnual: OfferAmount,
    equityGrant: v.nullable(EquityGrant),
    signingBonus: OfferAmount,
    perks: Perks,
    notes: OfferNotes,
    isCurrentJob: v.boolean(),
    createdAt: Timestamp,
  }),
  v.forward(
    v.check(
      ({ bonusType, bonusValue }) =>
        bonusType === 'fixed' || v.is(BonusPercent, Number(bonusValue)),
      'must be from 0 to 300 when bonusType is percent',
    ),
    ['bonusValue'],
  ),
);

export const namedOfferSchemas = {
  CompanyName,
  BonusPercent,
  OfferNotes,
  PerkName,
  Perk,
  Perks,
  EquityGrant,
  Offer,
};
