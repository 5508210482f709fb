import { parseDatasetConfig } from '../config.ts';
import { runMigrations } from '../database/migrations.ts';
import { openDatabase } from '../database/openDatabase.ts';
import { DatasetRepository } from '../dataset/DatasetRepository.ts';
import { loadDataset } from '../dataset/loadDataset.ts';
import type { DatasetManifest } from '../dataset/manifest.ts';
import { readPathArgument, runCommand } from './runCommand.ts';

type DatasetCommand = (datasets: DatasetRepository, path: string) => Promise<DatasetManifest>;

/** Runs an operator command whose only argument is a path, and prints its outcome as one line. */
export function runDatasetCommand(usage: string, command: DatasetCommand): Promise<void> {
  return runCommand(async () => {
    const path = readPathArgument(usage);
    const config = parseDatasetConfig(process.env);
    const database = await openDatabase(config.DATABASE_URL);
    try {
      await runMigrations(database.sequelize);
      const datasets = new DatasetRepository(database);
      await datasets.installBundle(await loadDataset(config.DATASET_DIRECTORY));
      const { version, statisticsMonth, ratesDate } = await command(datasets, path);
      console.log(
        `Serving dataset ${version}: statistics of ${statisticsMonth}, rates of ${ratesDate}`,
      );
    } finally {
      await database.sequelize.close();
    }
  });
}
