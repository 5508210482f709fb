import { expect, it } from 'vitest';
import { buildProfile } from '../test/factories.ts';
import { useTestServer } from '../test/testServer.ts';
import { parseConfig } from './config.ts';
import { createMigrator } from './database/migrations.ts';
import { createLogger } from './logger.ts';

const logLines = [];
const server = useTestServer({
  overrides: { logger: createLogger('info', { write: line => logLines.push(line) }) },
});

it('reports health', async () => {
  expect((await server.createClient().get('/health')).body).toEqual({ status: 'ok' });
});

it('answers malformed JSON with invalid_request', async () => {
  const { body } = await server.createClient().post('/auth/verify').type('json').send('{"email":');
  expect(body.error.code).toBe('invalid_request');
});

it('logs no email, token or pay', async () => {
  const { client, user, tokens } = await server.signIn();
  const data = buildProfile({ currentBase: '93617.25' });
  await client
    .put('/sync/profile/me')
    .send({ data, updatedAt: new Date().toISOString() })
    .expect(200);
  const log = logLines.join('');
  expect(log).toContain('/auth/verify');
  expect(
    [user.email, tokens.accessToken, '93617.25'].filter(secret => log.includes(secret)),
  ).toEqual([]);
});

it('names each missing configuration variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL is required; TOKEN_SECRET is required/);
});

it('reverts and reapplies every migration', async () => {
  const { sequelize } = server.getDependencies().database;
  const migrator = createMigrator(sequelize);
  await migrator.down({ to: 0 });
  const remainingTables = await sequelize.getQueryInterface().showAllTables();
  await migrator.up();
  expect(remainingTables).toEqual(['migrations']);
});
