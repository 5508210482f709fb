import { Op } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import { serializeRecord } from './model.ts';
import type { SyncRecord } from './schemas.ts';

const MAX_PAGE_RECORD_COUNT = 200;
const TARGET_PAGE_BYTES = 1_000_000;

export interface RecordPage {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}

/** Reads the sizes first, so that a page of large records is cut before their content is loaded. */
export async function listRecordsSince(
  database: Database,
  userId: string,
  since: number,
): Promise<RecordPage> {
  const candidates = await database.records.findAll({
    attributes: ['revision', 'sizeBytes'],
    where: { userId, revision: { [Op.gt]: since } },
    order: ['revision'],
    limit: MAX_PAGE_RECORD_COUNT,
    raw: true,
  });
  if (candidates.length === 0) return { records: [], cursor: since, hasMore: false };

  let cursor = since;
  let pageBytes = 0;
  for (const { revision, sizeBytes } of candidates) {
    cursor = revision;
    pageBytes += sizeBytes;
    if (pageBytes >= TARGET_PAGE_BYTES) break;
  }
  const rows = await database.records.findAll({
    where: { userId, revision: { [Op.gt]: since, [Op.lte]: cursor } },
    order: ['revision'],
    raw: true,
  });
  const isPageFull = candidates.length === MAX_PAGE_RECORD_COUNT || pageBytes >= TARGET_PAGE_BYTES;
  // A candidate that was rewritten between the two queries now has a revision above the cursor.
  return {
    records: rows.map(serializeRecord),
    cursor,
    hasMore: isPageFull || rows.length < candidates.length,
  };
}
