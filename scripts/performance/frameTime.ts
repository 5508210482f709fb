import { computeP95, reportMeasurement, timeOnce, timeRepeated } from './measurement';

const FRAME_MS = 16;
const ROUND_COUNT = 5;
const MIN_ROUND_MS = 4;

function reportFrameTime(name: string, value: number): void {
  reportMeasurement({
    name,
    unit: 'ms',
    value,
    baselineName: 'One frame',
    baselineValue: FRAME_MS,
    target: { maxRatio: 1 },
  });
}

/** Must precede every other use of the feature, so that `run` loads the files and modules that it needs. */
export function measureFirstUse(name: string, run: () => unknown): void {
  reportFrameTime(`${name}, first use`, timeOnce(run));
}

/** Reports the p95 over `inputs`. The time of one input is its fastest round. */
export function measureWarmUse<TInput>(
  name: string,
  inputs: TInput[],
  run: (input: TInput) => unknown,
): void {
  const durations = inputs.map(input =>
    Math.min(
      ...Array.from({ length: ROUND_COUNT }, () => timeRepeated(() => run(input), MIN_ROUND_MS)),
    ),
  );
  reportFrameTime(`${name}, warm`, computeP95(durations));
}

/** `count` items at equal intervals from `offset`, so that position and not preference selects the inputs. */
export function sampleEvenly<TItem>(items: TItem[], count: number, offset = 0): TItem[] {
  const interval = Math.floor(items.length / count);
  return items.filter((_, index) => index % interval === offset % interval).slice(0, count);
}
