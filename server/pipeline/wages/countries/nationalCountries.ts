import { readAbsMeanEarnings } from '../../sources/absEarnings.ts';
import { readAshe } from '../../sources/ashe.ts';
import { readJobBankWages } from '../../sources/jobBank.ts';
import {
  readSlovenianQuartiles,
  readSwedishQuartiles,
  SLOVENIA_VINTAGE,
  SWEDEN_VINTAGE,
  type Quartiles,
} from '../../sources/monthlyQuartiles.ts';
import type { Link } from '../../sources/occupationCrosswalks.ts';
import type { CountryWages } from '../wageAreas.ts';
import type { ModelledTable } from '../wageTable.ts';
import { buildAustralianTable } from './australia.ts';
import { buildCanadianWages } from './canada.ts';
import { getGrowth, type CountryContext } from './countryContext.ts';
import { dropOutliers } from './dropOutliers.ts';
import { mapNationalWages, scaleWages } from './nationalWages.ts';
import { createRegionalArea } from './regionalFactors.ts';
import { buildUkWages } from './unitedKingdom.ts';

/** Builds the countries outside the United States that publish pay by detailed occupation, by ISO3 code. */
export function buildNationalCountries(context: CountryContext): Map<string, CountryWages> {
  const { sourceDirectory, links, usOccupations, regionalFactors } = context;
  const buildTable = (
    description: Omit<ModelledTable, 'wages'>,
    quartilesByCode: Map<string, Quartiles>,
    countryLinks: Link[],
  ): ModelledTable => {
    const growth = getGrowth(context, description.id, description.vintage);
    const wages = dropOutliers(
      mapNationalWages(quartilesByCode, countryLinks, usOccupations),
      usOccupations,
    );
    return { ...description, wages: scaleWages(wages, () => growth) };
  };
  const addRegionalFactors = (table: ModelledTable): CountryWages => ({
    tables: [table],
    listAreas: location => [createRegionalArea(table, location, regionalFactors)],
  });

  const ashe = readAshe(sourceDirectory);
  const unitedKingdom = buildUkWages(ashe, context);
  const australia = buildAustralianTable(
    readAbsMeanEarnings(sourceDirectory),
    ashe,
    unitedKingdom.tables[0].wages,
    context,
  );
  const sweden = buildTable(
    {
      id: 'SWE',
      name: 'Sweden',
      currency: 'SEK',
      sourceName: 'Statistics Sweden',
      vintage: SWEDEN_VINTAGE,
    },
    readSwedishQuartiles(sourceDirectory),
    links.ssyk,
  );
  const slovenia = buildTable(
    {
      id: 'SVN',
      name: 'Slovenia',
      currency: 'EUR',
      sourceName: 'Statistical Office of Slovenia',
      vintage: SLOVENIA_VINTAGE,
    },
    readSlovenianQuartiles(sourceDirectory),
    links.isco,
  );
  return new Map([
    ['GBR', unitedKingdom],
    ['CAN', buildCanadianWages(readJobBankWages(sourceDirectory), context)],
    ['AUS', addRegionalFactors(australia)],
    ['SWE', addRegionalFactors(sweden)],
    ['SVN', addRegionalFactors(slovenia)],
  ]);
}
