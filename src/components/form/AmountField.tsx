import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

export function AmountField({ currency, ...textFieldProps }: AmountFieldProps): ReactNode {
  const money = useMoney();
  return (
    <TextField
      prefix={money.getCurrency(currency).symbol}
      // The numeric keypads cannot type `85k`, and Android's drops a pasted decimal comma.
      keyboardType={Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'visible-password',
      } as const)}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
