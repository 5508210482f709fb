/* eslint-disable @typescript-eslint/no-require-imports -- require() defers each file until its first use */
import type { Dataset } from '../api/generated';

export const bundledDataset: Dataset = {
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
