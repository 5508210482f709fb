import { describe, expect, it } from 'vitest';
import { writeTemporaryFiles } from '../../../test/writeTemporaryFiles.ts';
import { readEurostatMeans } from '../../sources/eurostatEarnings.ts';
import { computeAveragePayLevels, computeGroupPayLevels } from './officialPayLevels.ts';
import { computeTechnologyPayLevels } from './technologyPayLevels.ts';

const DEVELOPER = '15-1252';

const buildContext = overrides => ({
  links: { isco: [{ from: DEVELOPER, to: '2512', weight: 1 }] },
  findGrowth: () => 1,
  ...overrides,
});

describe('computeGroupPayLevels', () => {
  function computeFromRows(...rows) {
    const directory = writeTemporaryFiles({
      'world/wages/eurostat_ses_by_isco08.csv': [
        'geo,isco08,period,indicator,time,unit,value',
        ...rows,
      ].join('\n'),
    });
    return computeGroupPayLevels(readEurostatMeans(directory), buildContext());
  }

  it.each([
    ['HRV', 'HR,T,year,mean,2022,HRK,75345'],
    ['BGR', 'BG,T,year,mean,2022,BGN,19558.3'],
  ])('converts the retired currency of %s to euros', (iso3, row) => {
    expect(computeFromRows(row).get(iso3).getAmount(DEVELOPER)).toBeCloseTo(10_000);
  });

  it('names the row whose currency has no fixed rate', () => {
    expect(() =>
      computeFromRows('DE,T,year,mean,2022,EUR,50000', 'LT,T,year,mean,2022,LTL,80000'),
    ).toThrow(/eurostat_ses_by_isco08.csv, row 3: no fixed rate converts LTL/);
  });

  it('prefers the national currency to euros', () => {
    const levels = computeFromRows('PL,T,year,mean,2022,EUR,1', 'PL,T,year,mean,2022,PLN,90000');
    expect(levels.get('POL').getAmount(DEVELOPER)).toBeCloseTo(90_000);
  });
});

describe('computeAveragePayLevels', () => {
  it('leaves out a country much poorer than the references', () => {
    const context = buildContext({
      averageWages: new Map([
        ['NZL', [{ year: 2025, amount: 90_000, currency: 'NZD' }]],
        ['MEX', [{ year: 2025, amount: 270_000, currency: 'MXN' }]],
      ]),
      economyYears: new Map([
        ['NZL', [{ year: 2025, unitsPerUsd: 1.7, gdpPerCapita: 80_000 }]],
        ['MEX', [{ year: 2025, unitsPerUsd: 19, gdpPerCapita: 260_000 }]],
      ]),
    });
    expect([...computeAveragePayLevels(context).keys()]).toEqual(['NZL']);
  });
});

describe('computeTechnologyPayLevels', () => {
  const buildRespondents = (count, country, experienceYears, pay) =>
    Array(count).fill({ country, experienceYears, pay });
  const levels = computeTechnologyPayLevels(
    [
      ...buildRespondents(60, 'India', 2, 10_000),
      ...buildRespondents(40, 'India', 12, 40_000),
      ...buildRespondents(20, 'Bulgaria', 2, 30_000),
      ...buildRespondents(200, 'Bulgaria', 12, 50_000),
      ...buildRespondents(8, 'Nepal', 2, 5000),
      ...buildRespondents(8, 'Nepal', 12, 9000),
    ],
    buildContext({
      economyYears: new Map([
        ['IND', [{ year: 2025, unitsPerUsd: 80 }]],
        ['BGR', [{ year: 2025, unitsPerUsd: 1.95583 }]],
        ['NPL', [{ year: 2025, unitsPerUsd: 140 }]],
      ]),
    }),
  );

  it('weights a young sample to the survey’s mix of experience, in local currency', () => {
    expect(levels.get('IND').getAmount(DEVELOPER)).toBe(3_200_000);
  });

  it('converts an exchange rate in a retired currency', () => {
    expect(levels.get('BGR').getAmount(DEVELOPER)).toBe(50_000);
  });

  it('covers no occupation outside technology', () => {
    expect(levels.get('IND').getAmount('29-1141')).toBeUndefined();
  });

  it('leaves out a country with a small sample', () => {
    expect(levels.has('NPL')).toBe(false);
  });
});
