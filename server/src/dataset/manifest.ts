import { createHash } from 'node:crypto';
import * as v from 'valibot';
import { CalendarDate, YearMonth } from '../http/schemas.ts';
import { DATASET_FORMAT, FILE_NAMES, type Dataset, type FileName } from './schema.ts';

export const ContentHash = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/));

export const DatasetManifest = v.object({
  format: v.number(),
  /** The hash of all file hashes. */
  version: ContentHash,
  /** Dates every file except `currencies`: the month that pay is aged to. */
  statisticsMonth: YearMonth,
  /** Dates `currencies`: the day of its newest rate. */
  ratesDate: CalendarDate,
  fileHashes: v.object(v.entriesFromList(FILE_NAMES, ContentHash)),
});
export type DatasetManifest = v.InferOutput<typeof DatasetManifest>;

function hashContent(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 32);
}

/** Derived from the content alone, so equal datasets have equal manifests. */
export function createManifest(dataset: Dataset): DatasetManifest {
  const fileHashes = Object.fromEntries(
    FILE_NAMES.map(name => [name, hashContent(dataset[name])]),
  ) as Record<FileName, string>;
  return v.parse(DatasetManifest, {
    format: DATASET_FORMAT,
    version: hashContent(fileHashes),
    statisticsMonth: dataset.wages.agedTo,
    ratesDate: dataset.currencies
      .flatMap(({ rate }) => rate?.date ?? [])
      .sort()
      .at(-1),
    fileHashes,
  });
}
