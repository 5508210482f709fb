import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { Dataset } from './schema.ts';

export async function loadDataset(directory: string): Promise<Dataset> {
  const files: Record<string, unknown> = {};
  for (const name of Object.keys(Dataset.entries)) {
    files[name] = JSON.parse(await readFile(join(directory, `${name}.json`), 'utf8'));
  }
  return v.parse(Dataset, files);
}
