import { expect, test } from 'vitest';
import { assignTowns } from './assignTowns.ts';
import { findCountry } from './countries.ts';
import { selectLocations } from './listLocations.ts';

function buildSettlement(name, overrides = {}) {
  const countryIso2 = overrides.countryIso2 ?? 'US';
  return {
    geonamesId: name,
    name,
    countryIso2,
    country: findCountry(countryIso2),
    region: { code: 'IL', name: 'Illinois' },
    featureCode: 'PPL',
    population: 100_000,
    latitude: 42,
    longitude: -88,
    cbsaCode: '16980',
    isPrincipalCity: false,
    subdivisionCode: null,
    ...overrides,
  };
}

const listIds = settlements => selectLocations(settlements).map(({ id }) => id);

test('lists large and principal cities, then their region and country', () => {
  expect(
    listIds([
      buildSettlement('Chicago'),
      buildSettlement('Uptown', { featureCode: 'PPLX' }),
      buildSettlement('Skokie', { population: 60_000, isPrincipalCity: true }),
      buildSettlement('Wilmette', { population: 27_000 }),
    ]),
  ).toEqual(['usa-il-chicago', 'usa-il-skokie', 'usa-il', 'usa']);
});

test('the id of a smaller namesake holds its region', () => {
  const buildNamesake = name =>
    buildSettlement('Fúzhōu', { countryIso2: 'CN', region: { code: '', name } });
  expect(listIds([buildNamesake('Fujian'), buildNamesake('Jiangxi')])).toEqual([
    'chn-fuzhou',
    'chn-jiangxi-fuzhou',
    'chn',
  ]);
});

test('a country name takes its article', () => {
  expect(selectLocations([buildSettlement('Chicago')]).at(-1)?.name).toBe('the United States');
});

test.each([
  ['the city of its metro', '16980', 'usa-il-chicago'],
  ['its state, outside every metro', null, 'usa-il'],
])('a town is assigned to %s', (_case, cbsaCode, expectedId) => {
  const town = buildSettlement('Wilmette', { population: 27_000, cbsaCode });
  const settlements = [buildSettlement('Chicago'), town];
  expect([...assignTowns(settlements, selectLocations(settlements))]).toEqual([
    [expectedId, [town]],
  ]);
});
