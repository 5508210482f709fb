import type { AcsWorker } from '../sources/acs.ts';
import { readUsWageGrowth } from '../sources/hourlyEarnings.ts';
import { OEWS_VINTAGE, type OewsTables } from '../sources/oews.ts';
import { loadCountryContext, type CountryContext } from './countries/countryContext.ts';
import { loadPayLevels, type PayLevels } from './countries/modelledCountries.ts';
import { buildNationalCountries } from './countries/nationalCountries.ts';
import { indexUsOccupations } from './payDistribution.ts';
import { fitSelfReportFactors } from './selfReportedPay.ts';
import { buildUsWages } from './unitedStates.ts';
import type { CountryWages } from './wageAreas.ts';

export interface CountryInputs {
  agedTo: string;
  context: CountryContext;
  /** The countries with national statistics, the United States included, by ISO3 code. */
  nationalCountries: Map<string, CountryWages>;
  payLevels: PayLevels;
}

/** Loads what both the build and the leave-out measurement start from. */
export function loadCountries(
  sourceDirectory: string,
  oews: OewsTables,
  workers: AcsWorker[],
): CountryInputs {
  const { factor, agedTo } = readUsWageGrowth(sourceDirectory, OEWS_VINTAGE);
  const usOccupations = indexUsOccupations(oews.national);
  const getSelfReportFactor = fitSelfReportFactors(workers, oews.state);
  const context = loadCountryContext(sourceDirectory, oews, usOccupations, agedTo);
  return {
    agedTo,
    context,
    nationalCountries: new Map([
      ['USA', buildUsWages(oews, usOccupations, code => factor * getSelfReportFactor(code))],
      ...buildNationalCountries(context),
    ]),
    payLevels: loadPayLevels(context),
  };
}
