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

test('a town belongs to its metro, or else to its state', () => {
  const settlements = [
    buildSettlement('Chicago'),
    buildSettlement('Wilmette', { population: 27_000 }),
    buildSettlement('Quincy', { population: 40_000, cbsaCode: null }),
  ];
  const towns = assignTowns(settlements, selectLocations(settlements));
  expect([...towns].map(([id, [town]]) => [id, town?.name])).toEqual([
    ['usa-il-chicago', 'Wilmette'],
    ['usa-il', 'Quincy'],
  ]);
});
