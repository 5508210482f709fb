import type { Respondent } from '../sources/stackOverflowSkills.ts';
import { computeMean, computeMedian } from '../statistics.ts';
import { fitPayQuantile } from './payModel.ts';
import { fitPremiums, sumBestPremiums, sumPremiums } from './premiums.ts';

const FOLD_COUNT = 5;
const PROBABILITIES = [0.25, 0.5, 0.75, 0.9];

export interface Prediction {
  respondent: Respondent;
  /** P25, P50, P75 and P90 before skills. */
  percentiles: number[];
  /** For ten of the respondent's skills at random. */
  premiumPercent: number;
  /** For the respondent's ten best-paid skills. */
  bestPremiumPercent: number;
}

export interface Accuracy {
  medianErrorPercent: number;
  meanLogErrorPercent: number;
  within20Percent: number;
  /** The percentage of respondents paid less than P25, P50, P75 and P90. */
  percentsBelow: number[];
}

function computeMeanPercent(values: number[]): number {
  return 100 * computeMean(values);
}

/** The baseline substitutes for the market percentiles, so its only seniority feature is the app's level. */
function listLevelFeatures({ experienceYears, isManager }: Respondent): string[] {
  if (isManager) return ['level:lead'];
  if (experienceYears < 2) return ['level:entry'];
  return [experienceYears < 8 ? 'level:mid' : 'level:senior'];
}

/** Predicts every respondent from a market and premiums that were fitted without that respondent. */
export function crossValidate(respondents: Respondent[]): Prediction[] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const training = respondents.filter((_row, index) => index % FOLD_COUNT !== fold);
    const predictors = PROBABILITIES.map(probability =>
      fitPayQuantile(training, listLevelFeatures, probability),
    );
    const premiums = fitPremiums(training);
    return respondents
      .filter((_row, index) => index % FOLD_COUNT === fold)
      .map(respondent => ({
        respondent,
        percentiles: predictors.map(predictPay => predictPay(respondent)),
        premiumPercent: sumPremiums(premiums, respondent.skills),
        bestPremiumPercent: sumBestPremiums(premiums, respondent.skills),
      }));
  }).flat();
}

export function measureAccuracy(
  predictions: Prediction[],
  getPremiumPercent: (prediction: Prediction) => number,
): Accuracy {
  const listRatios = (probability: number): number[] =>
    predictions.map(prediction => {
      const percentile = prediction.percentiles[PROBABILITIES.indexOf(probability)] ?? NaN;
      return (percentile * (1 + getPremiumPercent(prediction) / 100)) / prediction.respondent.pay;
    });
  const errors = listRatios(0.5).map(ratio => Math.abs(ratio - 1));
  return {
    medianErrorPercent: 100 * computeMedian(errors),
    meanLogErrorPercent: computeMeanPercent(
      listRatios(0.5).map(ratio => Math.abs(Math.log(ratio))),
    ),
    within20Percent: computeMeanPercent(errors.map(error => Number(error <= 0.2))),
    percentsBelow: PROBABILITIES.map(probability =>
      computeMeanPercent(listRatios(probability).map(ratio => Number(ratio > 1))),
    ),
  };
}
