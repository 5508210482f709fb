import { Op } from 'sequelize';
import type { Dependencies } from '../dependencies.ts';

const INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows({ database, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  await database.signInCodes.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await database.sessions.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await database.sequelize
    .getQueryInterface()
    .bulkDelete('rate_limits', { expire: { [Op.lt]: now.getTime() } });
}

/** Every process runs this; the deletions are idempotent. The timer does not keep the process alive. */
export function scheduleExpiredRowDeletion(dependencies: Dependencies): void {
  setInterval(() => {
    deleteExpiredRows(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'deleting expired rows failed');
    });
  }, INTERVAL_MS).unref();
}
