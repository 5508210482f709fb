import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildBulletFacts,
  buildScriptFacts,
  buildSummaryFacts,
  buildGuidanceFacts,
  postBullet,
} from '../../test/aiFactories.ts';
import {
  FAITHFUL_REPLY,
  getQuota,
  useAiTestServer,
  waitForAbort,
} from '../../test/aiTestServer.ts';
import { ApiError } from '../http/errors.ts';

const INVENTED_REPLY = { text: 'Led 12 people, sales up 30%' };
const { server, aiClient, findRows } = useAiTestServer();
const getSentFacts = () => aiClient.requestReply.mock.calls[0][0].facts;

it('returns the draft with the remaining quota', async () => {
  const { client } = await server.signIn();
  const { body } = await postBullet(client).expect(200);
  expect(body).toMatchObject({ draft: FAITHFUL_REPLY, quota: { limit: 5, remaining: 4 } });
});

it('requires an access token', async () => {
  expect((await postBullet(server.createClient())).status).toBe(401);
});

describe.each([
  ['an invented fact', 'ai_draft_refused', () => Promise.resolve(INVENTED_REPLY), 2],
  [
    'a reply outside its schema',
    'ai_reply_invalid',
    () => Promise.resolve({ bullet: 'Led a team' }),
    2,
  ],
  [
    'a truncated reply',
    'ai_reply_invalid',
    () => Promise.reject(new ApiError('ai_reply_invalid', 'Truncated')),
    2,
  ],
  [
    'a model server error',
    'ai_unavailable',
    () => Promise.reject(new ApiError('ai_unavailable', 'HTTP 503')),
    1,
  ],
  ['an unexpected error', 'internal_error', () => Promise.reject(new TypeError('Unexpected')), 1],
])('after %s', (_case, code, requestReply, expectedCallCount) => {
  let client;
  let user;
  let response;

  beforeEach(async () => {
    ({ client, user } = await server.signIn());
    aiClient.requestReply.mockImplementation(requestReply);
    response = await postBullet(client);
  });

  it(`answers ${code}`, () => {
    expect(response.body.error.code).toBe(code);
  });

  it(`has made ${expectedCallCount} model calls`, () => {
    expect(aiClient.requestReply).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('records the error code', async () => {
    expect(await findRows(user)).toMatchObject([{ status: 'failed', error: code }]);
  });

  it('uses no quota', async () => {
    expect((await getQuota(client)).remaining).toBe(5);
  });
});

it('delivers the second reply after the first is refused', async () => {
  const { client } = await server.signIn();
  aiClient.requestReply.mockResolvedValueOnce(INVENTED_REPLY);
  expect((await postBullet(client)).body.draft).toEqual(FAITHFUL_REPLY);
});

it('passes the problems of the first reply to the second model call', async () => {
  const { client } = await server.signIn();
  aiClient.requestReply.mockResolvedValueOnce(INVENTED_REPLY);
  await postBullet(client);
  expect(aiClient.requestReply.mock.calls[1][0].previousProblems).toContain(
    '"12" is not in the facts',
  );
});

it('gives both model calls one deadline', async () => {
  const { client } = await server.signIn();
  aiClient.requestReply.mockResolvedValueOnce(INVENTED_REPLY);
  await postBullet(client);
  const [[, firstSignal], [, secondSignal]] = aiClient.requestReply.mock.calls;
  expect(secondSignal).toBe(firstSignal);
});

it('counts nothing after a timeout', async () => {
  const { client, user } = await server.signIn();
  aiClient.timeoutMs = 100;
  aiClient.requestReply.mockImplementation(waitForAbort);
  await postBullet(client).expect(504);
  expect(await findRows(user)).toMatchObject([{ error: 'ai_timeout', deliveryCount: 0 }]);
});

it('counts nothing after the client disconnects', async () => {
  const { client, user } = await server.signIn();
  const request = postBullet(client);
  aiClient.requestReply.mockImplementation((modelRequest, signal) => {
    request.abort();
    return waitForAbort(modelRequest, signal);
  });
  await expect(request).rejects.toThrow();
  await expect
    .poll(() => findRows(user), { timeout: 10_000 })
    .toMatchObject([{ error: 'client_disconnected', deliveryCount: 0 }]);
});

it.each([
  ['bullet', buildBulletFacts(), { text: 'a'.repeat(201) }],
  ['bullet', buildBulletFacts(), { text: ' ' }],
  ['bullet', buildBulletFacts(), { text: 'Led\0' }],
  ['summary', buildSummaryFacts(), { text: 'a'.repeat(601) }],
  ['guidance', buildGuidanceFacts(), { steps: Array(2).fill('Ask') }],
  ['guidance', buildGuidanceFacts(), { steps: Array(6).fill('Ask') }],
])('refuses a %s reply outside its limits (%#)', async (kind, facts, reply) => {
  const { client } = await server.signIn();
  aiClient.requestReply.mockResolvedValue(reply);
  const { body } = await client.post(`/ai/${kind}`).send({ requestId: 'a', facts });
  expect(body.error.code).toBe('ai_reply_invalid');
});

it.each([
  ['bullet', buildBulletFacts({ bullet: 'a'.repeat(601) }), 'facts.bullet'],
  ['bullet', buildBulletFacts({ bullet: 'jo@example.com' }), 'facts.bullet'],
  ['summary', buildSummaryFacts({ experience: [], education: [] }), 'facts'],
  ['script', buildScriptFacts({ anchor: 'as much as possible' }), 'facts.anchor'],
])('refuses invalid %s facts and names the field (%#)', async (kind, facts, field) => {
  const { client } = await server.signIn();
  const { body } = await client.post(`/ai/${kind}`).send({ requestId: 'a', facts });
  expect(body.error).toMatchObject({ code: 'invalid_request', field });
});

it('sends no contact details to the model', async () => {
  const { client } = await server.signIn();
  const facts = buildBulletFacts({ bullet: 'Led team jo@example.com 312-555-0142', phone: '1' });
  await postBullet(client, { facts });
  expect(getSentFacts()).toEqual(buildBulletFacts());
});

it('withholds current pay from the model in a script for an offer', async () => {
  const { client } = await server.signIn();
  const facts = buildScriptFacts({ currentPay: '$93,600' });
  await client.post('/ai/script').send({ requestId: 'a', facts });
  expect(getSentFacts()).toEqual(buildScriptFacts());
});

it('stores neither the facts nor the draft', async () => {
  const { client, user } = await server.signIn();
  await postBullet(client).expect(200);
  expect(JSON.stringify(await findRows(user))).not.toMatch(/team|Northwind/);
});

it('deletes the requests with the account', async () => {
  const { client, user } = await server.signIn();
  await postBullet(client).expect(200);
  await client.delete('/account').expect(204);
  expect(await findRows(user)).toEqual([]);
});
