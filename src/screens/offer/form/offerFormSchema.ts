import type { TFunction } from 'i18next';
import * as v from 'valibot';
import type { Offer } from '../../../api/generated';
import {
  vBonusPercent,
  vCityId,
  vCompanyName,
  vOfferNotes,
  vPerkName,
} from '../../../api/generated/valibot.gen';
import { PAY_PERIODS } from '../../../domain/payPeriod';
import { formatPercentInput, parsePercent } from '../../../domain/money/parsePercent';
import { sumAmounts, type AnnualPay } from '../../../domain/offer/compensation';
import {
  computeAnnualEquity,
  PERCENTS_BY_SCHEDULE,
  VESTING_SCHEDULES,
} from '../../../domain/offer/vesting';
import type { Money } from '../../../hooks/useMoney';
import { describeAmountError } from '../../../i18n/describeAmountError';
import { BONUS_TYPES, EQUITY_TYPES, type OfferFormValues } from './offerFormValues';

export type OfferFormOutput = Omit<Offer, 'createdAt' | 'isCurrentJob'>;

type TextSchema = v.GenericSchema<string>;

interface OfferFormSchemas {
  /** Only the fields of the running total, so that it shows before the form is complete. */
  annualPay: v.GenericSchema<unknown, AnnualPay>;
  offer: v.GenericSchema<OfferFormValues, OfferFormOutput>;
}

const VestingPercent = v.pipe(v.number(), v.maxValue(100));

function createTextSchema(limits: TextSchema, message: string): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(text => v.safeParse(limits, text).success, message),
  );
}

function createNameSchema(
  limits: TextSchema,
  blankMessage: string,
  lengthMessage: string,
): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(blankMessage),
    createTextSchema(limits, lengthMessage),
  );
}

function createPercentSchema(
  money: Money,
  range: v.GenericSchema<number>,
  message: string,
): TextSchema {
  return v.pipe(
    v.string(),
    v.transform(text => parsePercent(text, money.separators)),
    v.string(message),
    v.check(percent => v.is(range, Number(percent)), message),
  );
}

/** Blank text is 0. */
function createAmountSchema(
  money: Money,
  t: TFunction,
  currency: string,
  options: Parameters<Money['parseAmount']>[2],
): TextSchema {
  const maxAmount = money.formatAmount(money.getCurrency(currency).maxAmount, currency);
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset: { value: text }, addIssue }) => {
      const { amount, error } = money.parseAmount(text, currency, options);
      if (error) addIssue({ message: describeAmountError(error, maxAmount, t) });
      return amount ?? '0';
    }),
  );
}

/** The rules depend on the currency and the chosen alternatives in `values`; a hidden field is not validated. */
export function createOfferFormSchemas(
  values: OfferFormValues,
  money: Money,
  t: TFunction,
): OfferFormSchemas {
  const { currency, basePeriod, bonusType, vestingSchedule } = values;
  const isPercentBonus = bonusType === 'percent';
  const isGrant = values.equityType === 'grant';
  const hiddenText = v.string();
  const amount = createAmountSchema(money, t, currency, { isZeroAllowed: true });

  const payFields = v.object({
    base: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('offer.form.baseRequired')),
      createAmountSchema(money, t, currency, { period: basePeriod }),
    ),
    bonusPercent: isPercentBonus
      ? createPercentSchema(money, vBonusPercent, t('offer.form.bonusPercentRange'))
      : hiddenText,
    bonusAmount: isPercentBonus ? hiddenText : amount,
    equityAnnual: isGrant ? hiddenText : amount,
    grantValue: isGrant ? amount : hiddenText,
    perks: v.array(v.object({ value: amount })),
  });
  const customPercents = v.pipe(
    v.array(createPercentSchema(money, VestingPercent, t('offer.form.vestingRange'))),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed || dataset.issues) return;
      const sum = sumAmounts(dataset.value);
      if (sum.eq(100)) return;
      const percent = formatPercentInput(sum.toFixed(), money.separators);
      addIssue({ message: t('offer.form.vestingSum', { percent }) });
    }),
  );
  const allFields = v.object({
    company: createNameSchema(
      vCompanyName,
      t('offer.form.companyRequired'),
      t('offer.form.companyLength'),
    ),
    cityId: v.message(vCityId, t('fields.city.required')),
    currency: v.string(),
    basePeriod: v.picklist(PAY_PERIODS),
    bonusType: v.picklist(BONUS_TYPES),
    equityType: v.picklist(EQUITY_TYPES),
    vestingSchedule: v.picklist(VESTING_SCHEDULES),
    ...payFields.entries,
    signingBonus: amount,
    customPercents: isGrant && vestingSchedule === 'custom' ? customPercents : v.array(hiddenText),
    perks: v.array(
      v.object({
        name: createNameSchema(
          vPerkName,
          t('offer.form.perkNameRequired'),
          t('offer.form.perkNameLength'),
        ),
        value: amount,
      }),
    ),
    notes: createTextSchema(vOfferNotes, t('offer.form.notesLength')),
  });

  const getAnnualPay = (fields: v.InferOutput<typeof payFields>): AnnualPay => ({
    base: fields.base,
    bonusType,
    bonusValue: isPercentBonus ? fields.bonusPercent : fields.bonusAmount,
    equityAnnual: isGrant ? computeAnnualEquity(fields.grantValue) : fields.equityAnnual,
    perks: fields.perks,
  });
  const getOffer = (fields: v.InferOutput<typeof allFields>): OfferFormOutput => {
    const { company, cityId, signingBonus, grantValue, perks, notes } = fields;
    const vestingPercents =
      vestingSchedule === 'custom' ? fields.customPercents : PERCENTS_BY_SCHEDULE[vestingSchedule];
    const equityGrant =
      isGrant && grantValue !== '0' ? { value: grantValue, vestingPercents } : null;
    const pay = getAnnualPay(fields);
    return { ...pay, company, cityId, currency, equityGrant, signingBonus, perks, notes };
  };
  return {
    annualPay: v.pipe(payFields, v.transform(getAnnualPay)),
    offer: v.pipe(allFields, v.transform(getOffer)),
  };
}
