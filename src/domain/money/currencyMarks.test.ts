import { bundledDataset } from '../../services/bundledDataset';
import { getCurrency } from './currency';
import { findOtherCurrencyCode, findOtherCurrencyMark } from './currencyMarks';

const findCode = (text, fieldCode) =>
  findOtherCurrencyCode(text, getCurrency(bundledDataset, fieldCode));
const findMark = (text, fieldCode) =>
  findOtherCurrencyMark(text, getCurrency(bundledDataset, fieldCode));

it.each([
  ['$120k', 'GBP', 'USD'],
  ['120k$', 'CHF', 'USD'],
  ['US$120,000', 'CAD', 'USD'],
  ['120000 usd', 'EUR', 'USD'],
  ['90.000 €', 'USD', 'EUR'],
  ['£80k', 'EUR', 'GBP'],
  ['₹12,50,000', 'GBP', 'INR'],
  ['¥8m', 'USD', 'JPY'],
  ['￥8m', 'USD', 'JPY'],
  ['CN¥500k', 'JPY', 'CNY'],
  ['CA $120k', 'USD', 'CAD'],
  ['A$120k', 'ARS', 'AUD'],
  ['900k INR', 'USD', 'INR'],
])('finds that %s in a %s field is %s', (text, fieldCode, expected) => {
  expect(findCode(text, fieldCode)).toBe(expected);
});

it.each([
  ['$120k', 'CAD'],
  ['$120k', 'CLP'],
  ['C$120k', 'NIO'],
  ['£120k', 'EGP'],
  ['¥500k', 'CNY'],
  ['J$120k', 'JMD'],
  ['MOP$120k', 'MOP'],
  ['120k RWF', 'RWF'],
])('takes %s as the own currency of a %s field', (text, fieldCode) => {
  expect(findMark(text, fieldCode)).toBeUndefined();
});

it('takes the symbol and the code of every currency as its own', () => {
  const refusedCurrencies = bundledDataset.currencies.filter(({ code, symbol }) =>
    findMark(`${symbol}100 ${code}`, code),
  );
  expect(refusedCurrencies).toEqual([]);
});

it('finds the currency of every sign that the app displays', () => {
  const missedCurrencies = bundledDataset.currencies.filter(
    ({ code, symbol }) => /\p{Sc}/u.test(symbol) && findCode(`${symbol}100`, 'CHF') !== code,
  );
  expect(missedCurrencies).toEqual([]);
});
