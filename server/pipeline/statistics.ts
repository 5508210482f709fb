export interface WeightedValue {
  value: number;
  weight: number;
}

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

export function sumWeights(items: { weight: number }[]): number {
  return computeSum(items.map(({ weight }) => weight));
}

export function computeWeightedQuantile(values: WeightedValue[], probability: number): number {
  const sorted = values.toSorted((left, right) => left.value - right.value);
  let remainingWeight = probability * sumWeights(sorted);
  for (const { value, weight } of sorted) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  throw new Error('computeWeightedQuantile: values is empty');
}

export function computeQuantile(values: number[], probability: number): number {
  return computeWeightedQuantile(
    values.map(value => ({ value, weight: 1 })),
    probability,
  );
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 0.5);
}

export function computeWeightedMean(values: WeightedValue[]): number {
  if (values.length === 0) throw new Error('computeWeightedMean: values is empty');
  return computeSum(values.map(({ value, weight }) => value * weight)) / sumWeights(values);
}

export function computeGeometricMean(values: WeightedValue[]): number {
  return Math.exp(
    computeWeightedMean(values.map(({ value, weight }) => ({ value: Math.log(value), weight }))),
  );
}

/** Ordinary least squares. */
export function fitLine(points: { x: number; y: number }[]): { intercept: number; slope: number } {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const covariance = computeMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const slope = covariance / computeMean(points.map(({ x }) => (x - meanX) ** 2));
  return { intercept: meanY - slope * meanX, slope };
}
