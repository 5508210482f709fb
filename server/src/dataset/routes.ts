import { promisify } from 'node:util';
import compression from 'compression';
import type { Request, Response } from 'express';
import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { ApiError } from '../http/errors.ts';
import { BenchmarkQuery, BenchmarkRow, findBenchmark } from './benchmarks.ts';
import { Attribution } from './files/attributions.ts';
import { CitiesFile, City } from './files/cities.ts';
import { CurrenciesFile, Currency } from './files/currencies.ts';
import { Occupation } from './files/occupations.ts';
import { ContentHash, DatasetManifest } from './manifest.ts';
import { Dataset, FileName } from './schema.ts';

const REVALIDATE = 'public, no-cache';
const IMMUTABLE = 'public, max-age=31536000, immutable';

const enableCompression = promisify<Request, Response>(compression());

/** Express answers 304 when the request's If-None-Match holds the ETag. */
async function prepareCacheableResponse(
  { request, response }: { request: Request; response: Response },
  hash: string,
  cacheControl: string,
): Promise<void> {
  // The tag is weak, because the bytes depend on the content encoding.
  response.set({ ETag: `W/"${hash}"`, 'Cache-Control': cacheControl });
  await enableCompression(request, response);
}

const getBenchmark = defineEndpoint({
  operationId: 'getBenchmark',
  summary: 'Get the pay percentiles of an occupation code (`titleKey`) at a level in a city',
  method: 'get',
  path: '/benchmarks',
  access: 'public',
  query: BenchmarkQuery,
  result: BenchmarkRow,
  async handle({ query }, { datasets }) {
    const { dataset } = await datasets.getServed();
    const row = findBenchmark(dataset, query);
    if (!row)
      throw new ApiError(
        'not_found',
        `No benchmark for titleKey ${query.titleKey} in cityId ${query.cityId}`,
      );
    return row;
  },
});

const listCities = defineEndpoint({
  operationId: 'listCities',
  summary: 'List the cities with their price parities',
  method: 'get',
  path: '/cities',
  access: 'public',
  result: v.object({ cities: CitiesFile }),
  async handle(input, { datasets }) {
    const { manifest, dataset } = await datasets.getServed();
    await prepareCacheableResponse(input, manifest.fileHashes.cities, REVALIDATE);
    return { cities: dataset.cities };
  },
});

const listRates = defineEndpoint({
  operationId: 'listRates',
  summary: 'List the currencies with their dated exchange rates',
  method: 'get',
  path: '/rates',
  access: 'public',
  result: v.object({ currencies: CurrenciesFile }),
  async handle(input, { datasets }) {
    const { manifest, dataset } = await datasets.getServed();
    await prepareCacheableResponse(input, manifest.fileHashes.currencies, REVALIDATE);
    return { currencies: dataset.currencies };
  },
});

const getDatasetManifest = defineEndpoint({
  operationId: 'getDatasetManifest',
  summary: 'Get the version, dates and file hashes of the served dataset',
  method: 'get',
  path: '/dataset',
  access: 'public',
  result: DatasetManifest,
  async handle(input, { datasets }) {
    const { manifest } = await datasets.getServed();
    await prepareCacheableResponse(input, manifest.version, REVALIDATE);
    return manifest;
  },
});

const getDatasetFile = defineEndpoint({
  operationId: 'getDatasetFile',
  summary: 'Get the property `name` of the served `Dataset`, by its hash in the manifest',
  method: 'get',
  path: '/dataset/{name}/{hash}',
  access: 'public',
  params: v.object({ name: FileName, hash: ContentHash }),
  result: v.unknown(),
  async handle(input, { datasets }) {
    const { name, hash } = input.params;
    const { manifest, dataset } = await datasets.getServed();
    if (manifest.fileHashes[name] !== hash) {
      throw new ApiError('not_found', `The served ${name} file does not have the hash ${hash}`);
    }
    await prepareCacheableResponse(input, hash, IMMUTABLE);
    return dataset[name];
  },
});

export const datasetResource: Resource = {
  endpoints: [getBenchmark, listCities, listRates, getDatasetManifest, getDatasetFile],
  schemas: { Attribution, BenchmarkRow, City, Currency, Occupation, Dataset, DatasetManifest },
};
