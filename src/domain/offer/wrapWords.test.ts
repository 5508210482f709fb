import { wrapWords } from './wrapWords';

it('fills each line up to the maximum length', () => {
  expect(wrapWords('Bank of the West', 8)).toEqual(['Bank of', 'the West']);
});

it('keeps a longer word whole', () => {
  expect(wrapWords('Northwestern Mutual', 8)).toEqual(['Northwestern', 'Mutual']);
});
