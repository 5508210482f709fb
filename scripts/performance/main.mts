// Usage: npm run measure:performance -- [NAME...]
// To add rows, add a file to benchmarks/ that calls reportMeasurement.
import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import type { Measurement } from './measurement';

const BENCHMARK_DIRECTORY = 'scripts/performance/benchmarks';
const OUTPUT_DIRECTORY = 'build/performance';
const HERMES_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES_PATH = join(
  'node_modules/hermes-engine-cli',
  HERMES_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermes',
);

const run = execa({ preferLocal: true, lines: true });

/** Bundles with Metro and compiles to bytecode first, as a release build does. */
async function runOnHermes(path: string): Promise<string[]> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = join(OUTPUT_DIRECTORY, `${basename(path, '.ts')}.js`);
  await run`react-native bundle --platform android --dev false --minify false --entry-file ${path} --bundle-output ${bundlePath}`;
  await run`${HERMES_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  return (await run`${HERMES_PATH} ${bundlePath}.hbc`).stdout;
}

/** Runs a `*.hermes.ts` file on the Hermes VM and any other on Node, each in a new process. */
async function runBenchmark(path: string): Promise<Measurement[]> {
  const lines = path.endsWith('.hermes.ts')
    ? await runOnHermes(path)
    : (await run`tsx ${path}`).stdout;
  return lines.map(line => JSON.parse(line) as Measurement);
}

function printLine([name = '', ...cells]: string[]): void {
  console.log(name.padEnd(44) + cells.map(cell => cell.padStart(14)).join(''));
}

function printMeasurement(measurement: Measurement): void {
  const { name, unit, value, baselineName, baselineValue, targetRatio } = measurement;
  const ratio = baselineValue / value;
  printLine([
    name,
    `${value.toFixed(2)} ${unit}`,
    baselineName,
    `${baselineValue.toFixed(2)} ${unit}`,
    `${ratio.toFixed(1)}x`,
    `${targetRatio}x`,
    ratio >= targetRatio ? 'ok' : 'BELOW TARGET',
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
