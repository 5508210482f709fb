import { getMarketDifference, roundMarketAmount } from './marketAmount';

test.each([
  ['year', '152000'],
  ['month', '12700'],
  ['hour', '73.1'],
])('a market figure of 151,533 per %s is shown as %s', (period, expected) => {
  expect(roundMarketAmount('151533', period).toFixed()).toBe(expected);
});

test('the difference is measured from the figure as shown', () => {
  expect(getMarketDifference('165000', '151533').toFixed()).toBe('13000');
});

test('an hourly difference keeps its cents', () => {
  expect(getMarketDifference('93600', '94400', 'hour').toFixed()).toBe('-0.4');
});

test('the difference is 0 for pay between the stored figure and the figure as shown', () => {
  expect(getMarketDifference('151800', '151533').toFixed()).toBe('0');
});
