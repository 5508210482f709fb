import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { useTestServer } from './testServer.ts';

const document = JSON.parse(readFileSync('openapi.json', 'utf8'));
const server = useTestServer();

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

const resolveSchema = schema =>
  schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
const getBodySchema = operation => operation.requestBody?.content['application/json']?.schema;
const nestDeeply = depth => `${'['.repeat(depth)}${']'.repeat(depth)}`;

/** JSON texts of the wrong type or of an extreme size for any top-level field. */
const INVALID_JSON_VALUES = [
  '[[null]]',
  '-1e999',
  JSON.stringify(`\0${'x'.repeat(100_000)}`),
  JSON.stringify(Array(20_000).fill(0)),
  nestDeeply(20_000),
];
const INVALID_PARAMETER_VALUES = ['%00', '%E0%A4%A', "-1'%20", '9'.repeat(4000)];

async function sendRequest(operation, { parameterValue = 'profile', body = undefined, client }) {
  const queryNames = operation.parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => name);
  const query = queryNames.map(name => `${name}=${parameterValue}`).join('&');
  const url = `${operation.path.replace(/\{\w+\}/g, parameterValue)}?${query}`;
  return (await client[operation.method](url).type('json').send(body)).status;
}

const listNonClientErrors = statuses => statuses.filter(status => status < 400 || status >= 500);

const hasInput = operation =>
  operation.security.length > 0 || operation.parameters.length > 0 || getBodySchema(operation);

describe.each(operations.filter(hasInput))('$method $path', operation => {
  if (operation.security.length > 0) {
    it('refuses a request without a token', async () => {
      expect(await sendRequest(operation, { client: server.createClient() })).toBe(401);
    });
  }

  if (operation.parameters.length > 0) {
    it('answers invalid parameters with 4xx', async () => {
      const { client } = await server.signIn();
      const statuses = await Promise.all(
        INVALID_PARAMETER_VALUES.map(parameterValue =>
          sendRequest(operation, { client, parameterValue }),
        ),
      );
      expect(listNonClientErrors(statuses)).toEqual([]);
    });
  }

  if (getBodySchema(operation)) {
    it('answers invalid bodies with 4xx', async () => {
      const { client } = await server.signIn();
      const fieldNames = Object.keys(
        resolveSchema(getBodySchema(operation)).properties ?? { value: {} },
      );
      const bodies = [
        '',
        '{',
        'null',
        '{}',
        ...INVALID_JSON_VALUES,
        ...INVALID_JSON_VALUES.map(
          value => `{${fieldNames.map(name => `"${name}":${value}`).join(',')}}`,
        ),
      ];
      const statuses = [];
      for (const body of bodies) statuses.push(await sendRequest(operation, { client, body }));
      expect(listNonClientErrors(statuses)).toEqual([]);
    });
  }
});

const recordTypes = document.paths['/sync/{type}/{id}'].put.parameters.find(
  ({ name }) => name === 'type',
).schema.enum;

it.each(recordTypes)('answers invalid %s data with 4xx', async type => {
  const { client } = await server.signIn();
  const schemaName = `${type[0].toUpperCase()}${type.slice(1)}`;
  const statuses = [];
  for (const name of Object.keys(document.components.schemas[schemaName].properties)) {
    for (const value of INVALID_JSON_VALUES) {
      const body = `{"updatedAt":"2026-01-01T00:00:00.000Z","data":{"${name}":${value}}}`;
      statuses.push((await client.put(`/sync/${type}/1`).type('json').send(body)).status);
    }
  }
  expect(listNonClientErrors(statuses)).toEqual([]);
});
