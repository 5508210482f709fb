import { getBarFraction, spreadLabels } from './percentileBarLayout';

it('separates the labels of tied percentiles', () => {
  expect(spreadLabels([150, 150, 150, 150], 60, 300)).toEqual([60, 120, 180, 240]);
});

it('keeps a marker that is off the scale on the bar', () => {
  expect([1, 9_000_000].map(pay => getBarFraction(pay, 80_000, 150_000))).toEqual([0.03, 0.97]);
});
