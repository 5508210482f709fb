import * as v from 'valibot';
import { expect, it } from 'vitest';
import { Offer } from './offer.ts';

const validOffer = {
  company: 'Acme',
  cityId: 'kor-seoul',
  currency: 'KRW',
  base: '165000000',
  bonusType: 'percent',
  bonusValue: '300',
  equityAnnual: '250',
  equityGrant: { value: '1000', vestingPercents: ['33.33', '33.33', '33.34', '0'] },
  signingBonus: '0',
  perks: [],
  notes: '',
  isCurrentJob: false,
  createdAt: '2027-01-05T12:00:00.000Z',
};
const listInvalidFields = overrides =>
  v.safeParse(Offer, { ...validOffer, ...overrides }).issues?.map(v.getDotPath) ?? [];

it('accepts an offer at the limits', () => {
  expect(listInvalidFields({})).toEqual([]);
});

it('accepts a fixed bonus above 300', () => {
  expect(listInvalidFields({ bonusType: 'fixed', bonusValue: '5000' })).toEqual([]);
});

it.each([
  ['base', { base: '0' }],
  ['base', { base: '100000000001' }],
  ['bonusValue', { bonusValue: '300.01' }],
  ['equityGrant.vestingPercents', { equityGrant: { value: '1', vestingPercents: ['50', '40'] } }],
])('refuses %s in %o', (field, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([field]);
});
