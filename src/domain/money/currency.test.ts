import { fixtureCurrencies } from '../../../test/fixtureLocations';
import { convertAmount } from './currency';

const [dollar, euro] = fixtureCurrencies;

it('converts through the rates per US dollar', () => {
  expect(convertAmount('80', euro, dollar).amount.toFixed()).toBe('100');
});

it('dates a conversion by the older rate', () => {
  expect(convertAmount('80', euro, dollar).rateDate).toBe('2026-12-30');
});
