import { countries, type Country } from '../../cities/countries.ts';
import { convertToCurrentCurrency } from '../../currencies/retiredCurrencies.ts';
import { groupBy } from '../../groupBy.ts';
import type { Respondent } from '../../sources/stackOverflowSkills.ts';
import {
  computeSum,
  computeWeightedQuantile,
  sumWeights,
  type WeightedValue,
} from '../../statistics.ts';
import type { CountryContext } from './countryContext.ts';
import type { PayLevel } from './transferWages.ts';

type PaidRespondent = Pick<Respondent, 'country' | 'experienceYears' | 'pay'>;

const SURVEY_YEAR = 2025;
const SURVEY_VINTAGE = `${SURVEY_YEAR}-06`;
const MIN_EFFECTIVE_SAMPLE_SIZE = 25;
/** Information systems managers, data scientists, and computer occupations other than support. */
const TECHNOLOGY_CODE = /^(11-3021|15-2051|15-12[^3])/;

const ISO3_BY_SURVEY_NAME: Record<string, string> = {
  'Czech Republic': 'CZE',
  'Russian Federation': 'RUS',
  Turkey: 'TUR',
  'United Kingdom of Great Britain and Northern Ireland': 'GBR',
  'United States of America': 'USA',
  'Viet Nam': 'VNM',
};
/** The World Bank's exchange rates name no currency; these are not in the country's current one. */
const RETIRED_RATE_CURRENCIES: Record<string, string> = { BGR: 'BGN' };

export function isTechnologyOccupation(occupationCode: string): boolean {
  return TECHNOLOGY_CODE.test(occupationCode);
}

function getExperienceBand({ experienceYears }: PaidRespondent): string {
  if (experienceYears < 5) return 'short';
  return experienceYears < 10 ? 'medium' : 'long';
}

/** Weights `sample` to the mix of experience of all respondents. Returns null if it is then too small. */
function standardizeExperience(
  sample: PaidRespondent[],
  allByBand: Map<string, PaidRespondent[]>,
): WeightedValue[] | null {
  const sampleByBand = groupBy(sample, getExperienceBand);
  if (sampleByBand.size < allByBand.size) return null;
  const values = [...sampleByBand].flatMap(([band, members]) => {
    const weight = (allByBand.get(band)?.length ?? 0) / members.length;
    return members.map(({ pay }) => ({ value: pay, weight }));
  });
  const squaredWeightSum = computeSum(values.map(({ weight }) => weight ** 2));
  return sumWeights(values) ** 2 / squaredWeightSum >= MIN_EFFECTIVE_SAMPLE_SIZE ? values : null;
}

function findUnitsPerUsd({ iso3, currency }: Country, context: CountryContext): number | null {
  const economy = context.economyYears.get(iso3)?.find(({ year }) => year === SURVEY_YEAR);
  if (!economy) return null;
  const rate = {
    amount: economy.unitsPerUsd,
    currency: RETIRED_RATE_CURRENCIES[iso3] ?? currency,
    origin: `World Bank exchange rate of ${iso3} in ${SURVEY_YEAR}`,
  };
  return convertToCurrentCurrency(rate, currency);
}

/** The median pay of the Stack Overflow survey's employees, by ISO3 code. */
export function computeTechnologyPayLevels(
  respondents: PaidRespondent[],
  context: CountryContext,
): Map<string, PayLevel> {
  const allByBand = groupBy(respondents, getExperienceBand);
  const payLevels = new Map<string, PayLevel>();
  for (const [surveyName, sample] of groupBy(respondents, ({ country }) => country)) {
    const country = countries.find(
      ({ iso3, name }) => name === surveyName || iso3 === ISO3_BY_SURVEY_NAME[surveyName],
    );
    if (!country) continue;
    const values = standardizeExperience(sample, allByBand);
    const unitsPerUsd = findUnitsPerUsd(country, context);
    const growth = context.findGrowth(country.iso3, SURVEY_VINTAGE);
    if (!values || !unitsPerUsd || !growth) continue;
    const amount = computeWeightedQuantile(values, 0.5) * unitsPerUsd * growth;
    payLevels.set(country.iso3, {
      sourceName: 'Modeled from the Stack Overflow Developer Survey',
      vintage: SURVEY_VINTAGE,
      getAmount: code => (isTechnologyOccupation(code) ? amount : undefined),
      width: Math.log(
        computeWeightedQuantile(values, 0.75) / computeWeightedQuantile(values, 0.25),
      ),
    });
  }
  return payLevels;
}
