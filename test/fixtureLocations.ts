import type { City, Currency } from '../src/api/generated';

export function buildCity(overrides: Partial<City> = {}): City {
  return {
    id: 'usa-il-chicago',
    name: 'Chicago',
    regionCode: 'IL',
    regionName: 'Illinois',
    countryIso3: 'USA',
    countryName: 'United States',
    currency: 'USD',
    priceParity: { value: '1', scope: 'city', sourceName: 'Fixture prices', year: 2024 },
    ...overrides,
  };
}

export function buildCurrency(overrides: Partial<Currency> = {}): Currency {
  return {
    code: 'USD',
    name: 'US Dollar',
    symbol: '$',
    minorUnitCount: 2,
    maxAmount: '100000000',
    rate: { unitsPerUsd: '1', date: '2026-12-31' },
    ...overrides,
  };
}

export const fixtureCities = [buildCity(), buildCity({ id: 'usa-il-peoria', name: 'Peoria' })];

export const fixtureCurrencies = [
  buildCurrency(),
  buildCurrency({
    code: 'EUR',
    name: 'Euro',
    symbol: '€',
    rate: { unitsPerUsd: '0.8', date: '2026-12-30' },
  }),
];
