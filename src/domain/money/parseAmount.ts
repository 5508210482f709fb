import type { Currency } from '../../api/generated';
import { getAnnualAmount, type PayPeriod } from '../payPeriod';
import { serializeAmount } from './currency';
import { findOtherCurrencyMark } from './currencyMarks';
import { parseNumber, type NumberSeparators } from './parseNumber';

export type AmountError = 'invalid' | 'ambiguous' | 'otherCurrency' | 'notPositive' | 'tooLarge';

/** `amount` is null for blank text. */
export type ParsedAmount =
  { amount: string | null; error?: never } | { amount?: never; error: AmountError };

export interface AmountOptions {
  currency: Currency;
  separators: NumberSeparators;
  period?: PayPeriod;
  isZeroAllowed?: boolean;
}

/** Parses a typed amount to its annual full-time value and checks it against the currency's limit. */
export function parseAmount(
  text: string,
  { currency, separators, period = 'year', isZeroAllowed = false }: AmountOptions,
): ParsedAmount {
  if (text.trim() === '') return { amount: null };
  if (findOtherCurrencyMark(text, currency)) return { error: 'otherCurrency' };
  const { value, error } = parseNumber(text, separators, {
    units: [currency.code, currency.symbol],
    hasThreeFractionDigits: currency.minorUnitCount === 3,
  });
  if (error) return { error };
  const annualAmount = getAnnualAmount(value, period);
  const amount = serializeAmount(annualAmount);
  if (amount === '0' && !isZeroAllowed) return { error: 'notPositive' };
  if (annualAmount.gt(currency.maxAmount)) return { error: 'tooLarge' };
  return { amount };
}
