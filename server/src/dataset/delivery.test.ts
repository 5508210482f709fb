import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { DatasetRepository } from './DatasetRepository.ts';
import { importEcbFile } from './importEcbFile.ts';
import { loadDataset } from './loadDataset.ts';

const NOW = new Date('2099-01-10');
const server = useTestServer();
const bundle = await loadDataset('data');

/** A repository with its own cache, as a command or another server process has. */
const openRepository = () => new DatasetRepository(server.getDependencies().database);
const getManifest = async () => (await server.createClient().get('/dataset').expect(200)).body;
const getRate = async (code: string) =>
  (await server.createClient().get('/rates')).body.currencies.find(
    currency => currency.code === code,
  ).rate;
const importRates = (text: string) =>
  importEcbFile(openRepository(), `${writeTemporaryFiles({ 'rates.csv': text })}/rates.csv`, NOW);
const buildDataset = (agedTo: string) => ({
  ...bundle,
  attributions: [],
  wages: { ...bundle.wages, agedTo },
});

beforeEach(async () => {
  await server.getDependencies().database.datasetReleases.truncate();
  await openRepository().installBundle(bundle);
});

describe('endpoints', () => {
  test.each(['/dataset', '/cities', '/rates'])('%s answers 304 to its ETag', async path => {
    const { headers } = await server.createClient().get(path).expect(200);
    await server.createClient().get(path).set('If-None-Match', headers.etag).expect(304);
  });

  test('a file is served compressed under its hash', async () => {
    const { fileHashes } = await getManifest();
    const { body } = await server
      .createClient()
      .get(`/dataset/currencies/${fileHashes.currencies}`)
      .expect('Content-Encoding', /br|gzip/);
    expect(body).toEqual(bundle.currencies);
  });

  test('a hash that is not served gives 404', async () => {
    await server
      .createClient()
      .get(`/dataset/cities/${'0'.repeat(32)}`)
      .expect(404);
  });
});

describe('importing rates', () => {
  test('a running server replaces its cached rates', async () => {
    await getRate('EUR');
    await importRates('Date,USD\n2099-01-08,1.25');
    expect(await getRate('EUR')).toEqual({ unitsPerUsd: '0.8', date: '2099-01-08' });
  });

  test('a pegged currency follows its anchor', async () => {
    await importRates('Date,USD\n2099-01-08,1.25');
    expect(await getRate('XOF')).toEqual({ unitsPerUsd: '524.7656', date: '2099-01-08' });
  });

  test('no other file changes, so purchasing power stays the same', async () => {
    const { fileHashes } = await getManifest();
    await importRates('Date,USD\n2099-01-08,1.25');
    expect((await getManifest()).fileHashes).toEqual({
      ...fileHashes,
      currencies: expect.not.stringMatching(fileHashes.currencies),
    });
  });

  test.each([
    ['Date,USD\n2099-01-08,x', 'column USD: expected a positive number'],
    ['Date,USD\n2100-01-08,1.25', 'column Date: 2100-01-08 is in the future'],
    ['Date,USD\n2020-01-08,1.25', 'column Date: 2020-01-08 is older than the served rates'],
    ['Date,USD,JPY\n2099-01-08,1.25,17211', 'column JPY: 17211 is too far from the served rate'],
  ])('%j leaves the served dataset untouched', async (text, message) => {
    const manifest = await getManifest();
    await expect(importRates(text)).rejects.toThrow(`rates.csv, row 2, ${message}`);
    expect(await getManifest()).toEqual(manifest);
  });
});

describe('restarting', () => {
  test('the same bundle does not undo a publication', async () => {
    const manifest = await openRepository().publish(buildDataset(bundle.wages.agedTo));
    await openRepository().installBundle(bundle);
    expect(await getManifest()).toEqual(manifest);
  });

  test('an older bundle is not installed', async () => {
    await openRepository().installBundle(buildDataset('2020-01'));
    expect((await getManifest()).statisticsMonth).toBe(bundle.wages.agedTo);
  });

  test('a newer bundle is installed with the imported rates', async () => {
    await importRates('Date,USD\n2099-01-08,1.25');
    await openRepository().installBundle(buildDataset('2098-01'));
    expect(await getManifest()).toMatchObject({
      statisticsMonth: '2098-01',
      ratesDate: '2099-01-08',
    });
  });
});
