import { expect, it } from 'vitest';
import { computeGrowth } from './wageGrowth.ts';

const buildIndex = annualGrowth =>
  new Map([2022, 2023, 2024, 2025].map((year, index) => [year, annualGrowth ** index]));

it('interpolates between annual averages', () => {
  expect(computeGrowth(buildIndex(1.1), '2022-10', '2024-04')).toBeCloseTo(1.1 ** 1.5);
});

it('continues the recent trend past the last year', () => {
  expect(computeGrowth(buildIndex(1.1), '2024-11', '2026-11')).toBeCloseTo(1.21);
});

it('projects nothing under high inflation', () => {
  expect(computeGrowth(buildIndex(1.5), '2025-06', '2026-11')).toBeNull();
});

it('projects nothing from an index that ended long ago', () => {
  expect(computeGrowth(buildIndex(1.1), '2025-06', '2030-01')).toBeNull();
});

it('gives nothing for a month before the index starts', () => {
  expect(computeGrowth(buildIndex(1.1), '2020-06', '2026-11')).toBeNull();
});
