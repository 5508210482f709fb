import fc from 'fast-check';
import { buildFixtureDataset } from '../../../test/factories';
import {
  berlin,
  buildOfferRecord,
  chicago,
  cityWithoutIndex,
  newYork,
  offerLocations,
} from '../../../test/offerFactories';
import { compareOffers } from './compareOffers';
import { findFourYearWinners, getVerdict } from './verdict';

const fixtureDataset = buildFixtureDataset(offerLocations);
const runComparison = (
  records,
  { homeCity = chicago, maxOfferCount = Infinity, dataset = fixtureDataset } = {},
) => compareOffers(dataset, records, { homeCity, maxOfferCount });
const getRanks = (records, options = {}) =>
  runComparison(records, options).offers.map(({ id, rank }) => [id, rank]);

const chicagoOffer = buildOfferRecord('chicago', { base: '110000' });
const newYorkOffer = buildOfferRecord('newYork', { cityId: newYork.id, base: '125000' });
const berlinOffer = buildOfferRecord('berlin', {
  cityId: berlin.id,
  currency: 'EUR',
  base: '90000',
});

describe('ranks', () => {
  it('orders offers by purchasing power', () => {
    expect(getRanks([newYorkOffer, chicagoOffer, berlinOffer])).toEqual([
      ['berlin', 1],
      ['chicago', 2],
      ['newYork', 3],
    ]);
  });

  it('gives tied offers one rank and skips the next', () => {
    const records = [
      buildOfferRecord('low', { base: '1' }),
      newYorkOffer,
      buildOfferRecord('tied'),
    ];
    expect(getRanks(records)).toEqual([
      ['newYork', 1],
      ['tied', 1],
      ['low', 3],
    ]);
  });

  it.each([
    ['missingRate', { currency: 'CUP' }],
    ['missingIndex', { cityId: cityWithoutIndex.id }],
    ['missingIndex', { cityId: 'removed-city' }],
  ])('lists an offer last and unranked with %s for %o', (unrankedReason, overrides) => {
    const { offers } = runComparison([buildOfferRecord('unranked', overrides), chicagoOffer]);
    expect(offers[1]).toMatchObject({ rank: null, adjustedTotal: null, unrankedReason });
  });

  it('keeps only the name of a locked offer', () => {
    const comparison = runComparison([newYorkOffer, chicagoOffer, berlinOffer], {
      maxOfferCount: 2,
    });
    expect(comparison.lockedOffers).toEqual([{ id: 'berlin', company: 'berlin' }]);
  });

  it('ranks without the locked offers', () => {
    expect(getRanks([newYorkOffer, chicagoOffer, berlinOffer], { maxOfferCount: 2 })).toEqual([
      ['chicago', 1],
      ['newYork', 2],
    ]);
  });
});

describe('home city', () => {
  it('expresses adjusted totals in its currency', () => {
    const { offers } = runComparison([newYorkOffer], { homeCity: berlin });
    expect(offers[0]?.adjustedTotal?.toFixed()).toBe('70000');
  });

  it('leaves a total in the home city unchanged', () => {
    const { offers } = runComparison([berlinOffer], { homeCity: berlin });
    expect(offers[0]?.adjustedTotal?.toFixed()).toBe('90000');
  });

  it('reports the rate date only when a currency was converted', () => {
    expect(runComparison([chicagoOffer, berlinOffer]).rateDate).toBe('2026-12-30');
    expect(runComparison([chicagoOffer, newYorkOffer]).rateDate).toBeNull();
  });
});

