import type { City } from '../../src/dataset/files/cities.ts';
import type { Currency } from '../../src/dataset/files/currencies.ts';
import { EURO_CONVERSION_RATES } from '../currencies/retiredCurrencies.ts';
import type { AnnualSeries, CountryPrices } from '../sources/worldBankPrices.ts';

export type Parity = Omit<NonNullable<City['priceParity']>, 'value'> & { value: number };

const MAX_AGE_YEARS = 5;
/** Yearly growth of the parity, which is inflation in excess of the United States'. */
const MIN_PROJECTED_GROWTH = 1.05;
const MAX_PROJECTED_GROWTH = 1.5;
const MAX_PROJECTED_YEARS = 2.5;
/** Below the smallest redenomination, 1.96 leva to the euro. */
const MAX_PRICE_LEVEL_RATIO = 1.7;
/** Units of the retired currency per euro, by ISO2 code. */
const RETIRED_CURRENCY_RATES: Partial<Record<string, number>> = {
  BG: EURO_CONVERSION_RATES.BGN,
  HR: EURO_CONVERSION_RATES.HRK,
};

function findLatest(series: AnnualSeries): { year: number; value: number } | undefined {
  const year = Math.max(...series.keys());
  const value = series.get(year);
  return value === undefined ? undefined : { year, value };
}

/** Carries the household parity forward with the GDP parity, which replaces it where it is missing. */
function spliceParities({ householdParity, gdpParity }: CountryPrices): AnnualSeries {
  const latest = findLatest(householdParity);
  if (!latest) return gdpParity;
  const series = new Map(householdParity);
  const baseValue = gdpParity.get(latest.year);
  for (const [year, value] of gdpParity) {
    if (baseValue && year > latest.year) series.set(year, (latest.value * value) / baseValue);
  }
  return series;
}

/**
 * The country's parity in its present currency at the date of `rate`. Null where the source is
 * stale, inflation is too high to project, or the result contradicts the published price level.
 */
export function estimateCountryParity(
  countryIso2: string,
  prices: CountryPrices,
  rate: NonNullable<Currency['rate']>,
): Parity | null {
  const series = spliceParities(prices);
  const latest = findLatest(series);
  if (!latest) return null;
  const rateDate = new Date(rate.date);
  // An annual parity describes the middle of its year.
  const ageYears =
    rateDate.getUTCFullYear() + (rateDate.getUTCMonth() + 1) / 12 - (latest.year + 0.5);
  const growth = latest.value / (series.get(latest.year - 1) ?? latest.value);
  const isProjected = growth > MIN_PROJECTED_GROWTH;
  if (
    ageYears > (isProjected ? MAX_PROJECTED_YEARS : MAX_AGE_YEARS) ||
    growth > MAX_PROJECTED_GROWTH
  )
    return null;

  const sourceValue = isProjected ? latest.value * growth ** ageYears : latest.value;
  const publishedLevel = findLatest(prices.priceLevel)?.value;
  const value = [sourceValue, sourceValue / (RETIRED_CURRENCY_RATES[countryIso2] ?? 1)].find(
    candidate => {
      const level = (100 * candidate) / Number(rate.unitsPerUsd);
      const ratio = level / (publishedLevel ?? level);
      return Math.max(ratio, 1 / ratio) <= MAX_PRICE_LEVEL_RATIO;
    },
  );
  if (value === undefined) return null;
  const isPublished = !isProjected && prices.householdParity.has(latest.year);
  return {
    value,
    scope: 'country',
    sourceName: isPublished ? 'World Bank' : 'World Bank, adjusted',
    year: latest.year,
  };
}
