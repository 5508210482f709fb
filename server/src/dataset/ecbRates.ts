import type { Currency } from './files/currencies.ts';

export interface EcbRates {
  date: string;
  /** Holds at least `USD`. */
  unitsPerEuro: Record<string, number>;
}

/** Currencies fixed by law to one that the ECB quotes: the anchor, and units per unit of the anchor. */
const PEGS: Record<string, [anchor: string, units: number]> = {
  BAM: ['EUR', 1.95583],
  BND: ['SGD', 1],
  BTN: ['INR', 1],
  CVE: ['EUR', 110.265],
  FKP: ['GBP', 1],
  GIP: ['GBP', 1],
  KMF: ['EUR', 491.96775],
  LSL: ['ZAR', 1],
  MOP: ['HKD', 1.03],
  NAD: ['ZAR', 1],
  NPR: ['INR', 1.6],
  SHP: ['GBP', 1],
  STN: ['EUR', 24.5],
  SZL: ['ZAR', 1],
  XAF: ['EUR', 655.957],
  XOF: ['EUR', 655.957],
  XPF: ['EUR', 119.33174],
};

export function formatRate(unitsPerUsd: number): string {
  return String(Number(unitsPerUsd.toPrecision(8)));
}

/** Replaces the rates that `rates` covers, unless they are newer. Codes outside `currencies` are ignored. */
export function applyEcbRates(
  currencies: Currency[],
  { date, unitsPerEuro }: EcbRates,
): Currency[] {
  const quotes: Record<string, number | undefined> = { ...unitsPerEuro, EUR: 1 };
  return currencies.map(currency => {
    const [anchor, units] = PEGS[currency.code] ?? [currency.code, 1];
    const quote = quotes[anchor];
    if (!quote || !quotes.USD || (currency.rate?.date ?? '') > date) return currency;
    return { ...currency, rate: { unitsPerUsd: formatRate((units * quote) / quotes.USD), date } };
  });
}

/** Takes each rate from `served` where it is newer than the one in `currencies`. */
export function keepNewerRates(currencies: Currency[], served: Currency[]): Currency[] {
  return currencies.map(currency => {
    const rate = served.find(({ code }) => code === currency.code)?.rate;
    return rate && currency.rate && rate.date > currency.rate.date
      ? { ...currency, rate }
      : currency;
  });
}
