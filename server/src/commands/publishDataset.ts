import { loadDataset } from '../dataset/loadDataset.ts';
import { runDatasetCommand } from './runDatasetCommand.ts';

await runDatasetCommand('npm run dataset:publish -- DATASET_DIRECTORY', async (datasets, path) =>
  datasets.publish(await loadDataset(path)),
);
