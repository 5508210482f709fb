import type { TFunction } from 'i18next';
import type { AmountError } from '../domain/money/parseAmount';

export function describeAmountError(
  error: AmountError,
  formattedMaxAmount: string,
  t: TFunction,
): string {
  return t(`common.amountErrors.${error}`, { max: formattedMaxAmount });
}
