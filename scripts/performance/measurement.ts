// Benchmarks import this module on both Hermes and Node.

export interface Measurement {
  name: string;
  unit: 'ms' | 'us' | 'kB' | 'MB';
  value: number;
  /** What `value` is compared with: another library, a smaller input or a limit. */
  baselineName: string;
  baselineValue: number;
  /** The least acceptable `baselineValue / value`, or the greatest acceptable `value / baselineValue`. */
  target: { minSpeedup: number } | { maxRatio: number };
}

/** Writes one JSON line, which main.mts reads. */
export function reportMeasurement(measurement: Measurement): void {
  console.log(JSON.stringify(measurement));
}

/** The duration of one call in milliseconds, rounded up because the Hermes clock counts whole ones. */
export function timeOnce(run: () => unknown): number {
  const startTime = Date.now();
  run();
  return Date.now() - startTime + 1;
}

/** The mean duration of a call in milliseconds, over enough calls for the clock to resolve it. */
export function timeRepeated(run: () => unknown, minDuration = 15): number {
  const startTime = Date.now();
  let callCount = 0;
  do {
    run();
    callCount += 1;
  } while (Date.now() - startTime < minDuration);
  return (Date.now() - startTime) / callCount;
}

/** The item with the median `getValue`; of an even number of items, the upper middle one. */
export function findMedian<TItem>(items: TItem[], getValue: (item: TItem) => number): TItem {
  const sorted = [...items].sort((left, right) => getValue(left) - getValue(right));
  const median = sorted[Math.floor(sorted.length / 2)];
  if (median === undefined) throw new RangeError('items is empty');
  return median;
}

export function computeP95(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  return sorted[Math.ceil(0.95 * sorted.length) - 1] ?? NaN;
}
