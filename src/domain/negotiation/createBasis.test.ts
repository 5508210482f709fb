import { buildEstimate } from '../../../test/factories';
import { berlin, buildOffer, offerLocations } from '../../../test/offerFactories';
import { createBasis } from './createBasis';

const estimate = buildEstimate();

test('converts the market and current pay to the currency of the offer, with the rate date', () => {
  expect(createBasis(offerLocations, estimate, buildOffer({ currency: 'KRW' }))).toMatchObject({
    currency: 'KRW',
    market: { p75: '168000000' },
    currentPay: '154000000',
    rateDate: '2026-12-30',
  });
});

test('rounds converted current pay to whole units', () => {
  const offer = buildOffer({ currency: 'EUR' });
  const basis = createBasis(offerLocations, buildEstimate({ currentBase: '100000' }), offer);
  expect(basis.currentPay).toBe('90909');
});

test('returns null when the currency of the offer has no rate', () => {
  expect(createBasis(offerLocations, estimate, buildOffer({ currency: 'CUP' }))).toBeNull();
});

test('expresses a raise in the currency in which the user is paid', () => {
  const convertedFrom = { amount: '100000', currency: 'EUR', rateDate: '2026-12-30' };
  expect(createBasis(offerLocations, buildEstimate({ convertedFrom }), null)).toMatchObject({
    currency: 'EUR',
    currentPay: '100000',
    market: { p75: '109091' },
  });
});

test('a raise keeps the pay period of the estimate', () => {
  const basis = createBasis(offerLocations, buildEstimate({ payPeriod: 'hour' }), null);
  expect(basis.payPeriod).toBe('hour');
});

test('an offer is negotiated per year, whatever the pay period of the estimate', () => {
  const basis = createBasis(offerLocations, buildEstimate({ payPeriod: 'hour' }), buildOffer());
  expect(basis.payPeriod).toBe('year');
});

test('treats the current job as a raise on its base', () => {
  const currentJob = buildOffer({ isCurrentJob: true, base: '93600' });
  expect(createBasis(offerLocations, estimate, currentJob)).toMatchObject({
    offer: null,
    currentPay: '93600',
  });
});

test('records the city of an offer outside the market of the estimate', () => {
  expect(createBasis(offerLocations, estimate, buildOffer({ cityId: berlin.id }))).toMatchObject({
    cityName: 'Chicago',
    otherCityName: 'Berlin',
  });
});
