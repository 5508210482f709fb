// Usage: npm run measure:performance -- [NAME...]
// To add rows, add a file to benchmarks/ that calls reportMeasurement.
import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import { findMedian, type Measurement } from './measurement';

const BENCHMARK_DIRECTORY = 'scripts/performance/benchmarks';
const OUTPUT_DIRECTORY = 'build/performance';
/** First use can be timed once per process, so each benchmark runs in several. */
const PROCESS_COUNT = 5;
const HERMES_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES_PATH = join(
  'node_modules/hermes-engine-cli',
  HERMES_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermes',
);

const run = execa({ preferLocal: true, lines: true });

/** Bundles with Metro and compiles to bytecode, as a release build does. Returns the bytecode's path. */
async function compileForHermes(path: string): Promise<string> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = join(OUTPUT_DIRECTORY, `${basename(path, '.ts')}.js`);
  await run`react-native bundle --platform android --dev false --minify false --entry-file ${path} --bundle-output ${bundlePath}`;
  await run`${HERMES_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  return `${bundlePath}.hbc`;
}

/** Runs a `*.hermes.ts` file on the Hermes VM and any other on Node, and gives each row's median run. */
async function runBenchmark(path: string): Promise<Measurement[]> {
  const command = path.endsWith('.hermes.ts')
    ? [HERMES_PATH, await compileForHermes(path)]
    : ['tsx', path];
  const measurements: Measurement[] = [];
  for (let index = 0; index < PROCESS_COUNT; index += 1) {
    const { stdout } = await run`${command}`;
    if (stdout.length === 0) throw new Error(`${path} reported no measurement`);
    measurements.push(...stdout.map(line => JSON.parse(line) as Measurement));
  }
  return [...new Set(measurements.map(({ name }) => name))].map(name =>
    findMedian(
      measurements.filter(measurement => measurement.name === name),
      ({ value, baselineValue }) => value / baselineValue,
    ),
  );
}

function printLine([name = '', ...cells]: string[]): void {
  console.log(name.padEnd(44) + cells.map(cell => cell.padStart(14)).join(''));
}

function compareWithTarget({ value, baselineValue, target }: Measurement): {
  cells: string[];
  isMet: boolean;
} {
  if ('maxRatio' in target) {
    const ratio = value / baselineValue;
    const cells = [ratio.toFixed(2), `<= ${target.maxRatio.toFixed(1)}`];
    return { cells, isMet: ratio <= target.maxRatio };
  }
  const speedup = baselineValue / value;
  const cells = [`${speedup.toFixed(1)}x`, `>= ${target.minSpeedup}x`];
  return { cells, isMet: speedup >= target.minSpeedup };
}

function printMeasurement(measurement: Measurement): void {
  const { name, unit, value, baselineName, baselineValue } = measurement;
  const { cells, isMet } = compareWithTarget(measurement);
  printLine([
    name,
    `${value.toFixed(2)} ${unit}`,
    baselineName,
    `${baselineValue.toFixed(2)} ${unit}`,
    ...cells,
    isMet ? 'ok' : 'BELOW TARGET',
  ]);
}

const names = process.argv.slice(2);
const fileNames = (await readdir(BENCHMARK_DIRECTORY))
  .filter(fileName => /\.(hermes|node)\.ts$/.test(fileName))
  .filter(fileName => names.length === 0 || names.some(name => fileName.startsWith(name)));

printLine(['Measure', 'Worthdial', 'Compared with', 'Its value', 'Ratio', 'Target', 'Result']);
for (const fileName of fileNames.sort()) {
  const measurements = await runBenchmark(join(BENCHMARK_DIRECTORY, fileName));
  measurements.forEach(printMeasurement);
}
