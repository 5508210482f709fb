import type { Dependencies } from '../dependencies.ts';
import type { RestoreRow } from './model.ts';

/**
 * Ends every session, so that each device uploads its records again, and records which users the backup
 * lacks. It must run before a server creates a user in the restored database.
 */
export function finishRestore({
  database,
  getCurrentTime,
}: Pick<Dependencies, 'database' | 'getCurrentTime'>): Promise<RestoreRow> {
  return database.sequelize.transaction(async transaction => {
    await database.sessions.destroy({ where: {}, transaction });
    const newestUser = await database.users.findOne({
      order: [['createdAt', 'DESC']],
      transaction,
    });
    return database.restores.create(
      { restoredAt: getCurrentTime(), newestUserCreatedAt: newestUser?.createdAt ?? new Date(0) },
      { transaction },
    );
  });
}
