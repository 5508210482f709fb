import { findFirstIndex } from '../../domain/findFirstIndex';
import type { StoredRecord } from './recordTypes';

/** A type without `createdAt`, such as a resume, is ordered by its last edit. */
function getSortTime({ data, updatedAt }: StoredRecord): string {
  const createdAt = data?.createdAt;
  return typeof createdAt === 'string' ? createdAt : updatedAt;
}

function compareNewestFirst(left: StoredRecord, right: StoredRecord): number {
  const leftTime = getSortTime(left);
  const rightTime = getSortTime(right);
  if (leftTime !== rightTime) return leftTime < rightTime ? 1 : -1;
  if (left.id !== right.id) return left.id < right.id ? 1 : -1;
  return 0;
}

/**
 * Returns a copy of the newest-first `list` without `removed`, which it must contain, and with `added`.
 * It sorts only the changes and copies the ranges between them, so one edit costs no sort of `list`.
 */
export function updateRecordList(
  list: StoredRecord[],
  { removed, added }: { removed: StoredRecord[]; added: StoredRecord[] },
): StoredRecord[] {
  const removedRecords = new Set(removed);
  const ranges: StoredRecord[][] = [];
  let start = 0;
  for (const record of [...removed, ...added].sort(compareNewestFirst)) {
    const index = findFirstIndex(list, other => compareNewestFirst(other, record) >= 0);
    ranges.push(list.slice(start, index));
    if (removedRecords.has(record)) {
      start = index + 1;
    } else {
      ranges.push([record]);
      // An edited record has the index of its previous version, which may have been skipped already.
      start = Math.max(start, index);
    }
  }
  return ranges.flat().concat(list.slice(start));
}
