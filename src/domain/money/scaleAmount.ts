import Big from 'big.js';

/** The precision of amounts in storage and on the wire. */
export const STORED_FRACTION_DIGIT_COUNT = 10;

/** One digit more than is kept, which decides the rounding. */
const QUOTIENT_FRACTION_DIGIT_COUNT = STORED_FRACTION_DIGIT_COUNT + 1;

/** `1.25` has the digits `125` and 2 fraction digits. */
function splitDecimal(decimal: string): { digits: string; fractionDigitCount: number } {
  const pointIndex = decimal.indexOf('.');
  return {
    digits: decimal.replace('.', ''),
    fractionDigitCount: pointIndex < 0 ? 0 : decimal.length - pointIndex - 1,
  };
}

function appendZeros(digits: string, zeroCount: number): bigint {
  return BigInt(digits + '0'.repeat(zeroCount));
}

/**
 * `amount` × `numerator` / `denominator`, rounded half up to the stored precision. The last two are decimal
 * strings without an exponent. It works on integers, because `Big.div` is ten times slower on Hermes.
 */
export function scaleAmount(amount: Big, numerator: string, denominator: string): Big {
  const value = splitDecimal(amount.toFixed());
  const multiplier = splitDecimal(numerator);
  const divisor = splitDecimal(denominator);
  const scaledProduct =
    BigInt(multiplier.digits) *
    appendZeros(value.digits, divisor.fractionDigitCount + QUOTIENT_FRACTION_DIGIT_COUNT);
  const quotient =
    scaledProduct /
    appendZeros(divisor.digits, value.fractionDigitCount + multiplier.fractionDigitCount);
  return new Big(`${quotient.toString()}e-${QUOTIENT_FRACTION_DIGIT_COUNT}`).round(
    STORED_FRACTION_DIGIT_COUNT,
  );
}
