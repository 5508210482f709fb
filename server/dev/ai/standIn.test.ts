import { randomUUID } from 'node:crypto';
import express from 'express';
import supertest from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import {
  buildBulletFacts,
  buildGuidanceFacts,
  buildScriptFacts,
  buildSummaryFacts,
  postBullet,
} from '../../test/aiFactories.ts';
import { useTestServer } from '../../test/testServer.ts';
import { createAiStandIn } from './standIn.ts';

let standIn;
const server = useTestServer({
  overrides: { getAiClient: userId => standIn.dependencies.getAiClient(userId) },
});
const putSettings = settings =>
  supertest(express().use(standIn.controlRouter))
    .put('/')
    .send({ delayMs: 0, ...settings });

beforeEach(async () => {
  standIn = createAiStandIn(server.getDependencies());
  await putSettings({}).expect(204);
});

const swissMarket = {
  p25: 'CHF\u00a080’000',
  p50: 'CHF\u00a0100’000',
  p75: 'CHF\u00a0121’000',
  p90: 'CHF\u00a0150’000',
};
const requests = [
  ['summary', buildSummaryFacts(), 'Data Analyst with 8 years of experience'],
  ['summary', buildSummaryFacts({ experience: [] }), 'BSc Economics'],
  ['bullet', buildBulletFacts({ suppliedNumber: '12 people' }), 'Led a team of 12 people'],
  ['script', buildScriptFacts(), 'a base salary of $121,000'],
  ['script', buildScriptFacts({ isOfferAtOrAboveP75: true }), 'focus on the rest'],
  ['script', buildScriptFacts({ purpose: 'raise', currentPay: '$93,600' }), "I'm asking for"],
  ['script', buildScriptFacts({ anchor: swissMarket.p75, market: swissMarket }), swissMarket.p75],
  [
    'script',
    buildScriptFacts({ competingOffer: { company: 'Fabrikam', base: '$112,000' } }),
    'Fabrikam',
  ],
  ['guidance', buildGuidanceFacts(), 'Learn Python'],
  ['guidance', buildGuidanceFacts({ gap: null, suggestedSkills: [] }), 'already ahead'],
];

it.each(requests)('writes %s %# from the facts', async (kind, facts, expectedText) => {
  const { client } = await server.signIn();
  const { body } = await client.post(`/ai/${kind}`).send({ requestId: randomUUID(), facts });
  expect(JSON.stringify(body)).toContain(expectedText);
});

it.each([
  ['summary', buildSummaryFacts()],
  ['bullet', buildBulletFacts()],
  ['script', buildScriptFacts()],
  ['guidance', buildGuidanceFacts()],
])('invents a number in a %s, which the fact check refuses', async (kind, facts) => {
  const { client } = await server.signIn();
  await putSettings({ behavior: 'invent' });
  const { body } = await client.post(`/ai/${kind}`).send({ requestId: randomUUID(), facts });
  expect(body.error.code).toBe('ai_draft_refused');
});

it('applies the settings of an account to that account only', async () => {
  const [failing, other] = [await server.signIn(), await server.signIn()];
  await putSettings({ email: failing.user.email, behavior: 'fail' }).expect(204);
  expect((await postBullet(failing.client)).status).toBe(503);
  expect((await postBullet(other.client)).status).toBe(200);
});

it('times out a hang after timeoutMs', async () => {
  const { client, user } = await server.signIn();
  await putSettings({ email: user.email, behavior: 'hang', timeoutMs: 50 });
  expect((await postBullet(client)).body.error.code).toBe('ai_timeout');
});

it('refuses an unknown behavior', async () => {
  expect((await putSettings({ behavior: 'unknown' })).body.error.field).toBe('behavior');
});
