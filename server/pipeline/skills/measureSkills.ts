import { readPathArgument, runCommand } from '../../src/commands/runCommand.ts';
import { readSurveyRespondents } from '../sources/stackOverflowSkills.ts';
import { readCuratedSkills } from './curatedSkills.ts';
import { crossValidate, measureAccuracy, type Prediction } from './evaluatePremiums.ts';
import { selectSample } from './surveySample.ts';
import { Vocabulary } from './Vocabulary.ts';

const MAX_CALIBRATION_SHIFT = 3;

function printComparison(title: string, predictions: Prediction[]): void {
  const baseline = measureAccuracy(predictions, () => 0);
  const accuracies = {
    'No skills': baseline,
    '10 skills at random': measureAccuracy(predictions, row => row.premiumPercent),
    '10 best-paid skills': measureAccuracy(predictions, row => row.bestPremiumPercent),
  };
  const rows = Object.entries(accuracies).map(([skills, accuracy]) => {
    const shift = Math.max(
      ...accuracy.percentsBelow.map((percent, index) =>
        Math.abs(percent - (baseline.percentsBelow[index] ?? NaN)),
      ),
    );
    const isOnTarget =
      accuracy.medianErrorPercent < baseline.medianErrorPercent && shift <= MAX_CALIBRATION_SHIFT;
    return {
      skills,
      'median error %': accuracy.medianErrorPercent.toFixed(2),
      'mean log error %': accuracy.meanLogErrorPercent.toFixed(2),
      'within 20%': accuracy.within20Percent.toFixed(1),
      'below P25/50/75/90': accuracy.percentsBelow.map(percent => percent.toFixed(1)).join(' '),
      'calibration shift': shift.toFixed(1),
      result: accuracy === baseline ? '' : isOnTarget ? 'on target' : 'BELOW TARGET',
    };
  });
  console.log(`${title}: ${predictions.length} held-out respondents`);
  console.table(rows);
}

await runCommand(() => {
  const sourceDirectory = readPathArgument('npm run measure:skills -- SOURCE_DIRECTORY');
  const respondents = readSurveyRespondents(sourceDirectory);
  const predictions = crossValidate(selectSample(respondents, new Vocabulary(readCuratedSkills())));
  printComparison('All countries', predictions);
  printComparison(
    'United States',
    predictions.filter(({ respondent }) => respondent.country === 'United States of America'),
  );
});
