import type { ReactNode } from 'react';
import { useController, useWatch, type FieldPath, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { AmountField } from '../../../components/form/AmountField';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import type { PayPeriod } from '../../../domain/payPeriod';
import { useMoney } from '../../../hooks/useMoney';
import type { OfferFormValues } from './offerFormValues';
import type { OfferForm } from './useOfferForm';

interface ControlledFieldProps extends TextFieldProps {
  form: OfferForm;
  name: FieldPathByValue<OfferFormValues, string>;
  /** Fields to validate again when this one changes. */
  dependentFields?: FieldPath<OfferFormValues>[];
}

function useTextFieldProps({
  form,
  name,
  dependentFields,
  ...textFieldProps
}: ControlledFieldProps): TextFieldProps & { value: string } {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: dependentFields } });
  const error = fieldState.error?.message;
  return { ...textFieldProps, ref, value, onChangeText: onChange, onBlur, error };
}

export function OfferTextField(props: ControlledFieldProps): ReactNode {
  return <TextField {...useTextFieldProps(props)} />;
}

export function OfferPercentField(props: ControlledFieldProps): ReactNode {
  return (
    <OfferTextField
      inputMode="decimal"
      returnKeyType="done"
      trailing={
        <AppText variant="input" color="secondaryText">
          %
        </AppText>
      }
      {...props}
    />
  );
}

interface OfferAmountFieldProps extends ControlledFieldProps {
  period?: PayPeriod;
  /** Replaces the default hint, which shows the parsed amount as a yearly one. */
  describeAmount?: (formattedAmount: string, amount: string) => string;
}

export function OfferAmountField({
  period,
  describeAmount,
  ...props
}: OfferAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const fieldProps = useTextFieldProps(props);
  const currency = useWatch({ control: props.form.control, name: 'currency' });
  const { amount } = money.parseAmount(fieldProps.value, currency, { period });

  function getHint(parsedAmount: string): string {
    const formattedAmount = money.formatAmount(parsedAmount, currency);
    if (describeAmount) return describeAmount(formattedAmount, parsedAmount);
    const payHintKey = period === 'hour' ? 'fields.pay.parsedHourly' : 'fields.pay.parsed';
    return t(period ? payHintKey : 'offer.form.perYear', { amount: formattedAmount });
  }

  return (
    <AmountField {...fieldProps} currency={currency} hint={amount ? getHint(amount) : undefined} />
  );
}
