import { getHalf, summarizeAccuracy } from './summarizeAccuracy';

const percentiles = [80, 100, 120, 150];
const observations = [
  { pay: 50, percentiles },
  { pay: 100, percentiles },
  { pay: 125, percentiles },
  { pay: 100, percentiles: null },
];

test('counts an unanswered row as a miss in the share within 20%', () => {
  expect(summarizeAccuracy(observations)).toMatchObject({
    answeredShare: 75,
    withinToleranceShare: 50,
  });
});

test('takes the median error relative to pay, over answered rows', () => {
  expect(summarizeAccuracy(observations).medianError).toBe(20);
});

test('reports the largest distance from a nominal percentile as the calibration error', () => {
  expect(summarizeAccuracy(observations).calibrationError).toBeCloseTo(50 - 100 / 3);
});

test('reports no error when no row is answered', () => {
  expect(summarizeAccuracy([{ pay: 100, percentiles: null }]).medianError).toBeNull();
});

test('assigns about half of the rows to tuning', () => {
  const halves = Array.from({ length: 1000 }, (_, pay) => getHalf(['Nurse', pay]));
  expect(halves.filter(half => half === 'tuning').length / 1000).toBeCloseTo(0.5, 1);
});
