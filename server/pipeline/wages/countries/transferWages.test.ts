import { expect, it } from 'vitest';
import { transferWages } from './transferWages.ts';

const CODE = '13-2011';

const buildPayLevel = (amount, width = 1) => ({ getAmount: () => amount, width });
const buildReferences = (...medians) =>
  medians.map(median => ({
    payLevel: buildPayLevel(100),
    wages: new Map([[CODE, { median, spread: 0.8 }]]),
  }));

it('applies the references’ ratio to the country’s pay level', () => {
  const wages = transferWages(buildPayLevel(1000), buildReferences(100, 120, 144));
  expect(wages.get(CODE).median).toBeCloseTo(1200);
});

it('widens the spread with the country’s measured width', () => {
  const wages = transferWages(buildPayLevel(1000, 2), buildReferences(100, 100, 100));
  expect(wages.get(CODE).spread).toBeCloseTo(1.6);
});

it('gives no figure from two references', () => {
  expect(transferWages(buildPayLevel(1000), buildReferences(100, 100)).size).toBe(0);
});

it('gives no figure where the references disagree', () => {
  expect(transferWages(buildPayLevel(1000), buildReferences(100, 100, 250)).size).toBe(0);
});

it('gives no figure for an occupation outside the pay level’s scope', () => {
  expect(transferWages(buildPayLevel(undefined), buildReferences(100, 100, 100)).size).toBe(0);
});
