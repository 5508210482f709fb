import type { BigSource } from 'big.js';
import { useMemo } from 'react';
import type { Currency } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { getCurrency } from '../domain/money/currency';
import { formatAmount, formatCompactAmount, formatNumber } from '../domain/money/formatAmount';
import { parseAmount, type AmountOptions, type ParsedAmount } from '../domain/money/parseAmount';
import type { NumberSeparators } from '../domain/money/parseNumber';
import { useDataset } from './useDataset';

/** Formatting and parsing, bound to the device's separators and the dataset's currencies. */
export interface Money {
  separators: NumberSeparators;
  getCurrency: (code: string) => Currency;
  /** With the currency's minor units, for figures that the user entered or that follow exactly from them. */
  formatAmount: (amount: BigSource, code: string) => string;
  /** In whole units, for statistical figures. */
  formatWholeAmount: (amount: BigSource, code: string) => string;
  formatCompactAmount: (amount: BigSource, code: string) => string;
  /** The text that prefills an amount field. */
  formatInput: (amount: string | null, code: string) => string;
  parseAmount: (
    text: string,
    code: string,
    options?: Pick<AmountOptions, 'period' | 'isZeroAllowed'>,
  ) => ParsedAmount;
}

export function useMoney(): Money {
  const { locale } = useServices();
  const dataset = useDataset();
  return useMemo(() => {
    const separators = locale.getNumberSeparators();
    return {
      separators,
      getCurrency: code => getCurrency(dataset, code),
      formatAmount: (amount, code) => formatAmount(amount, getCurrency(dataset, code), separators),
      formatWholeAmount: (amount, code) =>
        formatAmount(amount, { ...getCurrency(dataset, code), minorUnitCount: 0 }, separators),
      formatCompactAmount: (amount, code) =>
        formatCompactAmount(amount, getCurrency(dataset, code), separators),
      formatInput: (amount, code) =>
        amount === null
          ? ''
          : formatNumber(amount, getCurrency(dataset, code).minorUnitCount, separators),
      parseAmount: (text, code, options) =>
        parseAmount(text, { ...options, currency: getCurrency(dataset, code), separators }),
    };
  }, [dataset, locale]);
}
