import { extractNumbers, type NumberFact } from './extractNumbers.ts';

const NEGATION = /\b(?:no|without|never)\b/i;
/** From this value, a number without a currency equals the same amount with one. */
const MIN_IMPLIED_AMOUNT = 1000;

/** `$1.2M` and `1,200,000` are the same fact. `12 people`, `12%`, `12 years` and `$12` all differ. */
export function isSameNumber(first: NumberFact, second: NumberFact): boolean {
  if (first.value !== second.value || first.unit !== second.unit) return false;
  const isCurrencyOmitted = first.currency === null || second.currency === null;
  return (
    first.currency === second.currency || (isCurrencyOmitted && first.value >= MIN_IMPLIED_AMOUNT)
  );
}

export function findUnsupportedNumbers(draft: string, sources: string[]): NumberFact[] {
  // "No accidents" supports "zero accidents".
  const impliedZero = sources.some(source => NEGATION.test(source)) ? '0' : '';
  const sourceNumbers = [...sources, impliedZero].flatMap(extractNumbers);
  return extractNumbers(draft).filter(
    number => !sourceNumbers.some(sourceNumber => isSameNumber(number, sourceNumber)),
  );
}
