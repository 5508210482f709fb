import * as v from 'valibot';
import { buildEstimate } from '../../../test/factories';
import { buildOffer, offerLocations } from '../../../test/offerFactories';
import { buildJob, buildResume } from '../../../test/resumeFactories';
import { vScriptFacts } from '../../api/generated/valibot.gen';
import { i18n } from '../../i18n';
import { createBasis } from './createBasis';
import { buildScriptFacts, listAchievements } from './scriptFacts';

function buildFacts(offer, competingOffer = null) {
  const basis = createBasis(offerLocations, buildEstimate({ currentBase: '93600' }), offer);
  const input = { basis, anchorAmount: '120000', skills: [], achievements: [], competingOffer };
  return buildScriptFacts(input, (amount, currency) => `${currency} ${amount}`);
}

test('the facts for an offer omit current pay', () => {
  expect(JSON.stringify(buildFacts(buildOffer()))).not.toContain('93600');
});

test('the facts for a raise include current pay', () => {
  expect(buildFacts(null)).toMatchObject({ purpose: 'raise', currentPay: 'USD 93600' });
});

test('a competing offer keeps its own currency', () => {
  const competingOffer = buildOffer({ company: 'Spree', currency: 'EUR', base: '90000' });
  expect(buildFacts(buildOffer(), competingOffer).competingOffer).toEqual({
    company: 'Spree',
    base: 'EUR 90000',
  });
});

describe('an hourly raise', () => {
  const basis = createBasis(
    offerLocations,
    buildEstimate({ currentBase: '93600', payPeriod: 'hour' }),
    null,
  );
  const competingOffer = buildOffer({ base: '118000' });
  const input = { basis, anchorAmount: '104000', skills: [], achievements: [], competingOffer };
  const buildHourlyFacts = () =>
    buildScriptFacts(
      input,
      amount => `$${amount}`,
      period => i18n.t(`fields.pay.units.${period}`),
    );

  test('names the period of every amount', () => {
    expect(buildHourlyFacts()).toMatchObject({
      anchor: '$50 an hour',
      currentPay: '$45 an hour',
      market: { p50: '$48.1 an hour' },
      competingOffer: { base: '$118000 a year' },
    });
  });

  test('satisfies the schema of the API', () => {
    expect(v.is(vScriptFacts, buildHourlyFacts())).toBe(true);
  });
});

test('listAchievements omits blank, repeated and overlong bullets', () => {
  const bullets = ['Cut falls by 18%', ' ', 'Cut falls by 18% ', 'x'.repeat(201)];
  const resume = buildResume({ experience: [buildJob({ bullets })] });
  expect(listAchievements([resume])).toEqual(['Cut falls by 18%']);
});
