import { buildCurrency } from '../../../test/fixtureLocations';
import { parseAmount } from './parseAmount';

const english = { decimalSeparator: '.', groupingSeparator: ',' };
const german = { decimalSeparator: ',', groupingSeparator: '.' };
const parseText = (text, options = {}) =>
  parseAmount(text, { currency: buildCurrency(), separators: english, ...options });

it.each([
  ['85000', '85000'],
  [' $85,000 ', '85000'],
  ['USD 85,000.50', '85000.5'],
  ['US$85k', '85000'],
  ['1.25M', '1250000'],
  ['85\u00a0000', '85000'],
  ["85'000", '85000'],
  ['12,50,000', '1250000'],
  ['1.250.000', '1250000'],
  ['８５０００', '85000'],
])('reads %s as %s in an English locale', (text, expected) => {
  expect(parseText(text)).toEqual({ amount: expected });
});

it.each([
  ['72.500,50', '72500.5'],
  ['72500.5', '72500.5'],
  ['72.500 €', '72500'],
  ['7,5', '7.5'],
])('reads %s as %s in a German locale', (text, expected) => {
  const currency = buildCurrency({ code: 'EUR', name: 'Euro', symbol: '€' });
  expect(parseText(text, { separators: german, currency })).toEqual({ amount: expected });
});

it.each([
  ['72.500', 'ambiguous'],
  ['-5', 'invalid'],
  ['12 lakh', 'invalid'],
  ['1,2,3', 'invalid'],
  ['1e5', 'invalid'],
  ['£85,000', 'otherCurrency'],
  ['₹85,000', 'otherCurrency'],
  ['¥85,000', 'otherCurrency'],
  ['J$85,000', 'otherCurrency'],
  ['₿2', 'otherCurrency'],
  ['0', 'notPositive'],
  ['100000001', 'tooLarge'],
])('refuses %s as %s', (text, expected) => {
  expect(parseText(text)).toEqual({ error: expected });
});

it.each([
  ['45', 'hour', '93600'],
  ['5000', 'month', '60000'],
])('annualizes %s per %s to %s', (text, period, expected) => {
  expect(parseText(text, { period })).toEqual({ amount: expected });
});

it('reads three fraction digits in a currency that has them', () => {
  const currency = buildCurrency({ code: 'KWD', minorUnitCount: 3 });
  expect(parseText('250.500', { currency })).toEqual({ amount: '250.5' });
});

it('reads a local sign that the app does not display', () => {
  const currency = buildCurrency({ code: 'THB', name: 'Thai Baht', symbol: 'THB' });
  expect(parseText('฿85,000', { currency })).toEqual({ amount: '85000' });
});

it.each([
  ['CNY', 'CN¥', 'CN¥85,000'],
  ['XOF', 'F\u202fCFA', 'F\u202fCFA\u00a085,000'],
])('reads an amount in %s as the app displays it', (code, symbol, text) => {
  expect(parseText(text, { currency: buildCurrency({ code, symbol }) })).toEqual({
    amount: '85000',
  });
});

it.each([
  ['72٬500٫50', '72500.5'],
  ['٧٢٥٠٠٫٥', '72500.5'],
  ['۷۲۵۰۰', '72500'],
])('reads %s as %s in an Arabic or Persian locale', (text, expected) => {
  const separators = { decimalSeparator: '٫', groupingSeparator: '٬' };
  expect(parseText(text, { separators })).toEqual({ amount: expected });
});

it('accepts the maximum amount', () => {
  expect(parseText('100000000')).toEqual({ amount: '100000000' });
});

it('applies the maximum to the annual amount', () => {
  expect(parseText('85000', { period: 'hour' })).toEqual({ error: 'tooLarge' });
});
