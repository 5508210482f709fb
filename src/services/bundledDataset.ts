/* eslint-disable @typescript-eslint/no-require-imports -- require() defers each file until its first use */
import type { Dataset, DatasetManifest } from '../api/generated';

export const bundledDataset: Dataset = {
  get attributions() {
    return require('../assets/dataset/attributions.json') as Dataset['attributions'];
  },
  get cities() {
    return require('../assets/dataset/cities.json') as Dataset['cities'];
  },
  get currencies() {
    return require('../assets/dataset/currencies.json') as Dataset['currencies'];
  },
  get occupations() {
    return require('../assets/dataset/occupations.json') as Dataset['occupations'];
  },
  get skills() {
    return require('../assets/dataset/skills.json') as Dataset['skills'];
  },
  get titles() {
    return require('../assets/dataset/titles.json') as Dataset['titles'];
  },
  get wages() {
    return require('../assets/dataset/wages.json') as Dataset['wages'];
  },
};

/** Null for any dataset but the bundled one: its versions are unknown, so no download may replace it. */
export function findManifest(dataset: Dataset): DatasetManifest | null {
  return dataset === bundledDataset
    ? (require('../assets/dataset/manifest.json') as DatasetManifest)
    : null;
}
