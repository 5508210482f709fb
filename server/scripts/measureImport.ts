// Scores files named `<resume>.<layout>.<extension>` against test/resumeImport/resumes/<resume>.json.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { resolvePathArgument, runCommand } from '../src/commands/runCommand.ts';
import { parseResumeFile } from '../src/resumeImport/parseResumeFile.ts';
import type { JsonResume } from '../src/resumeImport/schemas.ts';
import { compareResumes, countRecovered, type FieldResult } from './compareResumes.ts';

const RESUME_DIRECTORY = join(import.meta.dirname, '../test/resumeImport/resumes');

await runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { misses: { type: 'boolean' } },
  });
  const [path] = positionals;
  if (!path) throw new Error('Usage: npm run measure:import -- DIRECTORY [--misses]');
  const directory = resolvePathArgument(path);

  const resultsByGroup = new Map<string, FieldResult[]>();
  for (const fileName of await readdir(directory)) {
    const [resumeName = '', layout = '', extension = ''] = fileName.split('.');
    const source = await readFile(join(RESUME_DIRECTORY, `${resumeName}.json`), 'utf8');
    const { resume } = await parseResumeFile(await readFile(join(directory, fileName)));
    for (const result of compareResumes(JSON.parse(source) as JsonResume, resume)) {
      if (options.misses && !result.isRecovered)
        console.log(`${fileName} ${result.field}: ${result.expected ?? ''}`);
      for (const group of ['all', `field ${result.field}`, `layout ${layout}`]) {
        const key = `${extension} ${group}`;
        resultsByGroup.set(key, [...(resultsByGroup.get(key) ?? []), result]);
      }
    }
  }
  for (const [group, results] of [...resultsByGroup].sort(([a], [b]) => a.localeCompare(b))) {
    const percentage = ((100 * countRecovered(results)) / results.length).toFixed(1);
    console.log(`${group}: ${percentage}% (${countRecovered(results)} of ${results.length})`);
  }
});
