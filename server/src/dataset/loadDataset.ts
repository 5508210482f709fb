import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { Dataset, FILE_NAMES } from './schema.ts';

/** Reads the files that `dataset:build` wrote. An invalid value throws with its file and field. */
export async function loadDataset(directory: string): Promise<Dataset> {
  const files: Record<string, unknown> = {};
  for (const name of FILE_NAMES) {
    const path = join(directory, `${name}.json`);
    const schema: v.GenericSchema = Dataset.entries[name];
    const result = v.safeParse(
      v.pipe(v.string(), v.parseJson(), schema),
      await readFile(path, 'utf8'),
      { abortEarly: true },
    );
    if (!result.success) {
      const [issue] = result.issues;
      throw new Error(
        `${path}, field ${v.getDotPath(issue) ?? '(all)'}: ${issue.message.slice(0, 200)}`,
      );
    }
    files[name] = result.output;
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
