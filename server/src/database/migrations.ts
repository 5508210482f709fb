import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import type { QueryInterface, Sequelize, Transaction } from 'sequelize';
import { SequelizeStorage, Umzug, type RunnableMigration } from 'umzug';
import { runWithLock } from './runWithLock.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

export type MigrationStep = (
  queryInterface: QueryInterface,
  transaction: Transaction,
) => Promise<void>;

async function loadMigration(
  sequelize: Sequelize,
  fileName: string,
): Promise<RunnableMigration<object>> {
  const steps = (await import(new URL(fileName, MIGRATIONS_DIRECTORY).href)) as Record<
    'up' | 'down',
    MigrationStep
  >;
  const queryInterface = sequelize.getQueryInterface();
  return {
    // The stored name has no extension, so that compiled and source runs share one history.
    name: parse(fileName).name,
    up: () => sequelize.transaction(transaction => steps.up(queryInterface, transaction)),
    down: () => sequelize.transaction(transaction => steps.down(queryInterface, transaction)),
  };
}

export function createMigrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: async () => {
      const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).sort();
      return Promise.all(fileNames.map(fileName => loadMigration(sequelize, fileName)));
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** Holds an advisory lock, because Umzug takes none and several processes can start together. */
export async function runMigrations(sequelize: Sequelize): Promise<void> {
  await runWithLock(sequelize, 'migrations', () => createMigrator(sequelize).up());
}
