import Big from 'big.js';
import fc from 'fast-check';
import { scaleAmount } from './scaleAmount';

it.each([
  ['90000', '1', '0.7', '128571.4285714286'],
  ['0.0000000001', '1', '2', '0.0000000001'],
  ['0.0000000001', '1', '2.0000000001', '0'],
  ['-1', '2', '3', '-0.6666666667'],
  ['100000000000', '16000.5', '0.0001', '16000500000000000000'],
])('scales %s by %s / %s to %s', (amount, numerator, denominator, expected) => {
  expect(scaleAmount(new Big(amount), numerator, denominator).toFixed()).toBe(expected);
});

it('gives the result of big.js at 10 decimal places', () => {
  const ReferenceBig = Big();
  ReferenceBig.DP = 10;
  const decimal = fc
    .tuple(fc.bigInt({ min: 1n, max: 10n ** 30n }), fc.integer({ min: -30, max: 10 }))
    .map(([digits, exponent]) => new Big(`${digits}e${exponent}`).toFixed());
  fc.assert(
    fc.property(decimal, decimal, decimal, (amount, numerator, denominator) => {
      expect(scaleAmount(new Big(amount), numerator, denominator).toFixed()).toBe(
        new ReferenceBig(amount).times(numerator).div(denominator).toFixed(),
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});
