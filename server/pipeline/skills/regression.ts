import { Matrix, solve } from 'ml-matrix';

/** Only makes collinear indicators solvable. */
const STABILIZING_PENALTY = 0.001;
/** Pay beyond a factor of 4 from its prediction is mostly a monthly figure or a wrong currency. */
const MAX_LOG_RESIDUAL = Math.log(4);
const ITERATION_COUNT = 50;

export interface Observation {
  /** The indicator features that are 1. */
  features: string[];
  target: number;
}

export type Coefficients = Map<string, number>;

export interface NormalEquations {
  features: string[];
  /** XᵀX */
  gram: Matrix;
  /** Xᵀy */
  moments: Matrix;
}

export function buildNormalEquations(observations: Observation[]): NormalEquations {
  const features = [...new Set(observations.flatMap(row => row.features))].sort();
  const columnByFeature = new Map(features.map((feature, column) => [feature, column]));
  const gram = Matrix.zeros(features.length, features.length);
  const moments = Matrix.zeros(features.length, 1);
  for (const observation of observations) {
    const columns = observation.features.flatMap(feature => columnByFeature.get(feature) ?? []);
    for (const row of columns) {
      moments.set(row, 0, moments.get(row, 0) + observation.target);
      for (const column of columns) gram.set(row, column, gram.get(row, column) + 1);
    }
  }
  return { features, gram, moments };
}

export function predictTarget(coefficients: Coefficients, features: string[]): number {
  return features.reduce((sum, feature) => sum + (coefficients.get(feature) ?? 0), 0);
}

function fitLeastSquares(observations: Observation[]): Coefficients {
  const { features, gram, moments } = buildNormalEquations(observations);
  const solution = solve(gram.add(Matrix.eye(gram.rows, gram.rows, STABILIZING_PENALTY)), moments);
  return new Map(features.map((feature, row) => [feature, solution.get(row, 0)]));
}

/** Least squares on a target of log pay, fitted a second time without the first fit's outliers. */
export function fitLogPay(observations: Observation[]): Coefficients {
  const firstFit = fitLeastSquares(observations);
  return fitLeastSquares(
    observations.filter(
      row => Math.abs(row.target - predictTarget(firstFit, row.features)) <= MAX_LOG_RESIDUAL,
    ),
  );
}

/**
 * Non-negative elastic net by coordinate descent. `threshold` is subtracted from each feature's mean
 * residual (L1), and `priorCount` observations with a residual of 0 are added to it (L2).
 */
export function fitNonNegative(
  { features, gram, moments }: NormalEquations,
  { threshold, priorCount }: { threshold: number; priorCount: number },
): Coefficients {
  const solution = Matrix.zeros(features.length, 1);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let row = 0; row < features.length; row++) {
      solution.set(row, 0, 0);
      const count = gram.get(row, row);
      const residualSum = moments.get(row, 0) - gram.getRowVector(row).dot(solution);
      solution.set(row, 0, Math.max(0, (residualSum - threshold * count) / (count + priorCount)));
    }
  }
  return new Map(features.map((feature, row) => [feature, solution.get(row, 0)]));
}
