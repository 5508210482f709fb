export interface WeightedValue {
  value: number;
  weight: number;
}

export function computeWeightedQuantile(values: WeightedValue[], probability: number): number {
  const sorted = values.toSorted((left, right) => left.value - right.value);
  let remainingWeight = probability * sorted.reduce((sum, entry) => sum + entry.weight, 0);
  for (const { value, weight } of sorted) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  throw new Error('computeWeightedQuantile: values is empty');
}

export function groupBy<TItem>(
  items: Iterable<TItem>,
  getKey: (item: TItem) => string,
): Map<string, TItem[]> {
  const groups = new Map<string, TItem[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

export function computeMedian(values: number[]): number {
  return computeWeightedQuantile(
    values.map(value => ({ value, weight: 1 })),
    0.5,
  );
}

export function computeWeightedMean(values: WeightedValue[]): number {
  if (values.length === 0) throw new Error('computeWeightedMean: values is empty');
  const totalWeight = values.reduce((sum, { weight }) => sum + weight, 0);
  return values.reduce((sum, { value, weight }) => sum + value * weight, 0) / totalWeight;
}

export function computeGeometricMean(values: WeightedValue[]): number {
  return Math.exp(
    computeWeightedMean(values.map(({ value, weight }) => ({ value: Math.log(value), weight }))),
  );
}

/** Ordinary least squares. */
export function fitLine(points: { x: number; y: number }[]): { intercept: number; slope: number } {
  const computeMean = (getValue: (point: { x: number; y: number }) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const meanX = computeMean(({ x }) => x);
  const meanY = computeMean(({ y }) => y);
  const slope =
    computeMean(({ x, y }) => (x - meanX) * (y - meanY)) / computeMean(({ x }) => (x - meanX) ** 2);
  return { intercept: meanY - slope * meanX, slope };
}
