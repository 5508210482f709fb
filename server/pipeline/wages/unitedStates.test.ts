import { expect, it } from 'vitest';
import { encodeAreas } from './encodeAreas.ts';
import { indexUsOccupations } from './payDistribution.ts';
import { buildUsWages } from './unitedStates.ts';

const NURSE = '29-1141';
const LAWYER = '23-1011';

const buildRow = (area, code, median, ratio = 1.2) => ({
  AREA: area,
  AREA_TITLE: area,
  PRIM_STATE: 'IL',
  OCC_CODE: code,
  O_GROUP: 'detailed',
  TOT_EMP: 1000,
  A_MEAN: median,
  A_PCT10: median / ratio ** 2,
  A_PCT25: median / ratio,
  A_MEDIAN: median,
  A_PCT75: median * ratio,
  A_PCT90: median * ratio ** 2,
});
const oews = {
  national: [buildRow('99', NURSE, 100_000), buildRow('99', LAWYER, 150_000)],
  state: [buildRow('Illinois', NURSE, 90_000), buildRow('Illinois', LAWYER, 140_000)],
  metro: [buildRow('Peoria', NURSE, 72_000, 1.2 ** 0.9)],
};
const us = buildUsWages(oews, indexUsOccupations(oews.national), () => 1.05);
const peoria = {
  id: 'usa-il-peoria',
  kind: 'city',
  countryIso3: 'USA',
  regionCode: 'IL',
  cbsaCode: 'Peoria',
};
const peoriaNurse = us.tables.find(table => table.name === 'Peoria').wages.get(NURSE);

it('ages the published median', () => {
  expect(peoriaNurse.median).toBeCloseTo(75_600);
});

it('takes the spread from the area’s own percentiles', () => {
  expect(peoriaNurse.spread).toBeCloseTo(0.9);
});

it('follows a metro with its state and country, adjusted to the metro’s pay level', () => {
  expect(us.listAreas(peoria)).toMatchObject([
    { tableId: 'USA-Peoria', payFactor: 1, isApproximate: false },
    { tableId: 'USA-IL', payFactor: 0.8, isApproximate: true },
    { tableId: 'USA', payFactor: 0.72, isApproximate: true },
  ]);
});

it('marks the state as approximate for a city outside every metro', () => {
  expect(us.listAreas({ ...peoria, cbsaCode: null })[0]).toMatchObject({
    tableId: 'USA-IL',
    isApproximate: true,
  });
});

it('marks the state as exact for the state-wide location', () => {
  expect(us.listAreas({ ...peoria, kind: 'region', cbsaCode: null })[0].isApproximate).toBe(false);
});

const getAreaListIndexes = locations =>
  encodeAreas(locations, new Map([['USA', us]]), [NURSE]).areaListIndexByCityId;

it('stores one area list for two cities of a metro', () => {
  expect(getAreaListIndexes([peoria, { ...peoria, id: 'usa-il-pekin' }])).toEqual({
    'usa-il-peoria': 0,
    'usa-il-pekin': 0,
  });
});

it('stores no area list for an uncovered country', () => {
  expect(getAreaListIndexes([{ id: 'tcd', countryIso3: 'TCD' }])).toEqual({});
});
