import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseJsonFile } from './parseJsonFile.ts';
import { Dataset, FILE_NAMES } from './schema.ts';

/** Reads the files that `dataset:build` wrote. An invalid value throws with its file and field. */
export async function loadDataset(directory: string): Promise<Dataset> {
  const files: Record<string, unknown> = {};
  for (const name of FILE_NAMES) {
    const path = join(directory, `${name}.json`);
    files[name] = parseJsonFile<unknown>(path, await readFile(path, 'utf8'), Dataset.entries[name]);
  }
  const dataset = files as Dataset;
  const currencyCodes = new Set(dataset.currencies.map(({ code }) => code));
  const city = dataset.cities.find(({ currency }) => !currencyCodes.has(currency));
  if (city) {
    throw new Error(
      `${join(directory, 'currencies.json')}: lacks ${city.currency}, the currency of ${city.id}`,
    );
  }
  return dataset;
}
