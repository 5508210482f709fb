import Big from 'big.js';

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export type ParsedNumber =
  { value: Big; error?: never } | { value?: never; error: 'invalid' | 'ambiguous' };

interface NumberOptions {
  /** Labels to ignore, such as the field's currency code. */
  units?: string[];
  /** True where three fraction digits are normal, as in dinars, so `250.500` is not ambiguous. */
  hasThreeFractionDigits?: boolean;
}

const CURRENCY_SYMBOL = /^[a-z]{0,2}[$¥]|[$¢£¥฿₠-₿]/g;
const SPACE_OR_APOSTROPHE = /[\s'’]/g;
const ARABIC_OR_PERSIAN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MULTIPLIER_BY_SUFFIX: Record<string, number> = { k: 1_000, m: 1_000_000 };

/** Groups of three digits, or the Indian groups of two before the last. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,])\d{3}(?:\1\d{3})*|([.,])(?:\d{2}\2)+\d{3})$/;

export function normalizeText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(SPACE_OR_APOSTROPHE, '')
      // Both digit ranges start at a multiple of 16.
      .replace(ARABIC_OR_PERSIAN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/٬/g, ',')
  );
}

export function hasCurrencySymbol(text: string): boolean {
  return normalizeText(text).search(CURRENCY_SYMBOL) >= 0;
}

/**
 * Parses a non-negative number as people type or paste it. The locale decides only the case of one
 * separator before three digits.
 */
export function parseNumber(
  text: string,
  { decimalSeparator }: NumberSeparators,
  { units = [], hasThreeFractionDigits = false }: NumberOptions = {},
): ParsedNumber {
  const bareText = units.reduce(
    (rest, unit) => rest.replace(normalizeText(unit), ''),
    normalizeText(text).replace(CURRENCY_SYMBOL, ''),
  );
  const [, digits = '', suffix = ''] = /^([\d.,]{1,30})([km]?)$/.exec(bareText) ?? [];
  const createResult = (integer: string, fraction = ''): ParsedNumber => ({
    value: new Big(`0${integer.replace(/[.,]/g, '')}.${fraction}0`).times(
      MULTIPLIER_BY_SUFFIX[suffix] ?? 1,
    ),
  });

  if (!/\d/.test(digits)) return { error: 'invalid' };
  if (/^\d+$/.test(digits)) return createResult(digits);

  const hasOneDecimalSeparator = digits.split(normalizeText(decimalSeparator)).length === 2;
  if (GROUPED_INTEGER.test(digits)) {
    if (!hasOneDecimalSeparator) return createResult(digits);
    if (!suffix && !hasThreeFractionDigits) return { error: 'ambiguous' };
  }

  const [, integer = '', separator = '', fraction] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isValidInteger =
    /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  return isValidInteger ? createResult(integer, fraction) : { error: 'invalid' };
}
