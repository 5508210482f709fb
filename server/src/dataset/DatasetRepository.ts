import type { Transaction } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import { runWithLock } from '../database/runWithLock.ts';
import { keepNewerRates } from './ecbRates.ts';
import type { Currency } from './files/currencies.ts';
import { createManifest, type DatasetManifest } from './manifest.ts';
import type { DatasetReleaseRow } from './model.ts';
import { DATASET_FORMAT, FILE_NAMES, type Dataset } from './schema.ts';

export interface ServedDataset {
  manifest: DatasetManifest;
  dataset: Dataset;
}

type ReleaseSource = Pick<DatasetReleaseRow, 'origin' | 'sourceVersion'>;

/** The served dataset. PostgreSQL decides its version, and each process caches that version's content. */
export class DatasetRepository {
  private cache: { version: string; dataset: Promise<Dataset> } | null = null;

  constructor(private readonly database: Database) {}

  async getServed(): Promise<ServedDataset> {
    const { manifest } = await this.getRelease();
    if (this.cache?.version !== manifest.version) {
      const dataset = this.readFiles(manifest).catch((error: unknown) => {
        this.cache = null;
        throw error;
      });
      this.cache = { version: manifest.version, dataset };
    }
    return { manifest, dataset: await this.cache.dataset };
  }

  /**
   * Serves the dataset that ships with the server, unless it was served before or is older than the
   * served one. It replaces an operator's dataset only if its statistics are later.
   */
  async installBundle(dataset: Dataset): Promise<void> {
    const { version: sourceVersion, statisticsMonth } = createManifest(dataset);
    await this.runExclusively(async transaction => {
      const served = await this.findRelease(transaction);
      if (served) {
        const servedMonth = served.manifest.statisticsMonth;
        const isRecentEnough =
          served.origin === 'operator'
            ? statisticsMonth > servedMonth
            : statisticsMonth >= servedMonth;
        const releaseCount = await this.database.datasetReleases.count({
          where: { format: DATASET_FORMAT, sourceVersion },
          transaction,
        });
        if (!isRecentEnough || releaseCount > 0) return;
      }
      await this.createReleaseWithNewestRates(
        dataset,
        { origin: 'bundle', sourceVersion },
        transaction,
      );
    });
  }

  /** Serves `dataset` whatever its date, so that an operator can also roll back. */
  publish(dataset: Dataset): Promise<DatasetManifest> {
    const source: ReleaseSource = {
      origin: 'operator',
      sourceVersion: createManifest(dataset).version,
    };
    return this.runExclusively(transaction =>
      this.createReleaseWithNewestRates(dataset, source, transaction),
    );
  }

  updateCurrencies(update: (currencies: Currency[]) => Currency[]): Promise<DatasetManifest> {
    return this.runExclusively(async transaction => {
      const { manifest, origin, sourceVersion } = await this.getRelease(transaction);
      const dataset = await this.readFiles(manifest, transaction);
      return this.createRelease(
        { ...dataset, currencies: update(dataset.currencies) },
        { origin, sourceVersion },
        transaction,
      );
    });
  }

  private runExclusively<TResult>(
    run: (transaction: Transaction) => Promise<TResult>,
  ): Promise<TResult> {
    return runWithLock(this.database.sequelize, 'dataset', run);
  }

  private findRelease(transaction?: Transaction): Promise<DatasetReleaseRow | null> {
    return this.database.datasetReleases.findOne({
      where: { format: DATASET_FORMAT },
      order: [['id', 'DESC']],
      transaction,
    });
  }

  private async getRelease(transaction?: Transaction): Promise<DatasetReleaseRow> {
    const release = await this.findRelease(transaction);
    if (!release) throw new Error(`No dataset of format ${DATASET_FORMAT} is installed`);
    return release;
  }

  private async readFile(hash: string, transaction?: Transaction): Promise<unknown> {
    const { json } = await this.database.datasetFiles.findByPk(hash, {
      rejectOnEmpty: true,
      transaction,
    });
    return JSON.parse(json);
  }

  /** The files were validated before they were stored. */
  private async readFiles(
    { fileHashes }: DatasetManifest,
    transaction?: Transaction,
  ): Promise<Dataset> {
    const files: Record<string, unknown> = {};
    for (const name of FILE_NAMES) files[name] = await this.readFile(fileHashes[name], transaction);
    return files as Dataset;
  }

  private async createReleaseWithNewestRates(
    dataset: Dataset,
    source: ReleaseSource,
    transaction: Transaction,
  ): Promise<DatasetManifest> {
    const served = await this.findRelease(transaction);
    const servedCurrencies = served
      ? ((await this.readFile(served.manifest.fileHashes.currencies, transaction)) as Currency[])
      : [];
    return this.createRelease(
      { ...dataset, currencies: keepNewerRates(dataset.currencies, servedCurrencies) },
      source,
      transaction,
    );
  }

  private async createRelease(
    dataset: Dataset,
    source: ReleaseSource,
    transaction: Transaction,
  ): Promise<DatasetManifest> {
    const manifest = createManifest(dataset);
    for (const name of FILE_NAMES) {
      await this.database.sequelize.query(
        'INSERT INTO dataset_files (hash, json) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        {
          bind: [manifest.fileHashes[name], JSON.stringify(dataset[name])],
          transaction,
        },
      );
    }
    await this.database.datasetReleases.create(
      { ...source, format: DATASET_FORMAT, manifest },
      { transaction },
    );
    return manifest;
  }
}
