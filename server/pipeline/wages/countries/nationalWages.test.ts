import { expect, it } from 'vitest';
import { dropOutliers } from './dropOutliers.ts';
import { mapNationalWages } from './nationalWages.ts';
import { chainLinks, combineLinks } from './occupationLinks.ts';

const buildUsOccupations = (...medians) =>
  new Map(
    medians.map((p50, index) => [`us${index}`, { p25: p50 / 2, p50, p75: p50 * 2, employment: 1 }]),
  );
const buildLink = (from, to, weight = 1) => ({ from, to, weight });
const published = new Map([['A', { median: 50, p25: 40, p75: 80 }]]);

it('keeps the figures of a code that is one occupation', () => {
  const wage = mapNationalWages(published, [buildLink('us0', 'A')], buildUsOccupations(100)).get(
    'us0',
  );
  expect(wage).toEqual({ median: expect.closeTo(50), spread: expect.closeTo(0.5) });
});

it('separates the occupations of one code by half their US log difference', () => {
  const links = [buildLink('us0', 'A'), buildLink('us1', 'A')];
  const wages = mapNationalWages(published, links, buildUsOccupations(100, 400));
  expect(wages.get('us1').median / wages.get('us0').median).toBeCloseTo(2);
});

it('gives no figure when most of an occupation’s codes are unpublished', () => {
  const links = [buildLink('us0', 'A', 0.3), buildLink('us0', 'B', 0.7)];
  expect(mapNationalWages(published, links, buildUsOccupations(100)).size).toBe(0);
});

it('drops an occupation far from the country’s relation to US pay', () => {
  const medians = [10, 15, 100, 30, 40];
  const wages = new Map(medians.map((median, index) => [`us${index}`, { median }]));
  const kept = dropOutliers(wages, buildUsOccupations(20, 30, 40, 60, 80));
  expect([...kept.keys()]).toEqual(['us0', 'us1', 'us3', 'us4']);
});

it('divides a link’s weight along a chain of crosswalks', () => {
  expect(chainLinks([buildLink('a', 'b')], [buildLink('b', 'c', 3), buildLink('b', 'd')])).toEqual([
    buildLink('a', 'c', 0.75),
    buildLink('a', 'd', 0.25),
  ]);
});

it('favours the link that two crosswalks agree on', () => {
  expect(combineLinks([buildLink('a', 'b')], [buildLink('a', 'b'), buildLink('a', 'c')])).toEqual([
    buildLink('a', 'b', 0.9),
    buildLink('a', 'c', 0.1),
  ]);
});
