import { groupBy } from '../groupBy.ts';
import type { Respondent } from '../sources/stackOverflowSkills.ts';
import { computeQuantile } from '../statistics.ts';
import { fitLogPay, predictTarget } from './regression.ts';

/**
 * Models pay without skills, from country, role and the features of `listSeniorityFeatures`.
 * Returns a predictor of the quantile at `probability`, taken from the residuals of each country.
 */
export function fitPayQuantile(
  respondents: Respondent[],
  listSeniorityFeatures: (respondent: Respondent) => string[],
  probability: number,
): (respondent: Respondent) => number {
  const listFeatures = (row: Respondent): string[] => [
    `country:${row.country}`,
    `role:${row.role}`,
    ...listSeniorityFeatures(row),
  ];
  const coefficients = fitLogPay(
    respondents.map(row => ({ features: listFeatures(row), target: Math.log(row.pay) })),
  );
  const predictPay = (row: Respondent): number =>
    Math.exp(predictTarget(coefficients, listFeatures(row)));
  const ratioByCountry = new Map(
    [...groupBy(respondents, row => row.country)].map(([country, rows]) => [
      country,
      computeQuantile(
        rows.map(row => row.pay / predictPay(row)),
        probability,
      ),
    ]),
  );
  return row => predictPay(row) * (ratioByCountry.get(row.country) ?? NaN);
}
