import type { Currency } from '../../api/generated';

/** `label` names only that currency. `sign` is also written for each currency that matches `signUsers`. */
const MAJOR_CURRENCIES = [
  { code: 'USD', label: /usd|us\$/i, sign: /(^|[^a-z]|\d[km])\$/i, signUsers: /dollar|peso|real/i },
  { code: 'EUR', label: /eur/i, sign: /€/, signUsers: /euro/i },
  { code: 'GBP', label: /gbp/i, sign: /£/, signUsers: /pound/i },
];

/** USD, EUR or GBP if `text` is marked as that currency and `currency` is another one. */
export function findOtherCurrencyCode(text: string, currency: Currency): string | undefined {
  return MAJOR_CURRENCIES.find(
    ({ code, label, sign, signUsers }) =>
      code !== currency.code &&
      (label.test(text) || (sign.test(text) && !signUsers.test(currency.name))),
  )?.code;
}
