import { QueryTypes } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import { serializeRecord, type RecordFields } from './model.ts';
import type { SyncRecord } from './schemas.ts';

const MAX_PAGE_RECORD_COUNT = 200;
const TARGET_PAGE_BYTES = 1_000_000;

/** Omits the content of the rows that follow the first `TARGET_PAGE_BYTES`, so that it is never loaded. */
export const PAGE_DATA_EXPRESSION = `CASE
  WHEN sum(size_bytes) OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) - size_bytes < ${TARGET_PAGE_BYTES}
  THEN data END`;

const PAGE_STATEMENT = `
  SELECT type, id, updated_at AS "updatedAt", revision, size_bytes AS "sizeBytes", ${PAGE_DATA_EXPRESSION} AS data
  FROM records WHERE user_id = $userId AND revision > $since
  ORDER BY revision LIMIT ${MAX_PAGE_RECORD_COUNT}`;

export interface RecordPage {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}

export async function listRecordsSince(
  database: Database,
  userId: string,
  since: number,
): Promise<RecordPage> {
  const rows = await database.sequelize.query<RecordFields & { sizeBytes: number }>(
    PAGE_STATEMENT,
    {
      type: QueryTypes.SELECT,
      bind: { userId, since },
    },
  );
  // A tombstone also has null data, but its size is 0.
  const firstOmittedIndex = rows.findIndex(row => row.data === null && row.sizeBytes > 0);
  const isCut = firstOmittedIndex >= 0;
  const records = (isCut ? rows.slice(0, firstOmittedIndex) : rows).map(serializeRecord);
  return {
    records,
    cursor: records.at(-1)?.revision ?? since,
    hasMore: isCut || rows.length === MAX_PAGE_RECORD_COUNT,
  };
}
