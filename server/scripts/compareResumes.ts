import type { JsonResume } from '../src/resumeImport/schemas.ts';

type Job = NonNullable<JsonResume['work']>[number];
export interface FieldResult {
  field: string;
  expected: string | undefined;
  isRecovered: boolean;
}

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

export function countRecovered(results: FieldResult[]): number {
  return results.filter(result => result.isRecovered).length;
}

/** Pairs each job with the most similar imported job that has no pair yet. */
export function compareResumes(expected: JsonResume, actual: JsonResume): FieldResult[] {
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
