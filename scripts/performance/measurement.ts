// Benchmarks import this module on both Hermes and Node.

export interface Measurement {
  name: string;
  unit: 'ms' | 'MB';
  value: number;
  /** What `value` is compared with: another library, or a limit. */
  baselineName: string;
  baselineValue: number;
  /** The least acceptable `baselineValue / value`. */
  targetRatio: number;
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

export function computeP95(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  return sorted[Math.ceil(0.95 * sorted.length) - 1] ?? NaN;
}
