import { countries } from '../../cities/countries.ts';
import { readEurostatMeans } from '../../sources/eurostatEarnings.ts';
import { readSurveyRespondents } from '../../sources/stackOverflowSkills.ts';
import type { CountryWages } from '../wageAreas.ts';
import type { CountryContext } from './countryContext.ts';
import { computeAveragePayLevels, computeGroupPayLevels } from './officialPayLevels.ts';
import { createRegionalArea } from './regionalFactors.ts';
import { computeTechnologyPayLevels } from './technologyPayLevels.ts';
import { transferWages, type PayLevel, type ReferenceCountry } from './transferWages.ts';

/** Each source's pay levels, by ISO3 code. */
export type PayLevels = Record<'technology' | 'group' | 'average', Map<string, PayLevel>>;

export function loadPayLevels(context: CountryContext): PayLevels {
  const { sourceDirectory } = context;
  return {
    technology: computeTechnologyPayLevels(readSurveyRespondents(sourceDirectory), context),
    group: computeGroupPayLevels(readEurostatMeans(sourceDirectory), context),
    average: computeAveragePayLevels(context),
  };
}

/** Group levels are on the scale of an average wage, so a reference without them uses its average. */
export function listReferences(
  source: keyof PayLevels,
  payLevels: PayLevels,
  nationalCountries: Map<string, CountryWages>,
): ReferenceCountry[] {
  return [...nationalCountries].flatMap(([iso3, { tables }]) => {
    const payLevel =
      payLevels[source].get(iso3) ?? (source === 'group' ? payLevels.average.get(iso3) : undefined);
    return payLevel ? { payLevel, wages: tables[0].wages } : [];
  });
}

/** Builds every country that has a pay level but no national statistics, by ISO3 code. */
export function buildModelledCountries(
  payLevels: PayLevels,
  nationalCountries: Map<string, CountryWages>,
  regionalFactors: Map<string, number>,
): Map<string, CountryWages> {
  const modelledCountries = new Map<string, CountryWages>();
  for (const { iso3, name, currency } of countries) {
    if (nationalCountries.has(iso3)) continue;
    const sources = ['technology', payLevels.group.has(iso3) ? 'group' : 'average'] as const;
    const tables = sources.flatMap(source => {
      const payLevel = payLevels[source].get(iso3);
      if (!payLevel) return [];
      const { sourceName, vintage } = payLevel;
      const wages = transferWages(payLevel, listReferences(source, payLevels, nationalCountries));
      return { id: `${iso3}-${source}`, name, currency, sourceName, vintage, wages };
    });
    const [firstTable, ...otherTables] = tables;
    if (!firstTable) continue;
    modelledCountries.set(iso3, {
      tables: [firstTable, ...otherTables],
      listAreas: location =>
        tables.map(table => ({
          ...createRegionalArea(table, location, regionalFactors),
          isApproximate: true,
        })),
    });
  }
  return modelledCountries;
}
