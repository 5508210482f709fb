import * as v from 'valibot';
import { vDataset } from '../../api/generated/valibot.gen';
import type { KeyValueStorage } from '../../services/storage';
import { fromJson } from '../storage/fromJson';
import type { FileName } from './chooseFiles';

const KEY_PREFIX = 'dataset:';
const INDEX_KEY = `${KEY_PREFIX}index`;
/** At most 900 kB in UTF-8. Android fails to load a value near 2 MB. */
const CHUNK_LENGTH = 300_000;

export interface DownloadedFile {
  name: FileName;
  hash: string;
  json: string;
}

const IndexSchema = v.object({
  bundledVersion: v.string(),
  files: v.array(v.object({ name: v.keyof(vDataset), hash: v.string(), length: v.number() })),
});
type Index = v.InferOutput<typeof IndexSchema>;

function listChunkKeys({
  hash,
  length,
}: Pick<Index['files'][number], 'hash' | 'length'>): string[] {
  return Array.from(
    { length: Math.ceil(length / CHUNK_LENGTH) },
    (_chunk, index) => `${KEY_PREFIX}${hash}:${index}`,
  );
}

/** Escapes surrogates, because a pair that is split between two chunks cannot be stored as UTF-8. */
export function serializeFile(content: unknown): string {
  return JSON.stringify(content).replace(
    /[\ud800-\udfff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16)}`,
  );
}

/** Returns null for damaged files, and for files that were chosen against another app version's bundle. */
export async function readDownloads(
  storage: KeyValueStorage,
  bundledVersion: string,
): Promise<DownloadedFile[] | null> {
  const indexJson = await storage.getItem(INDEX_KEY);
  if (indexJson === null) return [];
  const index = v.safeParse(fromJson(IndexSchema), indexJson);
  if (!index.success || index.output.bundledVersion !== bundledVersion) return null;

  const files: DownloadedFile[] = [];
  for (const { name, hash, length } of index.output.files) {
    const keys = listChunkKeys({ hash, length });
    const chunks = await storage.getMany(keys);
    const json = keys.map(key => chunks[key] ?? '').join('');
    if (json.length !== length) return null;
    files.push({ name, hash, json });
  }
  return files;
}

/** One atomic write stores the new files and the index that names them. Unused chunks are removed after it. */
export async function writeDownloads(
  storage: KeyValueStorage,
  bundledVersion: string,
  { kept, added }: { kept: DownloadedFile[]; added: DownloadedFile[] },
): Promise<void> {
  const files = [...kept, ...added].map(({ name, hash, json }) => ({
    name,
    hash,
    length: json.length,
  }));
  const entries: Record<string, string> = {
    [INDEX_KEY]: JSON.stringify({ bundledVersion, files } satisfies Index),
  };
  for (const { hash, json } of added) {
    listChunkKeys({ hash, length: json.length }).forEach((key, index) => {
      entries[key] = json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    });
  }
  await storage.setMany(entries);

  const usedKeys = new Set([INDEX_KEY, ...files.flatMap(listChunkKeys)]);
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(KEY_PREFIX) && !usedKeys.has(key)));
}
