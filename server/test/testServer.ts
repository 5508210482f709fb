import { randomUUID } from 'node:crypto';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createDevConfig } from '../dev/devConfig.ts';
import { createTemporaryDatabase } from '../dev/localDatabase.ts';
import { startLocalInbox, type LocalInbox } from '../dev/localInbox.ts';
import { createApp } from '../src/createApp.ts';
import { createDependencies } from '../src/createDependencies.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { startServer, type RunningServer } from '../src/startServer.ts';

export const createEmail = () => `${randomUUID()}@example.com`;

async function runSql(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** Runs one server on its own database and SMTP inbox for the calling test file. */
export function useTestServer({
  environment = {},
  overrides = {},
  initialSql,
}: {
  environment?: Record<string, string>;
  overrides?: Partial<Dependencies>;
  initialSql?: string;
} = {}) {
  let clockOffsetMs = 0;
  let inbox: LocalInbox;
  let server: RunningServer;
  let dependencies: Dependencies;
  let dropDatabase: () => Promise<void>;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    dropDatabase = database.drop;
    if (initialSql) await runSql(database.url, initialSql);
    inbox = await startLocalInbox();
    const config = createDevConfig({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      PORT: '0',
      LOG_LEVEL: 'silent',
      ...environment,
    });
    dependencies = {
      ...(await createDependencies(config)),
      getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
      ...overrides,
    };
    server = await startServer(createApp(dependencies), dependencies);
  });
  beforeEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(async () => {
    await server.stop();
    await inbox.stop();
    await dropDatabase();
  });

  const createClient = () => supertest.agent(server.url);

  async function requestCode(email: string) {
    await createClient().post('/auth/request-code').send({ email }).expect(204);
    return inbox.messages.find(message => message.to === email.trim().toLowerCase())?.code ?? '';
  }

  async function signIn(email = createEmail()) {
    const code = await requestCode(email);
    const { body } = await createClient().post('/auth/verify').send({ email, code }).expect(200);
    return {
      user: body.user,
      tokens: body.tokens,
      client: createClient().auth(body.tokens.accessToken, { type: 'bearer' }),
    };
  }

  return {
    createClient,
    requestCode,
    signIn,
    getDependencies: () => dependencies,
    advanceClock: (durationMs: number) => {
      clockOffsetMs += durationMs;
    },
  };
}
