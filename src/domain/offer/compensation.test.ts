import { buildOffer } from '../../../test/offerFactories';
import { computeCompensation, computeYearlyTotals } from './compensation';
import { PERCENTS_BY_SCHEDULE } from './vesting';

const getTotal = overrides => computeCompensation(buildOffer(overrides)).total.toFixed();
const getYearlyTotals = overrides => computeYearlyTotals(buildOffer(overrides)).map(String);

it('adds base, percent bonus, equity and perks', () => {
  const perks = [{ name: 'Meals', value: '5000' }];
  expect(getTotal({ bonusValue: '10', equityAnnual: '20000', perks })).toBe('135000');
});

it('adds a fixed bonus as an amount', () => {
  expect(getTotal({ bonusType: 'fixed', bonusValue: '10' })).toBe('100010');
});

it('keeps every decimal of a bonus', () => {
  expect(getTotal({ base: '72500.5', bonusValue: '7.5' })).toBe('77938.0375');
});

it('leaves the signing bonus out of the total', () => {
  expect(getTotal({ signingBonus: '10000' })).toBe('100000');
});

it('counts the signing bonus in year 1 only', () => {
  expect(getYearlyTotals({ signingBonus: '10000', equityAnnual: '500' })).toEqual([
    '110500',
    '100500',
    '100500',
    '100500',
  ]);
});

it('counts a grant in the years that it vests, instead of its annual average', () => {
  const equityGrant = { value: '100000', vestingPercents: PERCENTS_BY_SCHEDULE.backLoaded };
  expect(getYearlyTotals({ equityGrant, equityAnnual: '25000' })).toEqual([
    '105000',
    '115000',
    '140000',
    '140000',
  ]);
});
