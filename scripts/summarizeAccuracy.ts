import { createHash } from 'node:crypto';

const NOMINAL_PERCENTILES = [25, 50, 75, 90] as const;
const ERROR_TOLERANCE = 0.2;

export const HALVES = ['tuning', 'held-out'] as const;
export type Half = (typeof HALVES)[number];

export interface Observation {
  pay: number;
  /** P25, P50, P75 and P90, or null for a row without an estimate. */
  percentiles: [number, number, number, number] | null;
}

/** Shares and errors are percentages. Those over answered rows are null when there is none. */
export interface AccuracySummary {
  rowCount: number;
  answeredShare: number;
  medianError: number | null;
  /** Over all rows, so an unanswered row counts as a miss. */
  withinToleranceShare: number;
  /** The share of answered rows whose pay is below P25, P50, P75 and P90. */
  sharesBelow: number[] | null;
  calibrationError: number | null;
}

/** Depends on the row's cells only, so sorting or filtering a file moves no row between halves. */
export function getHalf(cells: (string | number)[]): Half {
  const hash = createHash('sha256').update(cells.join('\t')).digest();
  return hash.readUInt8(0) % 2 === 0 ? 'tuning' : 'held-out';
}

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

export function summarizeAccuracy(observations: Observation[]): AccuracySummary {
  const answered = observations.flatMap(({ pay, percentiles }) =>
    percentiles ? [{ pay, percentiles, error: Math.abs(percentiles[1] - pay) / pay }] : [],
  );
  const withinToleranceCount = answered.filter(({ error }) => error <= ERROR_TOLERANCE).length;
  const coverage = {
    rowCount: observations.length,
    answeredShare: (100 * answered.length) / observations.length,
    withinToleranceShare: (100 * withinToleranceCount) / observations.length,
  };
  if (answered.length === 0) {
    return { ...coverage, medianError: null, sharesBelow: null, calibrationError: null };
  }

  const calibration = NOMINAL_PERCENTILES.map((nominal, index) => {
    const below = answered.filter(({ pay, percentiles }) => pay < (percentiles[index] ?? 0));
    const share = (100 * below.length) / answered.length;
    return { share, distance: Math.abs(share - nominal) };
  });
  return {
    ...coverage,
    medianError: 100 * computeMedian(answered.map(({ error }) => error)),
    sharesBelow: calibration.map(({ share }) => share),
    calibrationError: Math.max(...calibration.map(({ distance }) => distance)),
  };
}
