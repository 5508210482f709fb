import { resolve } from 'node:path';
import { execa } from 'execa';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory)
  throw new Error('Usage: npm run capture:screenshots -- OUTPUT_DIRECTORY [FILE_FILTER]');

const { exitCode } = await execa(
  'playwright',
  ['test', ...playwrightArgs, '--project', 'screens'],
  {
    preferLocal: true,
    env: { SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
    stdio: 'inherit',
    reject: false,
  },
);
process.exitCode = exitCode;
