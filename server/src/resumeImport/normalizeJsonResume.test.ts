import { expect, it } from 'vitest';
import { normalizeJsonResume } from './normalizeJsonResume.ts';

const normalize = source => normalizeJsonResume(JSON.stringify(source));
const normalizeJob = job => normalize({ work: [job] }).resume.work[0];

it.each([
  '2021-03-15',
  'March 2021',
  '3/2021',
  '15 Mar 2021',
  '2021/03/15',
  '2021-03-15T09:00:00Z',
])('reads the date %s', startDate => {
  expect(normalizeJob({ startDate }).startDate).toBe('2021-03');
});

it.each(['Present', '', null])('reads the end date %j as a current job', endDate => {
  expect(normalizeJob({ startDate: '2021', endDate })).toEqual({ startDate: '2021' });
});

it('does not make a job current because its end date is unreadable', () => {
  expect(normalizeJob({ startDate: '2021', endDate: 'last spring' }).isCurrent).toBe(false);
});

it('reports an unreadable date', () => {
  expect(normalize({ work: [{ startDate: 'soon' }] }).unplacedTexts).toEqual([
    { heading: 'work › startDate', text: 'soon' },
  ]);
});

it('reads the keys of earlier JSON Resume versions', () => {
  expect(normalizeJob({ company: 'Acme', website: 'example.com' })).toEqual({
    name: 'Acme',
    url: 'example.com',
  });
});

it('reads text in place of a list or an object', () => {
  expect(normalize({ basics: { location: 'Leeds' }, skills: 'SQL' }).resume).toEqual({
    basics: { location: { address: 'Leeds' } },
    skills: [{ name: 'SQL' }],
  });
});

it('reports each entry of a section that the app does not have', () => {
  const source = { basics: {}, interests: [{ name: 'Chess', keywords: ['Blitz'] }] };
  expect(normalize(source).unplacedTexts).toEqual([{ heading: 'interests', text: 'Chess, Blitz' }]);
});

it('removes NUL and lone surrogates', () => {
  expect(normalize({ basics: { name: 'A\0n\ud800a' } }).resume.basics.name).toBe('Ana');
});
