import { Op } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';

/**
 * Whether a user without a row was lost in a restore rather than deleted. Release 1.0.0 did not send
 * `createdAt`; without it any restore counts, because a wrong `false` erases the only copy of the records.
 */
export async function isUserLost(
  database: Database,
  createdAt: string | undefined,
): Promise<boolean> {
  const where = createdAt
    ? { newestUserCreatedAt: { [Op.lt]: createdAt }, restoredAt: { [Op.gte]: createdAt } }
    : {};
  return (await database.restores.count({ where })) > 0;
}
