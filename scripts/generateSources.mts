import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createClient } from '@hey-api/openapi-ts';
import { execa } from 'execa';

const DATASET_DIRECTORY = 'src/assets/dataset';

await execa('npm', ['run', '--silent', 'generate:openapi'], { cwd: 'server', stdio: 'inherit' });

await createClient({
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: { level: 'silent', file: false },
  plugins: ['@hey-api/typescript', 'valibot'],
});

// The generator emits an empty object schema, which strips all data, for a record of named values.
if ((await readFile('src/api/generated/valibot.gen.ts', 'utf8')).includes('v.object({})')) {
  throw new Error('A v.record() has a named schema as its value; define that value schema inline');
}

await rm(DATASET_DIRECTORY, { recursive: true, force: true });
await cp('server/data', DATASET_DIRECTORY, {
  recursive: true,
  filter: path => !path.endsWith('.md'),
});
const { stdout: manifest } = await execa(
  process.execPath,
  ['--import', 'tsx', 'scripts/printDatasetManifest.ts'],
  { cwd: 'server' },
);
await writeFile(`${DATASET_DIRECTORY}/manifest.json`, `${manifest}\n`);
