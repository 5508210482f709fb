import { groupBy } from '../../groupBy.ts';
import { ABS_VINTAGE } from '../../sources/absEarnings.ts';
import { ASHE_REGIONAL_VINTAGE, ASHE_VINTAGE, type AsheTables } from '../../sources/ashe.ts';
import { computeMedian, computeWeightedMean } from '../../statistics.ts';
import { getUsOccupation } from '../payDistribution.ts';
import type { ModelledTable, WagesByOccupation } from '../wageTable.ts';
import { getGrowth, type CountryContext } from './countryContext.ts';
import { dropOutliers } from './dropOutliers.ts';
import { averageOverLinks, mapNationalWages } from './nationalWages.ts';

/** The UK's full-time mean over its mean of all employees, by OEWS occupation. */
function computeFullTimeRatios(ashe: AsheTables, context: CountryContext): Map<string, number> {
  const growthBetweenTables =
    getGrowth(context, 'GBR', ASHE_REGIONAL_VINTAGE) / getGrowth(context, 'GBR', ASHE_VINTAGE);
  const regionsByCode = groupBy(ashe.allEmployees, row => row.Code);
  const ratios = ashe.fullTime.flatMap(({ Code, Mean }) => {
    const means = (regionsByCode.get(Code) ?? []).flatMap(row => {
      const weight = row['Number of jobs (thousand)'];
      return row.Mean && weight ? { value: row.Mean * growthBetweenTables, weight } : [];
    });
    if (!Mean || means.length === 0) return [];
    return { minorGroup: Code.slice(0, 3), ratio: Mean / computeWeightedMean(means) };
  });
  // The ratio of one four-digit code is noisy, and one below 1 is sampling error.
  const ratioByMinorGroup = new Map(
    [...groupBy(ratios, ({ minorGroup }) => minorGroup)].map(([minorGroup, members]) => [
      minorGroup,
      Math.max(1, computeMedian(members.map(({ ratio }) => ratio))),
    ]),
  );
  return averageOverLinks(context.links.ukSoc, ({ to }) => ratioByMinorGroup.get(to.slice(0, 3)));
}

/**
 * Australia publishes only means that include part-time jobs. The same occupation in the UK supplies
 * the step to a full-time mean, and the spread. The step to a median comes from the United States,
 * whose figures leave out annual bonuses as Australia's do.
 */
export function buildAustralianTable(
  meanByCode: Map<string, number>,
  ashe: AsheTables,
  ukWages: WagesByOccupation,
  context: CountryContext,
): ModelledTable {
  const means = mapNationalWages(
    new Map([...meanByCode].map(([code, mean]) => [code, { median: mean, p25: null, p75: null }])),
    context.links.anzsco,
    context.usOccupations,
  );
  const fullTimeRatios = computeFullTimeRatios(ashe, context);
  const typicalRatio = computeMedian([...fullTimeRatios.values()]);
  const growth = getGrowth(context, 'AUS', ABS_VINTAGE);
  const wages = new Map(
    [...means].map(([code, { median: mean, spread }]) => {
      const fullTimeMean = mean * (fullTimeRatios.get(code) ?? typicalRatio) * growth;
      const us = getUsOccupation(context.usOccupations, code);
      return [
        code,
        { median: (fullTimeMean * us.p50) / us.mean, spread: ukWages.get(code)?.spread ?? spread },
      ];
    }),
  );
  return {
    id: 'AUS',
    name: 'Australia',
    currency: 'AUD',
    sourceName: 'Australian Bureau of Statistics',
    vintage: ABS_VINTAGE,
    wages: dropOutliers(wages, context.usOccupations),
  };
}
