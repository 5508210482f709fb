import { loadDataset } from '../src/dataset/loadDataset.ts';
import { createManifest } from '../src/dataset/manifest.ts';

console.log(JSON.stringify(createManifest(await loadDataset('data'))));
