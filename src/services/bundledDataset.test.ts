import { findCity } from '../domain/city/cities';
import { getCurrency } from '../domain/money/currency';
import { bundledDataset } from './bundledDataset';

const getParity = (cityId: string) => Number(findCity(bundledDataset, cityId)?.priceParity?.value);

test('the dataset is at most 8 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(bundledDataset))).toBeLessThanOrEqual(8_000_000);
});

test('160 or more countries have a price parity and an exchange rate', () => {
  const countries = bundledDataset.cities.filter(
    ({ areaKind, priceParity, currency }) =>
      areaKind === 'country' && priceParity && getCurrency(bundledDataset, currency).rate,
  );
  expect(countries.length).toBeGreaterThanOrEqual(160);
});

test.each([
  'gbr-london',
  'fra-paris',
  'deu-munich',
  'jpn-tokyo',
  'can-toronto',
  'usa-ca-san-francisco',
])('%s costs more than its country', cityId => {
  expect(getParity(cityId)).toBeGreaterThan(getParity(cityId.slice(0, 3)));
});

test('every price level lies between a tenth and twice that of the United States', () => {
  const outliers = bundledDataset.cities.filter(({ priceParity, currency }) => {
    const level =
      Number(priceParity?.value) / Number(getCurrency(bundledDataset, currency).rate?.unitsPerUsd);
    return level < 0.1 || level > 2;
  });
  expect(outliers).toEqual([]);
});

test('location ids are unique', () => {
  expect(new Set(bundledDataset.cities.map(({ id }) => id)).size).toBe(
    bundledDataset.cities.length,
  );
});
