import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { useMoney } from '../../../hooks/useMoney';
import { SectionCard } from '../components/SectionCard';
import { OfferAmountField, OfferPercentField } from './controlledFields';
import { BONUS_TYPES } from './offerFormValues';
import { useRunningCompensation, type OfferForm } from './useOfferForm';

export function BonusSection({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { field: bonusType } = useController({
    control: form.control,
    name: 'bonusType',
    rules: { deps: ['bonusPercent', 'bonusAmount'] },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const bonus = useRunningCompensation(form)?.bonus;
  return (
    <SectionCard title={t('offer.form.bonus')}>
      <SegmentedControl
        accessibilityLabel={t('offer.form.bonus')}
        values={BONUS_TYPES}
        selectedValue={bonusType.value}
        getLabel={type => t(`offer.form.bonusTypes.${type}`)}
        onSelect={bonusType.onChange}
      />
      {bonusType.value === 'percent' ? (
        <OfferPercentField
          form={form}
          name="bonusPercent"
          label={t('offer.form.bonusPercent')}
          isOptional
          hint={
            bonus?.gt(0)
              ? t('offer.form.perYear', { amount: money.formatAmount(bonus, currency) })
              : undefined
          }
        />
      ) : (
        <OfferAmountField
          form={form}
          name="bonusAmount"
          label={t('offer.form.bonusAmount')}
          isOptional
        />
      )}
      <OfferAmountField
        form={form}
        name="signingBonus"
        label={t('offer.form.signingBonus')}
        isOptional
        describeAmount={amount => t('offer.form.signingBonusHint', { amount })}
      />
    </SectionCard>
  );
}
