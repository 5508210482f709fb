import { wrapContactRow } from './wrapContactRow';

const wrapLengths = lengths =>
  wrapContactRow(lengths.map(length => ({ text: 'x'.repeat(length) }))).map(row =>
    row.map(({ text }) => text.length),
  );

it('keeps details that fit one line in one row', () => {
  expect(wrapLengths([30, 26, 26])).toEqual([[30, 26, 26]]);
});

it('starts a row at the detail that would wrap', () => {
  expect(wrapLengths([30, 26, 27, 20])).toEqual([
    [30, 26],
    [27, 20],
  ]);
});

it('gives a detail longer than a line its own row', () => {
  expect(wrapLengths([120, 10])).toEqual([[120], [10]]);
});
