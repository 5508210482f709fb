import type { ApiClient } from './ApiClient';
import type { Dataset, DatasetManifest } from './generated';
import { vDataset, vDatasetManifest } from './generated/valibot.gen';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function getDatasetManifest(api: ApiClient): Promise<DatasetManifest> {
  return api.sendPublic({ method: 'get', url: '/dataset', resultSchema: vDatasetManifest });
}

/** Rejects when the file does not match this app version's schema. */
export function getDatasetFile(
  api: ApiClient,
  name: keyof Dataset,
  hash: string,
): Promise<unknown> {
  return api.sendPublic<unknown>({
    method: 'get',
    url: `/dataset/${name}/${hash}`,
    timeout: DOWNLOAD_TIMEOUT_MS,
    resultSchema: vDataset.entries[name],
  });
}
