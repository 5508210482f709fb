import { countries } from '../../cities/countries.ts';
import { convertToCurrentCurrency } from '../../currencies/retiredCurrencies.ts';
import { groupBy } from '../../groupBy.ts';
import { EUROSTAT_VINTAGE, type EurostatMean } from '../../sources/eurostatEarnings.ts';
import { computeMedian } from '../../statistics.ts';
import type { CountryContext } from './countryContext.ts';
import { averageOverLinks } from './nationalWages.ts';
import type { PayLevel } from './transferWages.ts';

const ALL_OCCUPATIONS = 'T';
/**
 * The reference countries are all rich. In poorer ones pay differs far more between occupations, so
 * one average is too weak a basis.
 */
const MIN_USD_GDP_PER_CAPITA = 25_000;

/** The OECD average wage, by ISO3 code. */
export function computeAveragePayLevels(context: CountryContext): Map<string, PayLevel> {
  const payLevels = new Map<string, PayLevel>();
  for (const { iso3, currency } of countries) {
    const latest = context.averageWages.get(iso3)?.at(-1);
    const economy = context.economyYears.get(iso3)?.find(({ year }) => year === latest?.year);
    if (!latest || !economy) continue;
    if (economy.gdpPerCapita / economy.unitsPerUsd < MIN_USD_GDP_PER_CAPITA) continue;
    const vintage = `${latest.year}-06`;
    const growth = context.findGrowth(iso3, vintage);
    if (!growth) continue;
    const amount = convertToCurrentCurrency(latest, currency) * growth;
    payLevels.set(iso3, {
      sourceName: 'Modeled from OECD average wages',
      vintage,
      getAmount: () => amount,
      width: 1,
    });
  }
  return payLevels;
}

/**
 * The average wage that the mean of an occupation's ISCO major group implies, by ISO3 code: that
 * mean over the group's typical ratio to the all-occupation mean in Europe. Countries draw the
 * groups differently, so the level lies halfway between that and the all-occupation mean itself.
 */
export function computeGroupPayLevels(
  means: EurostatMean[],
  context: CountryContext,
): Map<string, PayLevel> {
  const meansByCountry = groupBy(means, mean => mean.countryIso2);
  const findMean = (countryIso2: string, group: string): EurostatMean | undefined =>
    meansByCountry.get(countryIso2)?.find(mean => mean.group === group);
  const typicalRatios = new Map(
    [...groupBy(means, mean => mean.group)].map(([group, groupMeans]) => [
      group,
      computeMedian(
        groupMeans.flatMap(({ countryIso2, amount }) => {
          const overall = findMean(countryIso2, ALL_OCCUPATIONS);
          return overall ? amount / overall.amount : [];
        }),
      ),
    ]),
  );

  const payLevels = new Map<string, PayLevel>();
  for (const { iso2, iso3, currency } of countries) {
    const growth = meansByCountry.has(iso2) && context.findGrowth(iso3, EUROSTAT_VINTAGE);
    if (!growth) continue;
    const computeImpliedAverage = (group: string): number | undefined => {
      const mean = findMean(iso2, group);
      const ratio = typicalRatios.get(group);
      return mean && ratio && (convertToCurrentCurrency(mean, currency) * growth) / ratio;
    };
    const amounts = averageOverLinks(context.links.isco, ({ to }) => {
      const overall = computeImpliedAverage(ALL_OCCUPATIONS);
      return overall && Math.sqrt(overall * (computeImpliedAverage(to.charAt(0)) ?? overall));
    });
    payLevels.set(iso3, {
      sourceName: 'Modeled from Eurostat earnings by occupation group',
      vintage: EUROSTAT_VINTAGE,
      getAmount: code => amounts.get(code),
      width: 1,
    });
  }
  return payLevels;
}
