import { formatAmount, formatCompactAmount } from './formatAmount';

const separators = { decimalSeparator: '.', groupingSeparator: ',' };
const dollar = { symbol: '$', minorUnitCount: 2 };

it.each([
  ['135000', '$135,000'],
  ['72500.5', '$72,500.50'],
  ['0.999', '$1'],
  ['-1200', '−$1,200'],
  ['-0.001', '$0'],
])('formats %s as %s', (amount, expected) => {
  expect(formatAmount(amount, dollar, separators)).toBe(expected);
});

it('shows no fraction for a currency without minor units', () => {
  expect(formatAmount('65000000.4', { symbol: '₩', minorUnitCount: 0 }, separators)).toBe(
    '₩65,000,000',
  );
});

it.each([
  ['93600', '$93.6k'],
  ['999700', '$1M'],
  ['1250000000', '$1.25B'],
])('abbreviates %s as %s', (amount, expected) => {
  expect(formatCompactAmount(amount, dollar, separators)).toBe(expected);
});
