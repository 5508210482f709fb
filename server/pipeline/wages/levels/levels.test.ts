import { describe, expect, it } from 'vitest';
import { fitExperienceRanks } from './experienceRanks.ts';
import { computeLevelFactors } from './levelFactors.ts';
import { indexManagementCodes } from './managementOccupations.ts';
import { addPayRanks, computeLogit } from './payRanks.ts';
import { fitTitleShifts } from './titleShifts.ts';

const buildRecords = (count, overrides, lowestPay = 0) =>
  Array.from({ length: count }, (_, index) => ({
    occupationCode: '15-1252',
    state: '17',
    weight: 1,
    pay: lowestPay + index,
    ...overrides,
  }));

describe('addPayRanks', () => {
  it('gives equal pay one rank', () => {
    const ranked = addPayRanks([...buildRecords(10, { pay: 1 }), ...buildRecords(10, { pay: 2 })]);
    expect(new Set(ranked.map(({ rank }) => rank))).toEqual(
      new Set([computeLogit(0.25), computeLogit(0.75)]),
    );
  });

  it('drops a cell that is too small to rank', () => {
    expect(addPayRanks(buildRecords(19))).toEqual([]);
  });
});

describe('fitExperienceRanks', () => {
  const buildOccupation = (occupationCode, payStep) =>
    [1, 2, 8].flatMap((experienceYears, index) =>
      buildRecords(100, { occupationCode, experienceYears }, index * payStep),
    );
  const getRanks = fitExperienceRanks([
    ...buildOccupation('23-1011', 100),
    ...buildOccupation('35-3031', 0),
  ]);

  it('measures each occupation group separately', () => {
    expect(getRanks('23-1011').entry[1]).toBeCloseTo(computeLogit(1 / 6), 1);
    expect(getRanks('35-3031').entry[1]).toBeCloseTo(0, 1);
  });

  it('uses the major group for a minor group without workers', () => {
    expect(getRanks('23-2011')).toEqual(getRanks('23-1011'));
  });
});

describe('fitTitleShifts', () => {
  const shifts = fitTitleShifts(
    ['11-2021', '15-1252'].flatMap(occupationCode =>
      ['Senior Analyst', 'Team Lead', 'Senior Director'].flatMap((jobTitle, index) =>
        buildRecords(21, { occupationCode, jobTitle }, index * 100),
      ),
    ),
  );

  it('places senior managers below the middle of an occupation that includes directors', () => {
    expect(shifts.management.senior).toBeCloseTo(computeLogit(1 / 6));
  });

  it('measures other occupations from their senior level', () => {
    expect(shifts.other.lead).toBeCloseTo(-computeLogit(1 / 6));
  });
});

describe('computeLevelFactors', () => {
  const ranks = [0.25, 0.5, 0.75, 0.9].map(computeLogit);
  const shiftRanks = shift => ranks.map(rank => rank + shift);
  const wide = { p10: 50, p25: 70, p50: 100, p75: 150, p90: 220 };
  const computeFactors = (distribution, code = '23-1011') =>
    computeLevelFactors(code, {
      getDistribution: () => distribution,
      getExperienceRanks: () => ({ entry: shiftRanks(-1), mid: ranks, senior: shiftRanks(0.5) }),
      titleShifts: {
        management: { senior: -0.2, lead: 0, executive: 0.6 },
        other: { senior: 0, lead: 0.8, executive: 1.5 },
      },
    });

  it('reads percentiles from the occupation’s own distribution', () => {
    expect(computeFactors(wide).mid).toEqual([0.7, 1, 1.5, 2.2]);
  });

  it('does not count the seniority of a management occupation twice', () => {
    expect(computeFactors(wide, '11-2021').executive[1]).toBeLessThan(computeFactors(wide).lead[1]);
  });

  it('separates the levels of an occupation whose percentiles are equal', () => {
    const factors = computeFactors({ p10: 100, p25: 100, p50: 100, p75: 100, p90: 100 });
    expect(Object.values(factors).map(level => level[1])).toEqual([1, 1.03, 1.061, 1.093, 1.126]);
  });
});

it('names a management occupation only for the fields that have one', () => {
  expect(indexManagementCodes(['13-2011', '23-1011'])).toEqual({ '13-2011': '11-3031' });
});
