import { expect, test } from 'vitest';
import { estimateRentFactors, fitRentElasticity } from './rentFactors.ts';

const buildCity = (id, nutsCode, population = 100) => ({ id, nutsCode, population, kind: 'city' });
const buildRents = amounts =>
  Object.entries(amounts).map(([nutsCode, amount]) => ({ nutsCode, amount }));
const country = { id: 'country', kind: 'country', nutsCode: null, population: 200 };

test('the elasticity is the slope of log prices on log rents', () => {
  expect(
    fitRentElasticity([
      { housing: 100, allItems: 100 },
      { housing: 400, allItems: 200 },
    ]),
  ).toBeCloseTo(0.5);
});

test('factors are relative to the population-weighted mean', () => {
  const locations = [buildCity('large', 'DE111', 150), buildCity('small', 'DE211', 50), country];
  const factors = estimateRentFactors(
    locations,
    buildRents({ DE111: 900, DE211: 100, FR101: 5000 }),
    0.5,
  );
  expect([...factors]).toEqual([
    ['large', { factor: 1.2, scope: 'city' }],
    ['small', { factor: 0.4, scope: 'city' }],
  ]);
});

test('a city without its own area takes the level of its region', () => {
  const locations = [
    buildCity('a', 'DE111'),
    buildCity('b', 'DE211'),
    buildCity('suburb', 'DE11'),
    country,
  ];
  const factors = estimateRentFactors(locations, buildRents({ DE111: 900, DE211: 100 }), 0.5);
  expect(factors.get('suburb')).toEqual({ factor: 1.5, scope: 'region' });
});

test('London takes the mean rent of its areas', () => {
  const locations = [buildCity('london', 'TLI'), buildCity('leeds', 'TLE42'), country];
  const factors = estimateRentFactors(
    locations,
    buildRents({ TLI35: 1400, TLI51: 400, TLE42: 100 }),
    0.5,
  );
  expect(factors.get('london')).toEqual({ factor: 1.5, scope: 'city' });
});
