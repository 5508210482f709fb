import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { useTestServer } from './testServer.ts';

// The fixture is a dump of release 1.0.0. It never changes: a later release must migrate it.
const dump = readFileSync('test/fixtures/database-1.0.0.sql', 'utf8');
const EMAIL = 'pro@worthdial.test';
const server = useTestServer({ initialSql: dump });

it('serves every stored record', async () => {
  const { client } = await server.signIn(EMAIL);
  const { body } = await client.get('/sync');
  expect(body.records).toHaveLength(dump.match(/^INSERT INTO public\.records /gm).length);
});

it('accepts every stored record again', async () => {
  const { client } = await server.signIn(EMAIL);
  const { body } = await client.get('/sync');
  const responses = await Promise.all(
    body.records.map(({ type, id, data, updatedAt }) =>
      client.put(`/sync/${type}/${id}`).send({ data, updatedAt }),
    ),
  );
  expect(responses.map(response => response.body.record)).toEqual(body.records);
});

it('keeps the entitlement', async () => {
  const { user } = await server.signIn(EMAIL);
  expect(await server.getDependencies().database.entitlements.findByPk(user.id)).toMatchObject({
    plan: 'annual',
  });
});
