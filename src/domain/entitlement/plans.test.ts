import { computeSavingPercent } from './plans';

const monthlyOffer = { plan: 'monthly', price: '7.99', currency: 'USD' };
const buildAnnualOffer = price => ({ plan: 'annual', price, currency: 'USD' });

it('computes the annual saving from the store’s prices', () => {
  expect(computeSavingPercent(buildAnnualOffer('47.99'), [monthlyOffer])).toBe(50);
});

it('claims no saving for an annual plan that costs more', () => {
  expect(computeSavingPercent(buildAnnualOffer('99.99'), [monthlyOffer])).toBe(0);
});

it('claims no saving without a monthly plan', () => {
  expect(computeSavingPercent(buildAnnualOffer('47.99'), [])).toBe(0);
});
