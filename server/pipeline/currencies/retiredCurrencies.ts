/** The irrevocable conversion rates, in units per euro. */
export const EURO_CONVERSION_RATES: Record<string, number> = { BGN: 1.95583, HRK: 7.5345 };

interface SourceAmount {
  amount: number;
  currency: string;
  /** The file and row. */
  origin: string;
}

export function convertToCurrentCurrency(source: SourceAmount, currentCurrency: string): number {
  if (source.currency === currentCurrency) return source.amount;
  const unitsPerEuro = EURO_CONVERSION_RATES[source.currency];
  if (unitsPerEuro && currentCurrency === 'EUR') return source.amount / unitsPerEuro;
  throw new Error(
    `${source.origin}: no fixed rate converts ${source.currency} to the country's currency, ${currentCurrency}`,
  );
}
