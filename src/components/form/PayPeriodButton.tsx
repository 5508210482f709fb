import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PAY_PERIODS, type PayPeriod } from '../../domain/payPeriod';
import { Button } from '../Button';
import { OptionSheet } from '../modal/OptionSheet';

interface PayPeriodButtonProps {
  period: PayPeriod;
  onChange: (period: PayPeriod) => void;
}

/** The `trailing` control of a pay field. */
export function PayPeriodButton({ period, onChange }: PayPeriodButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`fields.pay.periods.${period}`);
  return (
    <>
      <Button
        variant="link"
        icon="chevron-down"
        label={label}
        accessibilityLabel={`${t('fields.pay.periodTitle')}: ${label}`}
        style={{ flexDirection: 'row-reverse' }}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('fields.pay.periodTitle')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={PAY_PERIODS.map(value => ({
          value,
          title: t(`fields.pay.periodOptions.${value}`),
        }))}
        selectedValue={period}
        onSelect={onChange}
      />
    </>
  );
}
