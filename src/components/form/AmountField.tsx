import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/dates';
import { convertAmount, serializeAmount } from '../../domain/money/currency';
import { findOtherCurrencyCode } from '../../domain/money/currencyMarks';
import { useMoney } from '../../hooks/useMoney';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

/** More digits would suggest a precision that a stored exchange rate lacks. */
const CONVERSION_SIGNIFICANT_DIGIT_COUNT = 4;

/** Offers to convert an amount that was typed in another currency, such as `$120k` in a GBP field. */
function ConversionNotice({ currency, value = '', onChangeText }: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const fieldCurrency = money.getCurrency(currency);
  const typedCode = findOtherCurrencyCode(value, fieldCurrency);
  if (!typedCode) return null;
  const { amount } = money.parseAmount(value, typedCode);
  const conversion = amount && convertAmount(amount, money.getCurrency(typedCode), fieldCurrency);
  if (!conversion || !conversion.rateDate) return null;
  const convertedAmount = serializeAmount(
    conversion.amount.prec(CONVERSION_SIGNIFICANT_DIGIT_COUNT),
  );
  return (
    <View style={styles.notice}>
      <Notice
        tone="brand"
        icon="swap-horizontal"
        message={t('offer.conversion.message', {
          typedAmount: `${typedCode} ${money.formatInput(amount, typedCode)}`,
          amount: money.formatAmount(convertedAmount, currency),
          date: formatDate(conversion.rateDate),
        })}
        action={{
          label: t('offer.conversion.action'),
          onPress: () => onChangeText?.(money.formatInput(convertedAmount, currency)),
        }}
      />
    </View>
  );
}

export function AmountField({ currency, ...textFieldProps }: AmountFieldProps): ReactNode {
  const money = useMoney();
  const fieldCurrency = money.getCurrency(currency);
  const isOtherCurrency = Boolean(findOtherCurrencyCode(textFieldProps.value ?? '', fieldCurrency));
  return (
    <View>
      <TextField
        prefix={isOtherCurrency ? undefined : fieldCurrency.symbol}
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
      <ConversionNotice currency={currency} {...textFieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xs } });
