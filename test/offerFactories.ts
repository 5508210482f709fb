import type { City, Offer } from '../src/api/generated';
import { buildCity, buildCurrency } from './fixtureLocations';

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    company: 'Lakeshore Health',
    cityId: 'usa-il-chicago',
    currency: 'USD',
    base: '100000',
    bonusType: 'percent',
    bonusValue: '0',
    equityAnnual: '0',
    equityGrant: null,
    signingBonus: '0',
    perks: [],
    notes: '',
    isCurrentJob: false,
    createdAt: '2027-01-05T12:00:00.000Z',
    ...overrides,
  };
}

export function buildOfferRecord(id: string, overrides: Partial<Offer> = {}) {
  return { type: 'offer' as const, id, data: buildOffer({ company: id, ...overrides }) };
}

function buildPricedCity(name: string, currency: string, parity: string | null): City {
  return buildCity({
    id: name.toLowerCase().replace(' ', '-'),
    name,
    currency,
    priceParity: parity
      ? { value: parity, scope: 'city', sourceName: 'Fixture prices', year: 2024 }
      : null,
  });
}

export const chicago = buildCity();
export const newYork = buildPricedCity('New York', 'USD', '1.25');
export const berlin: City = {
  ...buildPricedCity('Berlin', 'EUR', null),
  countryIso3: 'DEU',
  countryName: 'Germany',
  priceParity: { value: '0.7', scope: 'country', sourceName: 'Fixture parities', year: 2025 },
};
const seoul = { ...buildPricedCity('Seoul', 'KRW', '800'), countryName: 'South Korea' };
export const jakarta = { ...buildPricedCity('Jakarta', 'IDR', '5000'), countryName: 'Indonesia' };
export const cityWithoutIndex = buildPricedCity('Nome', 'USD', null);

const lowValueCurrency = { minorUnitCount: 0, maxAmount: '100000000000' };
const buildRate = (unitsPerUsd: string) => ({ unitsPerUsd, date: '2026-12-30' });

/** The euro is worth USD 1.10, and the Cuban peso has no rate. */
export const offerLocations = {
  cities: [chicago, newYork, berlin, seoul, jakarta, cityWithoutIndex],
  currencies: [
    buildCurrency(),
    buildCurrency({ code: 'EUR', name: 'Euro', symbol: '€', rate: buildRate('0.9090909091') }),
    buildCurrency({
      ...lowValueCurrency,
      code: 'KRW',
      name: 'South Korean Won',
      symbol: '₩',
      rate: buildRate('1400'),
    }),
    buildCurrency({
      ...lowValueCurrency,
      code: 'IDR',
      name: 'Indonesian Rupiah',
      symbol: 'Rp',
      rate: buildRate('16000'),
    }),
    buildCurrency({ code: 'CUP', name: 'Cuban Peso', symbol: 'CUP', rate: null }),
  ],
};
