import * as v from 'valibot';
import {
  buildCompleteResume,
  buildJob,
  buildLongResume,
  buildResume,
} from '../../../../test/resumeFactories';
import { vSummaryFacts } from '../../../api/generated/valibot.gen';
import { buildSummaryFacts } from './facts';

const now = new Date('2027-01-10T12:00:00Z');
const buildPastJob = (start, end) => buildJob({ start, end, isCurrent: false });
const getYears = experience =>
  buildSummaryFacts(buildResume({ experience }), now).yearsOfExperience;

it('sends no contact field', () => {
  expect(JSON.stringify(buildSummaryFacts(buildCompleteResume(), now))).not.toMatch(
    /Sample Nurse|example\.(com|org)|555|Chicago/,
  );
});

it('fits a long resume to the limits of the request', () => {
  const resume = { ...buildLongResume(15, 10), summary: 'Long summary. '.repeat(200) };
  expect(v.is(vSummaryFacts, buildSummaryFacts(resume, now))).toBe(true);
});

it('cuts a long bullet before a number, not inside it', () => {
  const opening = 'x'.repeat(197);
  const resume = buildResume({ experience: [buildJob({ bullets: [`${opening} 1200`] })] });
  expect(buildSummaryFacts(resume, now).experience[0].bullets).toEqual([opening]);
});

it('has no facts without a job title or a degree', () => {
  expect(buildSummaryFacts(buildResume({ experience: [], education: [] }), now)).toBeNull();
});

it.each([
  [
    'overlapping jobs once',
    [buildPastJob('2018-01', '2020-12'), buildPastJob('2019-01', '2021-12')],
    4,
  ],
  [
    'no gap between jobs',
    [buildPastJob('2010-01', '2010-12'), buildPastJob('2020-01', '2020-12')],
    2,
  ],
  ['a current job up to today', [buildJob({ start: '2021-03' })], 5],
  ['the least that dates without months can mean', [buildPastJob('2018', '2021')], 2],
  ['nothing for a job without dates', [buildJob({ start: null })], null],
])('counts %s', (_name, experience, expected) => {
  expect(getYears(experience)).toBe(expected);
});