describe('verdict', () => {
  const findVerdict = records => getVerdict(runComparison(records).offers);

  it('gives the winner’s margin at home prices', () => {
    const verdict = findVerdict([newYorkOffer, chicagoOffer]);
    expect(verdict.kind === 'winner' && verdict.margin?.toFixed()).toBe('10000');
  });

  it('names a runner-up that pays more before cost of living', () => {
    expect(findVerdict([newYorkOffer, chicagoOffer])).toMatchObject({
      highestPaying: { id: 'newYork' },
    });
  });

  it.each([
    ['102999', true],
    ['103000', false],
  ])('gives a lead of %s over 100,000 in another city isClose %s', (base, isClose) => {
    expect(findVerdict([buildOfferRecord('lead', { base }), newYorkOffer])).toMatchObject({
      isClose,
    });
  });

  it('does not call a lead within one city close', () => {
    const records = [buildOfferRecord('lead', { base: '100001' }), buildOfferRecord('other')];
    expect(findVerdict(records)).toMatchObject({ isClose: false });
  });

  it('finds another four-year winner when a signing bonus outweighs the annual lead', () => {
    const records = [chicagoOffer, buildOfferRecord('signing', { signingBonus: '50000' })];
    expect(findFourYearWinners(runComparison(records).offers)).toMatchObject([{ id: 'signing' }]);
  });

  it('reports a tie', () => {
    expect(findVerdict([newYorkOffer, buildOfferRecord('tied')]).kind).toBe('tie');
  });

  it('names no winner when only one offer is ranked', () => {
    const unrankedOffer = buildOfferRecord('unranked', { currency: 'CUP' });
    expect(findVerdict([chicagoOffer, unrankedOffer]).kind).toBe('none');
  });
});

describe('properties', () => {
  const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };
  const pricedCity = fc.constantFrom(...offerLocations.cities.filter(city => city.priceParity));
  const amount = fc.integer({ min: 1, max: 100_000_000 }).map(String);
  const buildRecordsArbitrary = currency =>
    fc
      .array(
        fc.record({
          city: pricedCity,
          currency,
          base: amount,
          bonusType: fc.constantFrom('percent', 'fixed'),
          bonusValue: fc.integer({ min: 0, max: 300 }).map(String),
          equityAnnual: amount,
        }),
        { minLength: 2, maxLength: 10 },
      )
      .map(offers =>
        offers.map(({ city, ...offer }, index) =>
          buildOfferRecord(`offer-${index}`, {
            ...offer,
            cityId: city.id,
            currency: offer.currency ?? city.currency,
          }),
        ),
      );
  const recordsInCityCurrency = buildRecordsArbitrary(fc.constant(null));
  const recordsInAnyCurrency = buildRecordsArbitrary(fc.constantFrom('USD', 'EUR', 'KRW', 'CUP'));

  it('ranks the same from every home city', () => {
    const anyCity = fc.constantFrom(...offerLocations.cities);
    fc.assert(
      fc.property(recordsInAnyCurrency, anyCity, (records, homeCity) => {
        expect(getRanks(records, { homeCity })).toEqual(getRanks(records));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ranks the same at any exchange rates while each offer is in its city’s currency', () => {
    const rate = fc.integer({ min: 1, max: 10_000_000 }).map(units => String(units / 100));
    const rates = fc.array(rate, { minLength: offerLocations.currencies.length });
    fc.assert(
      fc.property(recordsInCityCurrency, rates, (records, unitsPerUsd) => {
        const currencies = offerLocations.currencies.map((currency, index) => ({
          ...currency,
          rate: { unitsPerUsd: unitsPerUsd[index], date: '2027-01-01' },
        }));
        const dataset = { ...fixtureDataset, currencies };
        expect(getRanks(records, { dataset })).toEqual(getRanks(records));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives each runner-up a break-even base that buys what the winner buys', () => {
    fc.assert(
      fc.property(recordsInCityCurrency, records => {
        const { offers } = runComparison(records);
        for (const { id, offer, breakEvenBase } of offers.filter(({ rank }) => rank !== 1)) {
          const raisedRecord = buildOfferRecord(id, { ...offer, base: breakEvenBase?.toFixed() });
          const [raised] = runComparison([raisedRecord]).offers;
          expect(Number(raised?.adjustedTotal)).toBeCloseTo(Number(offers[0]?.adjustedTotal), 2);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
