import { applyRaisePercent, computeAnchor, getRaisePercent, isOfferAtOrAboveP75 } from './anchor';

const buildBasis = ({ p75 = '120000', base = null, currentPay = null, payPeriod }) => ({
  market: { p25: '80000', p50: '100000', p75, p90: '150000' },
  offer: base && { company: 'Acme', base },
  currentPay,
  payPeriod,
});

test.each([
  ['is P75 for a lower offer', { base: '100000' }, '120000'],
  ['rounds down to the nearest 1,000', { base: '100000', p75: '120400' }, '120000'],
  ['rounds a half up', { base: '100000', p75: '120500' }, '121000'],
  ['is a round offer above P75', { base: '150000' }, '150000'],
  ['rounds up to stay above the offer', { base: '150400' }, '151000'],
  [
    'rounds up to stay above current pay',
    { base: '100000', p75: '120400', currentPay: '120200' },
    '121000',
  ],
  ['is never 0', { base: '300', p75: '400' }, '1000'],
])('the anchor for an offer %s', (_name, figures, expected) => {
  expect(computeAnchor(buildBasis(figures))).toBe(expected);
});

test.each([
  ['is P75 when that exceeds a 5% raise', { currentPay: '93600' }, '120000'],
  ['is a 5% raise, rounded up, when that exceeds P75', { currentPay: '125000' }, '132000'],
  ['keeps a 5% raise that is already round', { currentPay: '140000' }, '147000'],
  ['is P75, rounded up, without current pay', { p75: '120100' }, '121000'],
  ['rounds P75 up per hour, to 57.70', { currentPay: '93600', payPeriod: 'hour' }, '120016'],
  [
    'rounds a 5% raise up per month, to 11,000',
    { currentPay: '125000', payPeriod: 'month' },
    '132000',
  ],
  [
    'rounds a 5% raise up per hour, to 63.50',
    { currentPay: '125000', payPeriod: 'hour' },
    '132080',
  ],
])('the anchor for a raise %s', (_name, figures, expected) => {
  expect(computeAnchor(buildBasis(figures))).toBe(expected);
});

test.each([
  ['119999', false],
  ['120000', true],
])('isOfferAtOrAboveP75 for a base of %s is %s', (base, expected) => {
  expect(isOfferAtOrAboveP75(buildBasis({ base }))).toBe(expected);
});

test('getRaisePercent rounds to one decimal place', () => {
  expect(getRaisePercent('110000', '120000').toFixed()).toBe('9.1');
});

test('applyRaisePercent adds the percentage to current pay', () => {
  expect(applyRaisePercent('93600', '7.5')).toBe('100620');
});
