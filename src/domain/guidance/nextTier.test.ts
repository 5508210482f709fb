import { buildEstimate, buildFixtureDataset } from '../../../test/factories';
import { fixtureWages } from '../../../test/fixtureWages';
import { findNextTier, removeSeniority } from './nextTier';

const [levelFactors] = fixtureWages.levelFactors;
/** The mid-level median is 100k and the senior median is 125k. */
const dataset = buildFixtureDataset({
  wages: { ...fixtureWages, levelFactors: [{ ...levelFactors, senior: [1, 1.25, 1.5, 1.8] }] },
});

test('the gap runs from current pay to the median of the next level', () => {
  expect(findNextTier(dataset, buildEstimate({ currentBase: '110000' }))).toMatchObject({
    nextLevel: 'senior',
    targetPay: '125000',
    gap: '15000',
  });
});

test('the gap runs from the current median without current pay', () => {
  expect(findNextTier(dataset, buildEstimate({ currentBase: null })).gap).toBe('25000');
});

test('a median scaled by a skill premium is rounded as a market figure', () => {
  expect(findNextTier(dataset, buildEstimate({ p50: '103000' })).targetPay).toBe('128800');
});

test.each(['125000', '140000'])('the gap is null for a pay of %s', currentBase => {
  expect(findNextTier(dataset, buildEstimate({ currentBase })).gap).toBeNull();
});

test('the target of an executive is the P75 of that level', () => {
  expect(findNextTier(dataset, buildEstimate({ level: 'executive' }))).toMatchObject({
    nextLevel: 'executive',
    targetPay: '120000',
    gap: '10000',
  });
});

test('there is no next tier when the dataset lacks the occupation', () => {
  expect(findNextTier(dataset, buildEstimate({ occupationCode: '99-9999' }))).toBeNull();
});

test.each([
  ['Senior Product Designer', 'Product Designer'],
  ['Sr. Data Analyst II', 'Data Analyst'],
  ['Senior Staff Engineer', 'Engineer'],

  ['Principal', 'Principal'],
  ['Lead Generation Specialist', 'Lead Generation Specialist'],
])('removeSeniority turns "%s" into "%s"', (title, expected) => {
  expect(removeSeniority(title)).toBe(expected);
});
