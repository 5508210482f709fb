import { createNextState } from '@reduxjs/toolkit';
import { buildContact, buildItem, buildJob, buildResume } from '../../../../test/resumeFactories';
import { checkResume } from './checkResume';

const listRules = overrides => checkResume(buildResume(overrides)).map(finding => finding.rule);
const withBullets = (...bullets) => ({ experience: [buildJob({ bullets })] });
const withDates = (...ranges) => ({
  experience: ranges.map(([start, end]) =>
    buildJob({ id: `from-${start}`, start, end: end ?? null, isCurrent: !end, bullets: [] }),
  ),
});
const withHeading = heading => ({ sections: [{ kind: 'experience', heading }] });
const applyFix = resume => createNextState(resume, checkResume(resume)[0].fix);

it.each([
  ['missingName', { contact: buildContact({ fullName: ' ' }) }],
  ['missingEmail', { contact: buildContact({ email: '' }) }],
  ['invalidEmail', { contact: buildContact({ email: 'nurse@example' }) }],
  ['missingPhone', { contact: buildContact({ phone: '' }) }],
  ['unquantifiedBullet', withBullets('Led team')],
  ['longBullet', withBullets('1'.repeat(201))],
  ['longSummary', { summary: 'x'.repeat(601) }],
  ['incompleteJob', { experience: [buildJob({ organization: '' })] }],
  ['incompleteJob', { experience: [buildJob({ start: null })] }],
  ['endBeforeStart', withDates(['2020-05', '2020-04'])],
  ['itemOrder', withDates(['2015', '2017'], ['2021'], ['2018', '2020'])],
  ['nonStandardHeading', withHeading('My journey')],
  ['emptySection', { education: [buildItem('blank')] }],
  ['weakOpening', withBullets('Responsible for 4 wards')],
  ['repeatedOpening', withBullets('Led 2 teams', 'led 3 audits', 'Led 4 wards')],
  ['placeholder', withBullets('Cut costs by [number] in 2024')],
  ['placeholder', { summary: 'Grew sales by XX%.' }],
])('finds %s', (rule, overrides) => {
  expect(listRules(overrides)).toEqual([rule]);
});

it.each([
  ['a complete resume', {}],
  ['an apostrophe in the email', { contact: buildContact({ email: "o'brien@example.com " }) }],
  ['a summary of 600 characters with an emoji', { summary: `${'x'.repeat(599)}🙂` }],
  ['a blank bullet', withBullets('')],
  ['a citation in brackets', withBullets('Published 2 papers [1]')],
  ['a course without a number', { education: [buildItem('degree', { bullets: ['Anatomy'] })] }],
  ['overlapping jobs', withDates(['2022-01', '2023-01'], ['2020-01'])],
  ['an end year that contains the start month', withDates(['2020-05', '2020'])],
  ['a common variant of a heading', withHeading(' WORK  experience')],
])('accepts %s', (_name, overrides) => {
  expect(listRules(overrides)).toEqual([]);
});

it('points a finding at its bullet', () => {
  const [finding] = checkResume(buildResume(withBullets('Hired 3 nurses', 'Led team')));
  expect(finding.target).toEqual({
    type: 'item',
    kind: 'experience',
    itemId: 'job',
    field: 'job-1',
  });
});

it('fixes the order by putting the current job first', () => {
  const { experience } = applyFix(
    buildResume(withDates(['2015', '2017'], ['2021'], ['2018', '2020'])),
  );
  expect(experience.map(job => job.start)).toEqual(['2021', '2018', '2015']);
});

it('fixes a heading with the standard one', () => {
  expect(applyFix(buildResume(withHeading('My journey'))).sections[0].heading).toBe('Experience');
});
