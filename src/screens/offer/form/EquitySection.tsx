import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import {
  computeAnnualEquity,
  PERCENTS_BY_SCHEDULE,
  VESTING_SCHEDULES,
  VESTING_YEAR_INDEXES,
} from '../../../domain/offer/vesting';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { SectionCard } from '../components/SectionCard';
import { OfferAmountField, OfferPercentField } from './controlledFields';
import { EQUITY_TYPES } from './offerFormValues';
import type { OfferForm } from './useOfferForm';

function VestingField({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: 'vestingSchedule',
    rules: { deps: ['customPercents'] },
  });
  const percentsError = useFormState({ control: form.control }).errors.customPercents;
  const totalError = percentsError?.root?.message ?? percentsError?.message;
  const schedule = field.value;
  const messageProps =
    schedule === 'custom'
      ? { error: totalError }
      : {
          hint: t('offer.form.vestingSummary', {
            amounts: PERCENTS_BY_SCHEDULE[schedule].map(percent => `${percent}%`).join(', '),
          }),
        };
  return (
    <Field label={t('offer.form.vesting')} {...messageProps}>
      <SegmentedControl
        accessibilityLabel={t('offer.form.vesting')}
        values={VESTING_SCHEDULES}
        selectedValue={schedule}
        getLabel={value => t(`offer.form.schedules.${value}`)}
        onSelect={field.onChange}
      />
      {schedule === 'custom' && (
        <View style={styles.years}>
          {VESTING_YEAR_INDEXES.map(index => (
            <View key={index} style={styles.year}>
              <OfferPercentField
                form={form}
                name={`customPercents.${index}`}
                label={t('offer.year', { number: index + 1 })}
                dependentFields={['customPercents']}
                isInvalid={totalError !== undefined}
              />
            </View>
          ))}
        </View>
      )}
    </Field>
  );
}

export function EquitySection({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { field: equityType } = useController({
    control: form.control,
    name: 'equityType',
    rules: { deps: ['equityAnnual', 'grantValue', 'customPercents'] },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <SectionCard
      title={t('offer.form.equity')}
      subtitle={currency === 'USD' ? undefined : t('offer.form.equityHint')}
    >
      <SegmentedControl
        accessibilityLabel={t('offer.form.equity')}
        values={EQUITY_TYPES}
        selectedValue={equityType.value}
        getLabel={type => t(`offer.form.equityTypes.${type}`)}
        onSelect={equityType.onChange}
      />
      {equityType.value === 'annual' && (
        <OfferAmountField
          form={form}
          name="equityAnnual"
          label={t('offer.form.equityAnnual')}
          isOptional
        />
      )}
      {equityType.value === 'grant' && (
        <>
          <OfferAmountField
            form={form}
            name="grantValue"
            label={t('offer.form.grantValue')}
            describeAmount={(formattedAmount, amount) =>
              t('offer.form.grantHint', {
                amount: formattedAmount,
                annualAmount: money.formatAmount(computeAnnualEquity(amount), currency),
              })
            }
          />
          <VestingField form={form} />
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  year: { flexGrow: 1, flexBasis: '40%' },
});
