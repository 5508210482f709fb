import { parsePercent } from './parsePercent';

const english = { decimalSeparator: '.', groupingSeparator: ',' };
const german = { decimalSeparator: ',', groupingSeparator: '.' };

it.each([
  ['7,5', german, '7.5'],
  [' 10 % ', english, '10'],
  ['33.333', english, '33.333'],
  ['', english, '0'],
  ['-5', english, null],
  ['$10', english, null],
  ['ten', english, null],
])('reads "%s" with %o as %s', (text, separators, expected) => {
  expect(parsePercent(text, separators)).toBe(expected);
});
