import Big, { type BigSource } from 'big.js';
import type { Currency } from '../../api/generated';
import type { NumberSeparators } from './parseNumber';

type CurrencyFormat = Pick<Currency, 'symbol' | 'minorUnitCount'>;

const COMPACT_UNITS = [
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'k', size: 1e3 },
];

/** Rounds to `fractionDigitCount` places and omits a zero fraction. */
export function formatNumber(
  value: BigSource,
  fractionDigitCount: number,
  separators: NumberSeparators,
): string {
  // `toFixed` alone keeps the sign of a negative value that rounds to zero.
  const rounded = new Big(value).round(fractionDigitCount);
  const [integer = '', fraction = ''] = rounded.toFixed(fractionDigitCount).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, separators.groupingSeparator);
  return Number(fraction) === 0
    ? groupedInteger
    : `${groupedInteger}${separators.decimalSeparator}${fraction}`;
}

function addSymbol(numberText: string, { symbol }: CurrencyFormat): string {
  const prefix = /[A-Za-z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;
  return numberText.startsWith('-') ? `−${prefix}${numberText.slice(1)}` : `${prefix}${numberText}`;
}

export function formatAmount(
  amount: BigSource,
  currency: CurrencyFormat,
  separators: NumberSeparators,
): string {
  return addSymbol(formatNumber(amount, currency.minorUnitCount, separators), currency);
}

/** Three significant digits with a unit, such as `$93.6k`, for chart labels. */
export function formatCompactAmount(
  amount: BigSource,
  currency: CurrencyFormat,
  separators: NumberSeparators,
): string {
  const rounded = new Big(amount).prec(3);
  const unit = COMPACT_UNITS.find(({ size }) => rounded.abs().gte(size));
  if (!unit) return formatAmount(rounded, currency, separators);
  const digits = rounded.div(unit.size).toFixed().replace('.', separators.decimalSeparator);
  return addSymbol(`${digits}${unit.suffix}`, currency);
}
