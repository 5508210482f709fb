import { computeScore, getBand } from './score';

const percentiles = { p25: '80000', p50: '100000', p75: '120000', p90: '150000' };

it.each([
  [80_000, 25],
  [100_000, 50],
  [110_000, 62],
  [120_000, 75],
  [150_000, 90],
])('interpolates and floors %d to %d', (pay, expected) => {
  expect(computeScore(pay, percentiles)).toBe(expected);
});

it.each([
  [72_000, 15],
  [1_000, 0],
  [160_000, 95],
  [900_000, 100],
])('extends and clamps %d to %d', (pay, expected) => {
  expect(computeScore(pay, percentiles)).toBe(expected);
});

it.each([
  [90, 0],
  [100, 50],
  [110, 100],
])('scores %d as %d when all percentiles are equal', (pay, expected) => {
  expect(computeScore(pay, { p25: '100', p50: '100', p75: '100', p90: '100' })).toBe(expected);
});

it('uses the next slope below a tie of P25 and P50', () => {
  expect(computeScore(96, { p25: '100', p50: '100', p75: '125', p90: '150' })).toBe(21);
});

it.each([
  [39, 'underpaid'],
  [40, 'fair'],
  [74, 'fair'],
  [75, 'well'],
])('bands %d as %s', (score, expected) => {
  expect(getBand(score)).toBe(expected);
});

it('starts at 90 above a tie of P75 and P90', () => {
  expect(computeScore(127, { p25: '75', p50: '100', p75: '125', p90: '125' })).toBe(92);
});
