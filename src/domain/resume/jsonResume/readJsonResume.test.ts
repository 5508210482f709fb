import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { buildCompleteResume, buildJob, buildResume } from '../../../../test/resumeFactories';
import { vResume } from '../../../api/generated/valibot.gen';
import { readJsonResume } from './readJsonResume';
import { writeJsonResume } from './writeJsonResume';

const readSource = source => readJsonResume(source, randomUUID);
const readJob = job => readSource({ work: [{ name: 'Example', ...job }] }).resume.experience[0];
const removeIds = value =>
  JSON.parse(JSON.stringify(value, (key, child) => (key === 'id' ? undefined : child)));

it.each([
  [
    'every field',
    { ...buildCompleteResume(), templateId: 'bold', paperSize: 'a4', jobPosting: 'ICU' },
  ],
  ['a job with a start and no end', buildResume({ experience: [buildJob({ isCurrent: false })] })],
  ['a current job with no start', buildResume({ experience: [buildJob({ start: null })] })],
  [
    'edited and reordered headings',
    buildResume({
      sections: buildResume()
        .sections.reverse()
        .map(({ kind }) => ({ kind, heading: `My ${kind}` })),
    }),
  ],
])('reads back its own export of %s', (_name, resume) => {
  const result = readSource(JSON.parse(JSON.stringify(writeJsonResume(resume))));
  expect(removeIds(result)).toEqual(removeIds({ resume, omittedValues: [] }));
});

it.each([
  [
    { startDate: '2015', endDate: '2017' },
    { start: '2015', end: '2017', isCurrent: false },
  ],
  [{ startDate: '2015-03-01T00:00:00Z' }, { start: '2015-03', end: null, isCurrent: true }],
  [
    { startDate: 2015, endDate: 'Present' },
    { start: '2015', end: null, isCurrent: true },
  ],
  [
    { startDate: '2015', endDate: 'last spring' },
    { start: '2015', end: null, isCurrent: false },
  ],
  [
    { startDate: '', endDate: null },
    { start: null, end: null, isCurrent: false },
  ],
])('reads the dates %j', (dates, expected) => {
  expect(readJob(dates)).toMatchObject(expected);
});

it('keeps a bullet over 200 characters', () => {
  expect(readJob({ highlights: ['x'.repeat(450)] }).bullets[0].text).toHaveLength(450);
});

it('keeps both the summary and the description of a job', () => {
  expect(readJob({ summary: 'Role', description: 'Company' }).description).toBe('Role\nCompany');
});

it('groups skills that are only names', () => {
  const { skills } = readSource({ skills: [{ name: 'SQL' }, 'Go'] }).resume;
  expect(skills.map(group => group.keywords)).toEqual([['SQL', 'Go']]);
});

it.each([
  [{ work: Array(16).fill({ name: 'Example' }) }, 'work[15]', { name: 'Example' }, 'overLimit'],
  [{ interests: [{ name: 'Chess' }] }, 'interests', [{ name: 'Chess' }], 'unsupported'],
  [{ basics: { image: 'photo.png' } }, 'basics.image', 'photo.png', 'unsupported'],
  [{ work: [{ startDate: '2020-13' }] }, 'work[0].startDate', '2020-13', 'invalid'],
  [{ basics: { name: { first: 'A' } } }, 'basics.name', { first: 'A' }, 'invalid'],
])('reports what does not fit in case %#', (source, path, value, reason) => {
  expect(readSource(source).omittedValues).toEqual([{ path, value, reason }]);
});

it('returns a valid resume for values of any type', () => {
  const value = fc.jsonValue({ maxDepth: 2 });
  const entry = fc.record({
    name: value,
    startDate: value,
    endDate: value,
    highlights: value,
    keywords: value,
  });
  const source = fc.record({
    basics: fc.record({ name: value, location: value, profiles: value }),
    work: fc.array(entry),
    skills: fc.array(entry),
    education: value,
    meta: value,
  });
  fc.assert(fc.property(source, json => v.is(vResume, readSource(json).resume)));
});

it('rejects a source that is not an object', () => {
  expect(() => readSource([])).toThrow('source must be a JSON Resume object');
});
