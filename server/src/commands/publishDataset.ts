import { loadDataset } from '../dataset/loadDataset.ts';
import { runDatasetCommand } from '../dataset/runDatasetCommand.ts';

await runDatasetCommand('npm run dataset:publish -- DATASET_DIRECTORY', async (datasets, path) =>
  datasets.publish(await loadDataset(path)),
);
