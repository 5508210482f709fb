import { serializeAmount } from './currency';
import { hasCurrencySymbol, parseNumber, type NumberSeparators } from './parseNumber';

/** Parses a typed percentage to a decimal string. Blank text is 0, and unreadable text is null. */
export function parsePercent(text: string, separators: NumberSeparators): string | null {
  if (text.trim() === '') return '0';
  // parseNumber ignores a currency symbol, which would read $10 as 10%.
  if (hasCurrencySymbol(text)) return null;
  const { value } = parseNumber(text, separators, { units: ['%'], hasThreeFractionDigits: true });
  return value ? serializeAmount(value) : null;
}

export function formatPercentInput(percent: string, separators: NumberSeparators): string {
  return percent.replace('.', separators.decimalSeparator);
}
