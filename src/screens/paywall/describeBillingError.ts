import type { TFunction } from 'i18next';
import { ApiError } from '../../api/ApiError';
import { describeError } from '../../i18n/describeError';
import { BillingError } from '../../services/billing';

/** Null when the user cancelled, which needs no message. */
export function describeBillingError(error: unknown, t: TFunction): string | null {
  if (error instanceof BillingError)
    return error.code === 'cancelled' ? null : t(`paywall.errors.${error.code}`);
  const code = error instanceof ApiError ? error.code : null;
  return code === 'receipt_invalid' || code === 'receipt_already_claimed'
    ? t(`paywall.errors.${code}`)
    : describeError(error, t);
}
