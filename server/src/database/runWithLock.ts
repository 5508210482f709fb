import type { Sequelize, Transaction } from 'sequelize';

/** The ids are shared with the processes of earlier releases, so they never change. */
const LOCK_ID_BY_NAME = { migrations: 1, dataset: 2 };

/** Runs a transaction that holds an advisory lock, which excludes every other server process. */
export function runWithLock<TResult>(
  sequelize: Sequelize,
  lockName: keyof typeof LOCK_ID_BY_NAME,
  run: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return sequelize.transaction(async transaction => {
    await sequelize.query('SELECT pg_advisory_xact_lock($1)', {
      bind: [LOCK_ID_BY_NAME[lockName]],
      transaction,
    });
    return run(transaction);
  });
}
