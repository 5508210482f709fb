import { getMarketDifference, roundMarketAmount } from './marketAmount';

test.each([
  ['year', '151500'],
  ['month', '12630'],
  ['hour', '72.8'],
])('a market figure of 151,533 per %s is shown as %s', (period, expected) => {
  expect(roundMarketAmount('151533', period).toFixed()).toBe(expected);
});

test('a market figure that does not start with 1 has 3 significant digits', () => {
  expect(roundMarketAmount('84460').toFixed()).toBe('84500');
});

test('the difference is measured from the figure as shown', () => {
  expect(getMarketDifference('165000', '151533').toFixed()).toBe('13500');
});

test('an hourly difference keeps its cents', () => {
  expect(getMarketDifference('93600', '94400', 'hour').toFixed()).toBe('-0.4');
});

test('the difference is 0 for pay between the stored figure and the figure as shown', () => {
  expect(getMarketDifference('151520', '151533').toFixed()).toBe('0');
});
