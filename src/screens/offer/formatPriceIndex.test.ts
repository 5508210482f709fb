import Big from 'big.js';
import { formatPriceIndex } from './formatPriceIndex';

it.each([
  ['111.583', '111.6'],
  ['100', '100'],
])('formats the index %s as %s', (index, expected) => {
  const separators = { decimalSeparator: '.', groupingSeparator: ',' };
  expect(formatPriceIndex(new Big(index), separators)).toBe(expected);
});
