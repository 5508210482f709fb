import { buildEstimate } from '../../../test/factories';
import { buildOffer, offerLocations } from '../../../test/offerFactories';
import { findMarketPosition } from './findMarketPosition';

const findPosition = overrides =>
  findMarketPosition(offerLocations, buildOffer(overrides), [buildEstimate()]);

it('scores the base pay against the estimate for the offer’s city', () => {
  expect(findPosition({ base: '110000', bonusValue: '50' })?.score).toBe(62);
});

it('converts the base pay to the estimate’s currency', () => {
  expect(findPosition({ currency: 'EUR' })).toMatchObject({ score: 62, rateDate: '2026-12-30' });
});

it('ignores estimates for other cities', () => {
  expect(findPosition({ cityId: 'berlin' })).toBeNull();
});

it('gives no position without a rate', () => {
  expect(findPosition({ currency: 'CUP' })).toBeNull();
});
