import { expect, it } from 'vitest';
import { fitSelfReportFactors } from './selfReportedPay.ts';

const samples = [
  { occupationCode: '11-2021', pay: 32, count: 100 },
  { occupationCode: '13-1161', pay: 72, count: 100 },
  { occupationCode: '29-1141', pay: 50, count: 300 },
  { occupationCode: '27-3041', pay: 99, count: 99 },
];
const getFactor = fitSelfReportFactors(
  samples.flatMap(({ count, ...worker }) => Array(count).fill({ ...worker, state: '17' })),
  samples.map(({ occupationCode }) => ({ AREA: '17', OCC_CODE: occupationCode, A_MEDIAN: 100 })),
);

it('ignores the difference between the surveys that all occupations share', () => {
  expect(getFactor('29-1141')).toBe(1);
});

it('gives a management occupation its whole ratio', () => {
  expect(getFactor('11-2021')).toBeCloseTo(0.64);
});

it('gives another occupation the square root of its ratio', () => {
  expect(getFactor('13-1161')).toBeCloseTo(1.2);
});

it('gives a management occupation without a sample the ratio of the other managers', () => {
  expect(getFactor('11-2033')).toBeCloseTo(0.64);
});

it('leaves another occupation with a small sample as published', () => {
  expect(getFactor('27-3041')).toBe(1);
});
