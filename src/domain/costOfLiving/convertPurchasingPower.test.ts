import fc from 'fast-check';
import { buildCurrency } from '../../../test/fixtureLocations';
import {
  berlin,
  chicago,
  cityWithoutIndex,
  newYork,
  offerLocations,
} from '../../../test/offerFactories';
import { bundledDataset } from '../../services/bundledDataset';
import { convertAmount } from '../money/currency';
import { computePriceIndex, convertPurchasingPower } from './convertPurchasingPower';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };
const amountArbitrary = fc
  .bigInt({ min: 1n, max: 10n ** 13n })
  .map(cents => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`);
const convertPay = (amount, currency, city, target, dataset = offerLocations) =>
  convertPurchasingPower(dataset, { amount, currency, city }, target);

it('values 125,000 at index 125 as 100,000 at index 100', () => {
  expect(convertPay('125000', 'USD', newYork, chicago).amount?.toFixed()).toBe('100000');
});

it('counts the currency once: EUR 90,000 at parity 0.70 buys USD 128,571.43', () => {
  expect(convertPay('90000', 'EUR', berlin, chicago).amount?.toFixed(2)).toBe('128571.43');
});

it('converts pay in another currency to the city’s own first, and reports the rate date', () => {
  const { amount, rateDate } = convertPay('99000', 'USD', berlin, chicago);
  expect([amount?.toFixed(2), rateDate]).toEqual(['128571.43', '2026-12-30']);
});

it('needs no rate for pay in the city’s own currency', () => {
  const dataset = { cities: [], currencies: [buildCurrency()] };
  expect(convertPay('90000', 'EUR', berlin, chicago, dataset).amount?.toFixed(2)).toBe('128571.43');
});

it('reports a missing rate', () => {
  expect(convertPay('1000', 'CUP', chicago, newYork)).toEqual({ error: 'missingRate' });
});

it.each([
  ['source', cityWithoutIndex, chicago],
  ['target', chicago, cityWithoutIndex],
])('reports a missing index of the %s city', (_name, city, target) => {
  expect(convertPay('1000', 'USD', city, target)).toEqual({ error: 'missingIndex' });
});

it('computes the price index as parity over rate, with the home city at 100', () => {
  expect(computePriceIndex(offerLocations, berlin, newYork)?.toFixed(1)).toBe('61.6');
});

it('returns the amount when converting from city A to B and back', () => {
  const city = fc.constantFrom(...bundledDataset.cities.filter(({ priceParity }) => priceParity));
  fc.assert(
    fc.property(amountArbitrary, city, city, (amount, from, to) => {
      const converted = convertPay(amount, from.currency, from, to, bundledDataset);
      const returned = convertPay(converted.amount, to.currency, to, from, bundledDataset);
      expect(returned.amount?.toFixed(2)).toBe(amount);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns the amount when converting from currency A to B and back', () => {
  const currency = fc.constantFrom(...bundledDataset.currencies.filter(({ rate }) => rate));
  fc.assert(
    fc.property(amountArbitrary, currency, currency, (amount, from, to) => {
      const converted = convertAmount(amount, from, to)?.amount ?? 0;
      expect(convertAmount(converted, to, from)?.amount.toFixed(2)).toBe(amount);
    }),
    PROPERTY_OPTIONS,
  );
});
