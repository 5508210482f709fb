import { resolve } from 'node:path';
import { parseDatasetConfig } from '../config.ts';
import { runMigrations } from '../database/migrations.ts';
import { openDatabase } from '../database/openDatabase.ts';
import { DatasetRepository } from './DatasetRepository.ts';
import { loadDataset } from './loadDataset.ts';
import type { DatasetManifest } from './manifest.ts';

type DatasetCommand = (datasets: DatasetRepository, path: string) => Promise<DatasetManifest>;

async function runCommand(usage: string, command: DatasetCommand): Promise<DatasetManifest> {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (path === undefined || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);
  const config = parseDatasetConfig(process.env);
  const database = await openDatabase(config.DATABASE_URL);
  try {
    await runMigrations(database.sequelize);
    const datasets = new DatasetRepository(database);
    await datasets.installBundle(await loadDataset(config.DATASET_DIRECTORY));
    // npm runs scripts in the package's directory, and names the caller's in INIT_CWD.
    return await command(datasets, resolve(process.env.INIT_CWD ?? '.', path));
  } finally {
    await database.sequelize.close();
  }
}

/** Runs an operator command whose only argument is a path, and prints its outcome as one line. */
export async function runDatasetCommand(usage: string, command: DatasetCommand): Promise<void> {
  try {
    const { version, statisticsMonth, ratesDate } = await runCommand(usage, command);
    console.log(
      `Serving dataset ${version}: statistics of ${statisticsMonth}, rates of ${ratesDate}`,
    );
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
