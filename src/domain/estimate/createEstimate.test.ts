import { buildFixtureDataset, buildProfile } from '../../../test/factories';
import { createEstimate } from './createEstimate';

const runEstimate = overrides =>
  createEstimate(buildFixtureDataset(), buildProfile(overrides), new Date());

it('gives percentiles and no score without pay', () => {
  expect(runEstimate({ currentBase: null }).estimate).toMatchObject({
    p50: '100000',
    score: null,
    band: null,
  });
});

it('caps the premiums at 15% and scores against the raised percentiles', () => {
  const { estimate } = runEstimate({ skills: ['Triage', 'Dialysis'], currentBase: '115000' });
  expect(estimate).toMatchObject({
    p25: '92000',
    p50: '115000',
    p75: '138000',
    p90: '172500',
    score: 50,
  });
});

it('counts a repeated skill once', () => {
  expect(runEstimate({ skills: ['Dialysis', ' dialysis'] }).estimate.appliedPremiumPercent).toBe(8);
});

it('gives C++ and C# none of the premium of C', () => {
  expect(
    runEstimate({ skills: ['C', 'C++', 'C#'] }).estimate.skills.map(skill => skill.premiumPercent),
  ).toEqual([2, null, null]);
});

it('labels a row from a wider area as approximate', () => {
  expect(runEstimate({ cityId: 'usa-il-peoria' }).estimate).toMatchObject({
    p50: '90000',
    isApproximate: true,
  });
});

it('reports an occupation without figures', () => {
  expect(runEstimate({ occupationCode: '15-1252' }).error).toBe('notEnoughData');
});

it('converts pay in another currency before scoring', () => {
  expect(runEstimate({ currentBase: '88000', currency: 'EUR' }).estimate).toMatchObject({
    currentBase: '110000',
    score: 62,
    convertedFrom: { amount: '88000', currency: 'EUR', rateDate: '2026-12-30' },
  });
});

it('refuses to score pay in a currency without a rate', () => {
  expect(runEstimate({ currency: 'XXX' }).error).toBe('missingRate');
});
