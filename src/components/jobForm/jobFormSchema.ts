import type { TFunction } from 'i18next';
import * as v from 'valibot';
import type { Level, Profile } from '../../api/generated';
import { vCityId, vJobTitle, vLevel, vSkills } from '../../api/generated/valibot.gen';
import type { EstimateInput } from '../../domain/estimate/createEstimate';
import { getPeriodAmount, PAY_PERIODS, type PayPeriod } from '../../domain/payPeriod';
import type { Money } from '../../hooks/useMoney';
import { describeAmountError } from '../../i18n/describeAmountError';

/** The fields that the profile and the estimate form share. */
export interface JobFormValues {
  title: string;
  occupationCode: string | null;
  level: Level;
  cityId: string;
  skills: string[];
  pay: { text: string; period: PayPeriod; currency: string };
}

export function getJobFormValues(profile: Profile | undefined, money: Money): JobFormValues {
  const currency = profile?.currency ?? 'USD';
  const period = profile?.payPeriod ?? 'year';
  const pay = profile?.currentBase ? getPeriodAmount(profile.currentBase, period).toFixed() : null;
  return {
    title: profile?.title ?? '',
    occupationCode: profile?.occupationCode ?? null,
    level: profile?.level ?? 'mid',
    cityId: profile?.cityId ?? '',
    skills: profile?.skills ?? [],
    pay: { text: money.formatInput(pay, currency), period, currency },
  };
}

export function createJobFormSchema(
  money: Money,
  t: TFunction,
): v.GenericSchema<JobFormValues, EstimateInput> {
  const paySchema = v.pipe(
    v.object({ text: v.string(), period: v.picklist(PAY_PERIODS), currency: v.string() }),
    v.rawTransform(({ dataset: { value }, addIssue }) => {
      const { text, period, currency } = value;
      const { amount, error } = money.parseAmount(text, currency, { period });
      const maxAmount = money.formatAmount(money.getCurrency(currency).maxAmount, currency);
      if (error) addIssue({ message: describeAmountError(error, maxAmount, t) });
      return { currentBase: amount ?? null, currency, payPeriod: period };
    }),
  );
  return v.pipe(
    v.object({
      title: v.pipe(
        v.string(),
        v.trim(),
        v.check(title => v.is(vJobTitle, title), t('fields.title.length')),
      ),
      occupationCode: v.nullable(v.string()),
      level: vLevel,
      cityId: v.message(vCityId, t('fields.city.required')),
      skills: vSkills,
      pay: paySchema,
    }),
    v.transform(({ pay, ...fields }) => ({ ...fields, ...pay })),
  );
}
