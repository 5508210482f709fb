import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export const OEWS_VINTAGE = '2025-05';

/** `*`, `**` and `#` mark unpublished figures. */
const PublishedNumber = v.union([
  NumberCell,
  v.pipe(
    v.picklist(['*', '**', '#', '']),
    v.transform(() => null),
  ),
]);

const OewsRow = v.object({
  AREA: v.string(),
  AREA_TITLE: v.string(),
  PRIM_STATE: v.string(),
  OCC_CODE: v.string(),
  OCC_TITLE: v.string(),
  O_GROUP: v.string(),
  TOT_EMP: PublishedNumber,
  A_MEAN: PublishedNumber,
  A_PCT10: PublishedNumber,
  A_PCT25: PublishedNumber,
  A_MEDIAN: PublishedNumber,
  A_PCT75: PublishedNumber,
  A_PCT90: PublishedNumber,
});
export type OewsRow = v.InferOutput<typeof OewsRow>;
export type OewsTables = Record<'national' | 'state' | 'metro', OewsRow[]>;

export function readOews(sourceDirectory: string): OewsTables {
  const readTable = (suffix: string): OewsRow[] =>
    readCsv(join(sourceDirectory, `us/oews_may2025_${suffix}`), OewsRow);
  return {
    national: readTable('national.csv'),
    state: readTable('state.csv.gz'),
    metro: readTable('metro.csv.gz'),
  };
}
