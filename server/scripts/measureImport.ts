// Scores files named `<resume>.<layout>.<extension>` against test/resumeImport/resumes/<resume>.json.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseResumeFile } from '../src/resumeImport/parseResumeFile.ts';
import type { JsonResume } from '../src/resumeImport/schemas.ts';

type Job = NonNullable<JsonResume['work']>[number];
interface FieldResult {
  field: string;
  expected: string | undefined;
  isRecovered: boolean;
}

const RESUME_DIRECTORY = join(import.meta.dirname, '../test/resumeImport/resumes');

/** Layouts change capitals and apostrophes, so those differences do not count. */
function isSameText(expected = '', actual = ''): boolean {
  const normalize = (text: string): string => text.toLowerCase().replaceAll('’', "'");
  return normalize(expected) === normalize(actual);
}

function compareField(field: string, expected?: string, actual?: string): FieldResult {
  return { field, expected, isRecovered: isSameText(expected, actual) };
}

function compareJob(expected: Job, actual: Job): FieldResult[] {
  const getDates = (job: Job): string => `${job.startDate ?? ''} ${job.endDate ?? 'present'}`;
  return [
    compareField('employer', expected.name, actual.name),
    compareField('role', expected.position, actual.position),
    compareField('dates', getDates(expected), getDates(actual)),
    ...(expected.highlights ?? []).map(bullet => ({
      field: 'bullet',
      expected: bullet,
      isRecovered: (actual.highlights ?? []).some(text => isSameText(bullet, text)),
    })),
  ];
}

const countRecovered = (results: FieldResult[]): number =>
  results.filter(result => result.isRecovered).length;

/** Pairs each job with the most similar imported job that has no pair yet. */
function compareResumes(expected: JsonResume, actual: JsonResume): FieldResult[] {
  const unpairedJobs = new Set(actual.work);
  const jobResults = (expected.work ?? []).flatMap(job => {
    const getScore = (other: Job): number => countRecovered(compareJob(job, other));
    const [bestJob = {}] = [...unpairedJobs].sort((a, b) => getScore(b) - getScore(a));
    if (getScore(bestJob) > 0) unpairedJobs.delete(bestJob);
    return compareJob(job, bestJob);
  });
  return [
    compareField('name', expected.basics?.name, actual.basics?.name),
    compareField('email', expected.basics?.email, actual.basics?.email),
    ...jobResults,
  ];
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});
const [directory] = positionals;
if (!directory) throw new Error('Usage: npm run measure:import -- DIRECTORY [--misses]');

const resultsByGroup = new Map<string, FieldResult[]>();
for (const fileName of await readdir(directory)) {
  const [resumeName = '', layout = '', extension = ''] = fileName.split('.');
  const source = await readFile(join(RESUME_DIRECTORY, `${resumeName}.json`), 'utf8');
  const { resume } = await parseResumeFile(await readFile(join(directory, fileName)));
  for (const result of compareResumes(JSON.parse(source) as JsonResume, resume)) {
    if (values.misses && !result.isRecovered)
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
