import { createHash } from 'node:crypto';
import { createTestDevice } from '../../../test/createTestDevice';
import { buildFixtureDataset } from '../../../test/fixtureDataset';
import { buildCity, buildCurrency } from '../../../test/fixtureLocations';
import { buildErrorResponse } from '../../../test/httpStub';
import { ApiClient } from '../../api/ApiClient';
import { bundledDataset, findManifest } from '../../services/bundledDataset';
import { createRuntime } from '../createRuntime';
import { DatasetStore } from './DatasetStore';

const bundledManifest = findManifest(bundledDataset);
const newFiles = {
  cities: [buildCity({ name: 'New Chicago' })],
  currencies: [buildCurrency({ name: 'New Dollar' })],
};

function serveFiles(device, files, manifestOverrides = {}) {
  const hashes = Object.fromEntries(
    Object.entries(files).map(([name, content]) => [
      name,
      createHash('md5').update(JSON.stringify(content)).digest('hex'),
    ]),
  );
  device.handlers['GET /dataset'] = ({ url }) => ({
    data:
      url === '/dataset'
        ? {
            ...bundledManifest,
            fileHashes: { ...bundledManifest.fileHashes, ...hashes },
            ...manifestOverrides,
          }
        : files[url.split('/')[2]],
  });
}

async function launch(device, manifest = bundledManifest) {
  const store = new DatasetStore(
    new ApiClient(device.services, jest.fn()),
    device.services,
    manifest,
  );
  await store.refresh();
  return store;
}

const listDownloadedNames = device => device.requests.flatMap(({ url }) => url.split('/')[2] ?? []);

let device;
beforeEach(() => {
  device = createTestDevice();
});

test('downloads nothing when the server has the bundled version', async () => {
  serveFiles(device, {});
  const store = await launch(device);
  expect(device.requests.map(({ route }) => route)).toEqual(['GET /dataset']);
  expect(store.getDataset()).toBe(bundledDataset);
});

test('downloads only the changed file, and only once', async () => {
  serveFiles(device, { currencies: newFiles.currencies });
  await launch(device);
  const store = await launch(device);
  expect(listDownloadedNames(device)).toEqual(['currencies']);
  expect(store.getDataset().currencies).toEqual(newFiles.currencies);
  expect(store.getDataset().cities).toBe(bundledDataset.cities);
});

test('uses a stored download when it launches offline', async () => {
  serveFiles(device, newFiles);
  await launch(device);
  device.behaviors.network = 'offline';
  expect((await launch(device)).getDataset().cities).toEqual(newFiles.cities);
});

test.each([
  ['a failed request', buildErrorResponse(500, 'internal_error')],
  ['an invalid file', { data: [{ code: 'dollar' }] }],
])('swaps no file after %s', async (_name, response) => {
  serveFiles(device, newFiles);
  device.handlers['GET /dataset/currencies'] = () => response;
  expect((await launch(device)).getDataset()).toBe(bundledDataset);
  expect(device.memory.values.size).toBe(0);
});

test('keeps the bundle when the storage fails, and updates at the next refresh', async () => {
  serveFiles(device, newFiles);
  device.behaviors.storage = 'unreadable';
  const store = await launch(device);
  expect(store.getDataset()).toBe(bundledDataset);

  delete device.behaviors.storage;
  await store.refresh();
  expect(store.getDataset().cities).toEqual(newFiles.cities);
});

test('ignores a format that it cannot read', async () => {
  serveFiles(device, newFiles, { format: bundledManifest.format + 1 });
  await launch(device);
  expect(listDownloadedNames(device)).toEqual([]);
});

test('takes newer rates, but not older statistics, from the server', async () => {
  serveFiles(device, newFiles, { statisticsMonth: '2020-01' });
  await launch(device);
  expect(listDownloadedNames(device)).toEqual(['currencies']);
});

test('discards the downloads when an app update brings another bundle', async () => {
  serveFiles(device, newFiles);
  await launch(device);
  const store = await launch(device, {
    ...bundledManifest,
    version: 'f'.repeat(32),
    statisticsMonth: '2099-01',
    ratesDate: '2099-01-01',
  });
  expect(store.getDataset()).toBe(bundledDataset);
  expect([...device.memory.values.keys()]).toEqual(['dataset:index']);
});

test('uses the bundle when a stored chunk is missing', async () => {
  serveFiles(device, newFiles);
  await launch(device);
  device.memory.values.delete([...device.memory.values.keys()].at(-1));
  device.behaviors.network = 'offline';
  expect((await launch(device)).getDataset()).toBe(bundledDataset);
});

test('stores a large file in values of at most 1 MB', async () => {
  const cities = [buildCity({ name: '東𠮷'.repeat(400_000) })];
  serveFiles(device, { cities });
  await launch(device);
  for (const value of device.memory.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
  }
  expect((await launch(device)).getDataset().cities[0].name === cities[0].name).toBe(true);
});

test('shares one request between concurrent refreshes', async () => {
  serveFiles(device, {});
  const { datasetStore } = await createRuntime(device.services);
  await Promise.all([datasetStore.refresh(), datasetStore.refresh()]);
  expect(device.requests).toHaveLength(1);
});

test('never replaces a dataset other than the bundled one', async () => {
  const fixtureDevice = createTestDevice({ bundledDataset: buildFixtureDataset() });
  serveFiles(fixtureDevice, newFiles);
  const { datasetStore } = await createRuntime(fixtureDevice.services);
  await datasetStore.refresh();
  expect(datasetStore.getDataset()).toBe(fixtureDevice.services.bundledDataset);
});
