import { importEcbFile } from '../dataset/importEcbFile.ts';
import { runDatasetCommand } from './runDatasetCommand.ts';

await runDatasetCommand('npm run rates:import -- ECB_CSV_FILE', (datasets, path) =>
  importEcbFile(datasets, path, new Date()),
);
