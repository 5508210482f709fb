import type Big from 'big.js';
import { formatNumber } from '../../domain/money/formatAmount';
import type { NumberSeparators } from '../../domain/money/parseNumber';

/** One decimal place: a whole index can disagree with the adjusted total by 0.5% or more. */
export function formatPriceIndex(index: Big | null, separators: NumberSeparators): string | null {
  return index && formatNumber(index, 1, separators);
}
