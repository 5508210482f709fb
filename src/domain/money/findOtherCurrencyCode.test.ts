import { bundledDataset } from '../../services/bundledDataset';
import { getCurrency } from './currency';
import { findOtherCurrencyCode } from './findOtherCurrencyCode';

const findCode = (text, fieldCode) =>
  findOtherCurrencyCode(text, getCurrency(bundledDataset, fieldCode));

it.each([
  ['$120k', 'GBP', 'USD'],
  ['120k$', 'CHF', 'USD'],
  ['US$120,000', 'CAD', 'USD'],
  ['120000 usd', 'EUR', 'USD'],
  ['90.000 €', 'USD', 'EUR'],
  ['£80k', 'EUR', 'GBP'],
])('finds that %s in a %s field is %s', (text, fieldCode, expected) => {
  expect(findCode(text, fieldCode)).toBe(expected);
});

it.each([
  ['$120k', 'CAD'],
  ['$120k', 'CLP'],
  ['C$120k', 'NIO'],
  ['£120k', 'EGP'],
])('takes %s as the own currency of a %s field', (text, fieldCode) => {
  expect(findCode(text, fieldCode)).toBeUndefined();
});

it('takes the symbol and the code of every currency as its own', () => {
  const refusedCurrencies = bundledDataset.currencies.filter(({ code, symbol }) =>
    findCode(`${symbol}100 ${code}`, code),
  );
  expect(refusedCurrencies).toEqual([]);
});
