import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.ts';
import { useTestServer } from '../../test/testServer.ts';
import { runEntitlementCommand } from './runEntitlementCommand.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const getTimestampInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

const buildReceipt = (overrides = {}) =>
  JSON.stringify({
    issuer: 'FakeBilling',
    purchaseId: randomUUID(),
    plan: 'monthly',
    expiresAt: getTimestampInDays(30),
    ...overrides,
  });
const submitReceipt = (client, receipt: string) =>
  client.post('/entitlement/receipts').send({ receipt });
const getEntitlement = async client => (await client.get('/entitlement').expect(200)).body;

describe('with a store', () => {
  const server = useTestServer({ overrides: { receiptVerifier: fakeReceiptVerifier } });

  it('grants Pro until the expiry of a genuine receipt', async () => {
    const { client } = await server.signIn();
    const expiresAt = getTimestampInDays(30);
    const { body } = await submitReceipt(client, buildReceipt({ expiresAt })).expect(200);
    expect(body).toMatchObject({ tier: 'pro', plan: 'monthly', expiresAt });
  });

  it('refuses a forged receipt', async () => {
    const { client } = await server.signIn();
    const { body } = await submitReceipt(client, buildReceipt({ issuer: 'other' })).expect(400);
    expect(body.error.code).toBe('receipt_invalid');
    expect(await getEntitlement(client)).toMatchObject({ tier: 'free' });
  });

  it('grants nothing for an expired receipt', async () => {
    const { client } = await server.signIn();
    const receipt = buildReceipt({ expiresAt: getTimestampInDays(-1) });
    expect((await submitReceipt(client, receipt).expect(200)).body.tier).toBe('free');
  });

  it('answers a replayed receipt with the unchanged entitlement', async () => {
    const { client } = await server.signIn();
    const receipt = buildReceipt();
    const { body: first } = await submitReceipt(client, receipt).expect(200);
    const { body: second } = await submitReceipt(client, receipt).expect(200);
    expect(second).toMatchObject({ tier: 'pro', expiresAt: first.expiresAt });
  });

  it('does not undo a revocation when the receipt is replayed', async () => {
    const { client, user } = await server.signIn();
    const receipt = buildReceipt();
    await submitReceipt(client, receipt).expect(200);
    await runEntitlementCommand(['revoke', user.email], server.getDependencies());
    expect((await submitReceipt(client, receipt).expect(200)).body.tier).toBe('free');
  });

  it('extends Pro when a subscription renews', async () => {
    const { client } = await server.signIn();
    const purchaseId = randomUUID();
    const expiresAt = getTimestampInDays(60);
    await submitReceipt(client, buildReceipt({ purchaseId })).expect(200);
    const { body } = await submitReceipt(client, buildReceipt({ purchaseId, expiresAt }));
    expect(body.expiresAt).toBe(expiresAt);
  });

  it('keeps the later expiry when a shorter purchase follows', async () => {
    const { client } = await server.signIn();
    const expiresAt = getTimestampInDays(365);
    await submitReceipt(client, buildReceipt({ plan: 'annual', expiresAt })).expect(200);
    const { body } = await submitReceipt(client, buildReceipt());
    expect(body).toMatchObject({ plan: 'annual', expiresAt });
  });

  it('refuses the renewal of another account’s purchase', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const purchaseId = randomUUID();
    await submitReceipt(owner.client, buildReceipt({ purchaseId })).expect(200);
    const renewal = buildReceipt({ purchaseId, expiresAt: getTimestampInDays(60) });
    const { body } = await submitReceipt(other.client, renewal).expect(409);
    expect(body.error.code).toBe('receipt_already_claimed');
    expect(await getEntitlement(other.client)).toMatchObject({ tier: 'free' });
  });

  it('gives a purchase to one of several concurrent accounts', async () => {
    const accounts = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
    const receipt = buildReceipt();
    const responses = await Promise.all(
      accounts.map(({ client }) => submitReceipt(client, receipt)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('reports the free tier as soon as the purchase expires', async () => {
    const { client } = await server.signIn();
    const expiresAt = new Date(Date.now() + 60_000).toISOString();
    await submitReceipt(client, buildReceipt({ expiresAt })).expect(200);
    server.advanceClock(60_000);
    expect(await getEntitlement(client)).toMatchObject({ tier: 'free', expiresAt: null });
  });
});

describe('the release server', () => {
  const server = useTestServer();

  it('refuses the receipt that the dev server accepts', async () => {
    const { client } = await server.signIn();
    const { body } = await submitReceipt(client, buildReceipt()).expect(400);
    expect(body.error.code).toBe('receipt_invalid');
  });

  it('accepts no tier from the client', async () => {
    const { client } = await server.signIn();
    const data = { tier: 'pro', plan: 'annual', expiresAt: getTimestampInDays(30) };
    await client.post('/entitlement/receipts').send({ receipt: buildReceipt(), ...data });
    await client.put('/entitlement').send(data);
    await client.put('/sync/entitlement/me').send({ data, updatedAt: new Date().toISOString() });
    expect(await getEntitlement(client)).toMatchObject({ tier: 'free' });
  });

  it('has no dev endpoint that grants Pro', async () => {
    const { client, user } = await server.signIn();
    const grant = { email: user.email, expiresAt: getTimestampInDays(30) };
    expect((await client.post('/dev/grant-pro').send(grant)).status).toBe(404);
  });
});
