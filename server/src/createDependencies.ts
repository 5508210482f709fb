import { createAiDependencies } from './ai/dependencies.ts';
import { createSmtpMailer } from './auth/mailer.ts';
import type { Config } from './config.ts';
import { runMigrations } from './database/migrations.ts';
import { openDatabase } from './database/openDatabase.ts';
import { DatasetRepository } from './dataset/DatasetRepository.ts';
import { loadDataset } from './dataset/loadDataset.ts';
import type { Dependencies } from './dependencies.ts';
import { releaseReceiptVerifier } from './entitlement/receiptVerifier.ts';
import { createLogger } from './logger.ts';

/** Builds the release dependencies on a migrated database. */
export async function createDependencies(config: Config): Promise<Dependencies> {
  const database = await openDatabase(config.DATABASE_URL);
  await runMigrations(database.sequelize);
  const datasets = new DatasetRepository(database);
  await datasets.installBundle(await loadDataset(config.DATASET_DIRECTORY));
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    database,
    datasets,
    mailer: createSmtpMailer(config),
    receiptVerifier: releaseReceiptVerifier,
    getCurrentTime: () => new Date(),
    ...createAiDependencies(config),
  };
}
