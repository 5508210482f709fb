import { readFileSync } from 'node:fs';
import type * as v from 'valibot';
import { parseJsonFile } from '../src/dataset/parseJsonFile.ts';

export function readJson<TContent>(
  path: string,
  schema: v.GenericSchema<unknown, TContent>,
): TContent {
  return parseJsonFile(path, readFileSync(path, 'utf8'), schema);
}
