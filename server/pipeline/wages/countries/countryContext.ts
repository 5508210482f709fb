import { groupBy } from '../../groupBy.ts';
import type { OewsTables } from '../../sources/oews.ts';
import { readCrosswalks } from '../../sources/occupationCrosswalks.ts';
import { readOecdAverageWages, type AverageWage } from '../../sources/oecdWages.ts';
import { readOnetTitles } from '../../sources/onet.ts';
import { readRegionalPayLevels } from '../../sources/regionalPay.ts';
import { readEconomyYears, type EconomyYear } from '../../sources/worldBankEconomy.ts';
import type { UsOccupations } from '../payDistribution.ts';
import { linkOccupations, type OccupationLinks } from './occupationLinks.ts';
import { computeRegionalFactors } from './regionalFactors.ts';
import { computeGrowth } from './wageGrowth.ts';

/** The inputs that the models of all countries outside the United States share. */
export interface CountryContext {
  sourceDirectory: string;
  usOccupations: UsOccupations;
  links: OccupationLinks;
  /** By ISO3 code. */
  averageWages: Map<string, AverageWage[]>;
  /** By ISO3 code. */
  economyYears: Map<string, EconomyYear[]>;
  /** By NUTS 2 or ISO 3166-2 code. */
  regionalFactors: Map<string, number>;
  /** Pay growth from a month to the dataset's `agedTo`, or null where it cannot be projected. */
  findGrowth: (countryIso3: string, fromMonth: string) => number | null;
}

export function loadCountryContext(
  sourceDirectory: string,
  oews: OewsTables,
  usOccupations: UsOccupations,
  agedTo: string,
): CountryContext {
  const averageWages = groupBy(readOecdAverageWages(sourceDirectory), row => row.countryIso3);
  const economyYears = groupBy(readEconomyYears(sourceDirectory), row => row.countryIso3);
  return {
    sourceDirectory,
    usOccupations,
    links: linkOccupations(
      readCrosswalks(sourceDirectory),
      readOnetTitles(sourceDirectory),
      usOccupations,
    ),
    averageWages,
    economyYears,
    regionalFactors: computeRegionalFactors(readRegionalPayLevels(sourceDirectory), oews),
    findGrowth(countryIso3, fromMonth) {
      const index =
        averageWages.get(countryIso3)?.map(row => [row.year, row.amount] as const) ??
        economyYears.get(countryIso3)?.map(row => [row.year, row.gdpPerCapita] as const);
      return index ? computeGrowth(new Map(index), fromMonth, agedTo) : null;
    },
  };
}

/** Throws where `findGrowth` returns null, because a country with national statistics is required. */
export function getGrowth(context: CountryContext, countryIso3: string, fromMonth: string): number {
  const growth = context.findGrowth(countryIso3, fromMonth);
  if (!growth) throw new Error(`No wage index of ${countryIso3} can age pay from ${fromMonth}`);
  return growth;
}
