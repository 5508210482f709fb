import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PAY_PERIODS } from '../../domain/money/parseAmount';
import { useMoney } from '../../hooks/useMoney';
import { Button } from '../Button';
import { AmountField } from '../form/AmountField';
import { OptionSheet } from '../modal/OptionSheet';
import type { JobForm } from './useJobForm';

export function PayField({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const {
    field: { ref, value: pay, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'pay' });
  const [isOpen, setIsOpen] = useState(false);
  const { amount } = money.parseAmount(pay.text, pay.currency, { period: pay.period });
  const periodLabel = t(`fields.pay.periods.${pay.period}`);
  const hint = amount
    ? t(pay.period === 'hour' ? 'fields.pay.parsedHourly' : 'fields.pay.parsed', {
        amount: money.formatAmount(amount, pay.currency),
      })
    : t('fields.pay.hint');

  return (
    <>
      <AmountField
        ref={ref}
        label={t('fields.pay.label')}
        isOptional
        currency={pay.currency}
        value={pay.text}
        onChangeText={text => onChange({ ...pay, text })}
        onBlur={onBlur}
        hint={hint}
        error={fieldState.error?.message}
        trailing={
          <Button
            variant="link"
            icon="chevron-down"
            label={periodLabel}
            accessibilityLabel={`${t('fields.pay.periodTitle')}: ${periodLabel}`}
            style={{ flexDirection: 'row-reverse' }}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <OptionSheet
        title={t('fields.pay.periodTitle')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={PAY_PERIODS.map(period => ({
          value: period,
          title: t(`fields.pay.periods.${period}`),
        }))}
        selectedValue={pay.period}
        onSelect={period => onChange({ ...pay, period })}
      />
    </>
  );
}
