import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { ApiError } from '../http/errors.ts';
import { BenchmarkQuery, BenchmarkRow, findBenchmark } from './benchmarks.ts';
import { CitiesFile, City } from './files/cities.ts';
import { CurrenciesFile, Currency } from './files/currencies.ts';
import { Occupation } from './files/occupations.ts';
import { Dataset } from './schema.ts';

const getBenchmark = defineEndpoint({
  operationId: 'getBenchmark',
  summary: 'Get the pay percentiles of an occupation code (`titleKey`) at a level in a city',
  method: 'get',
  path: '/benchmarks',
  access: 'public',
  query: BenchmarkQuery,
  result: BenchmarkRow,
  handle({ query }, { dataset }) {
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
  handle: (_input, { dataset }) => ({ cities: dataset.cities }),
});

const listRates = defineEndpoint({
  operationId: 'listRates',
  summary: 'List the currencies with their dated exchange rates',
  method: 'get',
  path: '/rates',
  access: 'public',
  result: v.object({ currencies: CurrenciesFile }),
  handle: (_input, { dataset }) => ({ currencies: dataset.currencies }),
});

export const datasetResource: Resource = {
  endpoints: [getBenchmark, listCities, listRates],
  schemas: { BenchmarkRow, City, Currency, Occupation, Dataset },
};
