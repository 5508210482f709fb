import type { Offer } from '../../src/api/generated';
import { computeAnnualEquity, PERCENTS_BY_SCHEDULE } from '../../src/domain/offer/vesting';
import type { SeedRecord } from '../devServerClient';

type DemoOffer = Pick<Offer, 'company' | 'cityId' | 'base'> & Partial<Offer>;

const HOUR_MS = 60 * 60 * 1000;

function buildOfferRecords(offers: DemoOffer[]): SeedRecord[] {
  return offers.map((offer, index) => ({
    type: 'offer',
    id: `demo-offer-${index + 1}`,
    data: {
      currency: 'USD',
      bonusType: 'percent',
      bonusValue: '0',
      equityAnnual: offer.equityGrant ? computeAnnualEquity(offer.equityGrant.value) : '0',
      equityGrant: null,
      signingBonus: '0',
      perks: [],
      notes: '',
      isCurrentJob: false,
      createdAt: new Date(Date.now() - (index + 1) * HOUR_MS).toISOString(),
      ...offer,
    },
  }));
}

export function buildFreeOfferRecords(): SeedRecord[] {
  return buildOfferRecords([
    {
      company: 'Lakeshore Health',
      cityId: 'usa-il-chicago',
      base: '104000',
      bonusValue: '5',
      perks: [{ name: 'Retirement match', value: '4200' }],
    },
    {
      company: 'Bayview Medical',
      cityId: 'usa-ca-san-francisco',
      base: '118000',
      signingBonus: '10000',
      perks: [{ name: 'Commute', value: '1800' }],
      notes: 'Night shifts for the first six months.',
    },
    {
      company: 'Cedar Clinic',
      cityId: 'usa-tx-austin',
      base: '96000',
      bonusType: 'fixed',
      bonusValue: '3000',
    },
  ]);
}

export function buildProOfferRecords(): SeedRecord[] {
  return buildOfferRecords([
    {
      company: 'Harbor Labs',
      cityId: 'usa-ca-san-francisco',
      base: '178000',
      bonusValue: '10',
      signingBonus: '25000',
      equityGrant: { value: '120000', vestingPercents: PERCENTS_BY_SCHEDULE.backLoaded },
      perks: [{ name: 'Meals', value: '3600' }],
    },
    {
      company: 'Thames Pay',
      cityId: 'gbr-london',
      currency: 'GBP',
      base: '110000',
      bonusValue: '15',
      equityGrant: { value: '80000', vestingPercents: PERCENTS_BY_SCHEDULE.even },
      perks: [{ name: 'Retirement match', value: '6600' }],
    },
    {
      company: 'Spree Mobility',
      cityId: 'deu-berlin',
      currency: 'EUR',
      base: '115000',
      bonusType: 'fixed',
      bonusValue: '12000',
      signingBonus: '8000',
      equityGrant: { value: '90000', vestingPercents: ['40', '30', '20', '10'] },
      perks: [{ name: 'Learning budget', value: '2000' }],
      notes: '30 days of holiday. Answer by Friday.',
    },
    {
      company: 'Prairie Software',
      cityId: 'usa-il-chicago',
      base: '165000',
      bonusValue: '8',
      isCurrentJob: true,
    },
  ]);
}
