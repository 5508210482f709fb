import { randomUUID } from 'node:crypto';
import { QueryTypes, type Sequelize } from 'sequelize';
import { connectToDatabase } from '../src/database/openDatabase.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/worthdial_dev';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runMaintenance(
  databaseUrl: string,
  operation: (sequelize: Sequelize, databaseName: string) => Promise<void>,
): Promise<void> {
  const sequelize = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await operation(sequelize, new URL(databaseUrl).pathname.slice(1));
  } finally {
    await sequelize.close();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (sequelize, name) => {
    const rows = await sequelize.query('SELECT 1 FROM pg_database WHERE datname = $1', {
      bind: [name],
      type: QueryTypes.SELECT,
    });
    if (rows.length === 0) await sequelize.getQueryInterface().createDatabase(name);
  });
}

/** Creates an empty database on the server of `DEV_DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const url = replaceDatabaseName(
    DEV_DATABASE_URL,
    `worthdial_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(url);
  const drop = (): Promise<void> =>
    runMaintenance(url, async (sequelize, name) => {
      await sequelize.query(`DROP DATABASE ${name} WITH (FORCE)`);
    });
  return { url, drop };
}
