import { parseSetting } from '../config.ts';
import { DatasetRepository } from '../dataset/DatasetRepository.ts';
import { loadDataset } from '../dataset/loadDataset.ts';
import type { DatasetManifest } from '../dataset/manifest.ts';
import { readPathArgument, runCommand } from './runCommand.ts';
import { withDatabase } from './withDatabase.ts';

type DatasetCommand = (datasets: DatasetRepository, path: string) => Promise<DatasetManifest>;

/** Runs an operator command whose only argument is a path, and prints its outcome as one line. */
export function runDatasetCommand(usage: string, command: DatasetCommand): Promise<void> {
  return runCommand(async () => {
    const path = readPathArgument(usage);
    await withDatabase(async database => {
      const datasets = new DatasetRepository(database);
      await datasets.installBundle(
        await loadDataset(parseSetting(process.env, 'DATASET_DIRECTORY')),
      );
      const { version, statisticsMonth, ratesDate } = await command(datasets, path);
      console.log(
        `Serving dataset ${version}: statistics of ${statisticsMonth}, rates of ${ratesDate}`,
      );
    });
  });
}
