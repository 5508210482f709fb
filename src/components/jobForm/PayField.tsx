import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { AmountField } from '../form/AmountField';
import { PayPeriodButton } from '../form/PayPeriodButton';
import type { JobForm } from './useJobForm';

export function PayField({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const {
    field: { ref, value: pay, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'pay' });
  const { amount } = money.parseAmount(pay.text, pay.currency, { period: pay.period });
  const hint = amount
    ? t(pay.period === 'hour' ? 'fields.pay.parsedHourly' : 'fields.pay.parsed', {
        amount: money.formatAmount(amount, pay.currency),
      })
    : t('fields.pay.hint');

  return (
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
        <PayPeriodButton period={pay.period} onChange={period => onChange({ ...pay, period })} />
      }
    />
  );
}
