import type { ApiClient } from '../../api/ApiClient';
import { getDatasetFile, getDatasetManifest } from '../../api/datasetApi';
import type { Dataset, DatasetManifest } from '../../api/generated';
import type { CoreServices } from '../../services/types';
import { chooseFiles } from './chooseFiles';
import {
  readDownloads,
  serializeFile,
  writeDownloads,
  type DownloadedFile,
} from './downloadStorage';

/** Parses each download on first use, and takes every other file from the bundle. */
function combineFiles(bundledDataset: Dataset, downloads: DownloadedFile[]): Dataset {
  if (downloads.length === 0) return bundledDataset;
  const descriptors: PropertyDescriptorMap = Object.getOwnPropertyDescriptors(bundledDataset);
  for (const { name, json } of downloads) {
    let content: unknown;
    descriptors[name] = { enumerable: true, get: (): unknown => (content ??= JSON.parse(json)) };
  }
  return Object.defineProperties({}, descriptors) as Dataset;
}

/** Holds the newest dataset on the device, outside the Redux store because of its size. */
export class DatasetStore {
  private dataset: Dataset;
  /** Null until the storage was read. */
  private downloads: DownloadedFile[] | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly api: ApiClient,
    private readonly services: Pick<CoreServices, 'storage' | 'bundledDataset'>,
    private readonly bundledManifest: DatasetManifest | null,
  ) {
    this.dataset = services.bundledDataset;
  }

  readonly getDataset = (): Dataset => this.dataset;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Never rejects: after any failure the present dataset stays in use, and the next call tries again. */
  async refresh(): Promise<void> {
    if (!this.bundledManifest) return;
    await (this.pendingRefresh ??= this.update(this.bundledManifest)
      .catch(() => undefined)
      .finally(() => (this.pendingRefresh = null)));
  }

  private async update(bundled: DatasetManifest): Promise<void> {
    const downloads = this.downloads ?? (await this.restoreDownloads(bundled.version));
    const served = await getDatasetManifest(this.api);
    if (served.format !== bundled.format) return;

    const kept: DownloadedFile[] = [];
    const added: DownloadedFile[] = [];
    for (const name of chooseFiles(bundled, served)) {
      const hash = served.fileHashes[name];
      const stored = downloads.find(file => file.name === name && file.hash === hash);
      if (stored) kept.push(stored);
      else
        added.push({ name, hash, json: serializeFile(await getDatasetFile(this.api, name, hash)) });
    }
    if (added.length === 0 && kept.length === downloads.length) return;
    await writeDownloads(this.services.storage, bundled.version, { kept, added });
    this.swapDataset([...kept, ...added]);
  }

  private async restoreDownloads(bundledVersion: string): Promise<DownloadedFile[]> {
    const { storage } = this.services;
    const downloads = await readDownloads(storage, bundledVersion);
    if (!downloads) await writeDownloads(storage, bundledVersion, { kept: [], added: [] });
    this.swapDataset(downloads ?? []);
    return downloads ?? [];
  }

  private swapDataset(downloads: DownloadedFile[]): void {
    this.downloads = downloads;
    this.dataset = combineFiles(this.services.bundledDataset, downloads);
    this.listeners.forEach(listener => listener());
  }
}
