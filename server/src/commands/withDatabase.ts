import { parseSetting } from '../config.ts';
import { runMigrations } from '../database/migrations.ts';
import { openDatabase, type Database } from '../database/openDatabase.ts';

/** Opens and migrates the database at `DATABASE_URL`, and closes it after `run` settles. */
export async function withDatabase<TResult>(
  run: (database: Database) => Promise<TResult>,
): Promise<TResult> {
  const database = await openDatabase(parseSetting(process.env, 'DATABASE_URL'));
  try {
    await runMigrations(database.sequelize);
    return await run(database);
  } finally {
    await database.sequelize.close();
  }
}
