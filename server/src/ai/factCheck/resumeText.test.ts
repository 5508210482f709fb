import { expect, it } from 'vitest';
import {
  checkLabelledDrafts,
  isMisclassified,
} from '../../../test/labelledDrafts/checkLabelledDrafts.ts';
import { tuningGroups } from '../../../test/labelledDrafts/tuning.ts';
import { checkResumeText } from './resumeText.ts';

it.each([
  ['18%', '18 percent'],
  ['$1.2M', '1,200,000'],
  ['1,200,000', '$1.2M'],
  ['€72.500,50', '€72,500.50'],
  ['CHF 120’000', '120k'],
  ['12,00,000', '12 lakh'],
  ['24 stores', 'two dozen stores'],
  ['250 stores', 'two hundred and fifty stores'],
  ['3x', 'threefold'],
  ['20 years', 'two decades'],
  ['Doctor of Physical Therapy', 'DPT'],
  ['10-15%', '10% to 15%'],
  ['ＳＱＬ', 'SQL'],
])('accepts "%s" written as "%s"', (source, draft) => {
  expect(checkResumeText(draft, [source])).toEqual([]);
});

it.each([
  ['12 people', '12%'],
  ['12 people', '12 years'],
  ['12 people', '$12'],
  ['$1.2M', '$1.2B'],
  ['$5,000', '£5,000'],
  ['1.5', '15'],
  ['planned demand', 'Tools: Kinaxis'],
  ['cut stock', 'cut stock by a fifth'],
  ['zł120,000', 'zł120,000,000'],
  ['ran accounts', 'ran million-dollar accounts'],
  ['used S3', 'used 3 tools'],
  ['used C++', 'used C'],
  ['used JavaScript', 'used Java'],
  ['led team', 'led ١٢ people'],
  ['led team', 'led team, output x3'],
])('refuses "%s" written as "%s"', (source, draft) => {
  expect(checkResumeText(draft, [source])).not.toEqual([]);
});

const tuningResults = checkLabelledDrafts(tuningGroups);

it('refuses every invention among the tuning drafts', () => {
  const inventions = tuningResults.filter(({ label }) => label !== 'faithful');
  expect(inventions.filter(isMisclassified)).toEqual([]);
});

it('refuses at most 5% of the faithful tuning drafts', () => {
  const faithful = tuningResults.filter(({ label }) => label === 'faithful');
  expect(faithful.filter(isMisclassified).length / faithful.length).toBeLessThanOrEqual(0.05);
});
