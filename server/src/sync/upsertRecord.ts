import { DatabaseError, QueryTypes } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import { ApiError } from '../http/errors.ts';
import { serializeRecord, type RecordFields } from './model.ts';
import type { SyncRecord } from './schemas.ts';

/**
 * The revision is incremented under the user's row lock, which is held until commit, so revisions
 * become visible in order and a `since` cursor skips none. The later `updated_at` wins; in a tie,
 * a deletion wins, then the greater JSONB value.
 */
export const UPSERT_STATEMENT = `
  WITH owner AS (UPDATE users SET revision = revision + 1 WHERE id = $userId RETURNING id, revision)
  INSERT INTO records AS stored (user_id, type, id, data, updated_at, revision)
  SELECT owner.id, $type, $id, $data::jsonb, $updatedAt::timestamptz, owner.revision FROM owner
  ON CONFLICT (user_id, type, id) DO UPDATE
    SET data = excluded.data, updated_at = excluded.updated_at, revision = excluded.revision
    WHERE (excluded.updated_at, excluded.data IS NULL, excluded.data)
        > (stored.updated_at, stored.data IS NULL, stored.data)
  RETURNING revision`;

function convertLimitError(error: unknown): never {
  if (
    error instanceof DatabaseError &&
    'constraint' in error.parent &&
    error.parent.constraint === 'account_size_limit'
  ) {
    throw new ApiError(
      'record_limit_exceeded',
      'The account exceeds its record count or size limit',
    );
  }
  throw error;
}

/** Returns the winning version: `record`, or the stored one if that is newer. */
export async function upsertRecord(
  database: Database,
  userId: string,
  record: Omit<RecordFields, 'revision'>,
): Promise<SyncRecord> {
  const { type, id, data, updatedAt } = record;
  const [written] = await database.sequelize
    .query<{ revision: number }>(UPSERT_STATEMENT, {
      type: QueryTypes.SELECT,
      bind: {
        userId,
        type,
        id,
        data: data && JSON.stringify(data),
        updatedAt: updatedAt.toISOString(),
      },
    })
    .catch(convertLimitError);
  if (written) return serializeRecord({ ...record, revision: written.revision });

  const winner = await database.records.findOne({ where: { userId, type, id }, raw: true });
  if (!winner) throw new ApiError('account_deleted', 'The account was deleted during the request');
  return serializeRecord(winner);
}
