import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../api/generated';
import { CityField } from '../../../components/form/CityField';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { PayPeriodButton } from '../../../components/form/PayPeriodButton';
import { findCity } from '../../../domain/city/cities';
import type { PayPeriod } from '../../../domain/payPeriod';
import { useDataset } from '../../../hooks/useDataset';
import { OfferAmountField, OfferTextField } from './controlledFields';
import type { OfferForm } from './useOfferForm';

const AMOUNT_FIELDS = [
  'base',
  'bonusAmount',
  'signingBonus',
  'equityAnnual',
  'grantValue',
  'perks',
] as const;

/** Company, city, currency and base pay. */
export function JobSection({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const cityId = useController({ control, name: 'cityId' });
  const currency = useController({ control, name: 'currency' });
  const basePeriod = useController({ control, name: 'basePeriod' });
  const city = findCity(useDataset(), cityId.field.value);

  /** The maximum amount depends on the currency and the period. */
  function revalidateAmounts(): void {
    void form.trigger(AMOUNT_FIELDS.filter(name => form.getValues(name).length > 0));
  }

  function changeCurrency(code: string): void {
    currency.field.onChange(code);
    revalidateAmounts();
  }

  function changeBasePeriod(period: PayPeriod): void {
    basePeriod.field.onChange(period);
    revalidateAmounts();
  }

  function changeCity({ id, currency: cityCurrency }: City): void {
    // Once a currency has been set, typed pay keeps it: changing the unit would change its value.
    const isCurrencySet = city !== undefined || currency.fieldState.isDirty;
    cityId.field.onChange(id);
    if (!isCurrencySet || form.getValues('base').trim() === '') changeCurrency(cityCurrency);
  }

  return (
    <>
      <OfferTextField
        form={form}
        name="company"
        label={t('offer.form.company')}
        placeholder={t('offer.form.companyPlaceholder')}
        icon="domain"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <CityField
        cityId={cityId.field.value}
        onChange={changeCity}
        error={cityId.fieldState.error?.message}
        hint={
          city && city.currency !== currency.field.value
            ? t('offer.form.otherCurrency', {
                city: city.name,
                cityCurrency: city.currency,
                currency: currency.field.value,
              })
            : undefined
        }
      />
      <CurrencyField currency={currency.field.value} onChange={changeCurrency} />
      <OfferAmountField
        form={form}
        name="base"
        label={t('offer.form.base')}
        period={basePeriod.field.value}
        trailing={<PayPeriodButton period={basePeriod.field.value} onChange={changeBasePeriod} />}
      />
    </>
  );
}
