import { randomUUID } from 'node:crypto';
import axios from 'axios';
import getPort from 'get-port';
import { readLatestCode, signInOverHttp } from '../../dev/devServerClient';
import { startApiServer, type ApiServerProcess } from '../../dev/startApiServer.mts';
import { createEmail, expect, test } from '../support/app';

const CODES_PER_EMAIL = 5;
let servers: ApiServerProcess[];

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const environment = {
    DATABASE_URL: process.env.E2E_DATABASE_URL,
    CODES_PER_EMAIL_PER_HOUR: String(CODES_PER_EMAIL),
    LOG_LEVEL: 'silent',
  };
  servers = await Promise.all([1, 2].map(async () => startApiServer(await getPort(), environment)));
});

test.afterAll(() => Promise.all(servers.map(server => server.stop())));

/** Sends the requests at once, alternating between the processes. */
function postConcurrently(
  requestCount: number,
  path: string,
  createBody: () => object,
  client = axios.create(),
) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      client.post(`${servers[index % 2].url}${path}`, createBody(), { validateStatus: null }),
    ),
  );
}

test('two processes allow five attempts at a code in total', async () => {
  const email = createEmail();
  await axios.post(`${servers[0].url}/auth/request-code`, { email });
  const code = (await readLatestCode(servers[0].url, email)) === '000000' ? '000001' : '000000';

  const responses = await postConcurrently(20, '/auth/verify', () => ({ email, code }));

  // The fifth wrong attempt already reports that the code is void.
  expect(responses.filter(({ data }) => data.error.code === 'code_incorrect')).toHaveLength(4);
});

test('two processes share one rate limit', async () => {
  const email = createEmail();
  const responses = await postConcurrently(20, '/auth/request-code', () => ({ email }));
  expect(responses.filter(({ status }) => status === 204)).toHaveLength(CODES_PER_EMAIL);
});

test('two processes deliver a free user exactly five AI drafts', async () => {
  const client = await signInOverHttp(servers[0].url, createEmail());
  const facts = {
    bullet: 'Was in charge of 12 nurses',
    role: 'Nurse',
    org: 'Clinic',
    suppliedNumber: null,
  };

  const responses = await postConcurrently(
    50,
    '/ai/bullet',
    () => ({ requestId: randomUUID(), facts }),
    client,
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
});
