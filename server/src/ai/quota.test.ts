import { describe, expect, it, onTestFinished, beforeEach } from 'vitest';
import { buildBulletFacts, postBullet } from '../../test/aiFactories.ts';
import { FAITHFUL_REPLY, getQuota, useAiTestServer } from '../../test/aiTestServer.ts';
import { buildProfile } from '../../test/factories.ts';
import { openDatabase } from '../database/openDatabase.ts';
import { findQuota } from './quota.ts';
import { confirmReservation, reserveDraft } from './reservations.ts';

const { server, aiClient } = useAiTestServer();

const getDependenciesAt = time => ({
  ...server.getDependencies(),
  getCurrentTime: () => new Date(time),
});
const reserve = (user, id, dependencies = server.getDependencies()) =>
  reserveDraft({ userId: user.id, id, kind: 'bullet', facts: {} }, dependencies);
const postConcurrently = (client, requestCount) =>
  Promise.all(Array.from({ length: requestCount }, () => postBullet(client)));
const countDelivered = responses => responses.filter(({ status }) => status === 200).length;
const grantPro = user =>
  server
    .getDependencies()
    .database.entitlements.create({ userId: user.id, expiresAt: new Date('2099-01-01') });
const setTimeZone = (client, timeZone) =>
  client
    .put('/sync/profile/me')
    .send({ data: buildProfile({ timeZone }), updatedAt: new Date().toISOString() })
    .expect(200);

async function deliverAt(user, time) {
  const dependencies = getDependenciesAt(time);
  await confirmReservation(await reserve(user, time, dependencies), dependencies);
}

describe('limits', () => {
  it('delivers exactly 5 of 50 concurrent requests to a free user', async () => {
    const { client } = await server.signIn();
    expect(countDelivered(await postConcurrently(client, 50))).toBe(5);
  });

  it('delivers exactly 100 of 110 concurrent requests to a Pro user', async () => {
    const { client, user } = await server.signIn();
    await grantPro(user);
    expect(countDelivered(await postConcurrently(client, 110))).toBe(100);
  });

  it('reserves exactly 5 across two connection pools', async () => {
    const { user } = await server.signIn();
    const first = server.getDependencies();
    const second = { ...first, database: await openDatabase(first.config.DATABASE_URL) };
    onTestFinished(() => second.database.sequelize.close());
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) =>
        reserve(user, `${index}`, index % 2 ? first : second),
      ),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it('answers ai_quota_exceeded after the last draft', async () => {
    const { client } = await server.signIn();
    await postConcurrently(client, 5);
    expect((await postBullet(client)).body.error.code).toBe('ai_quota_exceeded');
  });

  it('answers rate_limited while pending requests hold the remaining quota', async () => {
    const { client, user } = await server.signIn();
    for (const id of 'abcde') await reserve(user, id);
    expect((await postBullet(client)).body.error.code).toBe('rate_limited');
  });

  it('counts nothing for the reservations of a crashed server', async () => {
    const { client, user } = await server.signIn();
    for (const id of 'abcde') await reserve(user, id);
    server.advanceClock(35_000);
    expect(countDelivered(await postConcurrently(client, 5))).toBe(5);
  });
});

describe('periods', () => {
  it.each([
    ['free', 'America/Chicago', '2027-02-01T05:59:00.000Z', '2027-02-01T06:00:00.000Z'],
    ['free', 'America/Chicago', '2027-03-05T00:00:00.000Z', '2027-04-01T05:00:00.000Z'],
    ['pro', 'Asia/Kolkata', '2027-01-10T19:00:00.000Z', '2027-01-11T18:30:00.000Z'],
    ['pro', 'Europe/Berlin', '2027-03-28T00:30:00.000Z', '2027-03-28T22:00:00.000Z'],
  ])('resets a %s quota used in %s at %s at %s', async (tier, timeZone, usedAt, resetsAt) => {
    const { client, user } = await server.signIn();
    await setTimeZone(client, timeZone);
    if (tier === 'pro') await grantPro(user);
    await deliverAt(user, usedAt);
    const before = await findQuota(user.id, getDependenciesAt(Date.parse(resetsAt) - 1));
    const after = await findQuota(user.id, getDependenciesAt(resetsAt));
    expect(before).toMatchObject({ remaining: before.limit - 1, resetsAt });
    expect(after.remaining).toBe(after.limit);
  });

  it('refunds nothing after a change to a time zone with a later midnight', async () => {
    const { client, user } = await server.signIn();
    await grantPro(user);
    await deliverAt(user, '2027-01-10T01:00:00.000Z');
    await setTimeZone(client, 'America/Chicago');
    const quota = await findQuota(user.id, getDependenciesAt('2027-01-10T07:00:00.000Z'));
    expect(quota.remaining).toBe(99);
  });
});

describe('a repeated requestId', () => {
  let client;
  const postAgain = facts => postBullet(client, { requestId: 'repeated', facts });

  beforeEach(async () => {
    ({ client } = await server.signIn());
  });

  it('counts once', async () => {
    await postAgain();
    expect((await postAgain()).body.quota.remaining).toBe(4);
  });

  it('counts once when it succeeds after a failure', async () => {
    aiClient.requestReply.mockRejectedValueOnce(new Error('Failure'));
    await postAgain().expect(500);
    expect((await postAgain()).body.quota.remaining).toBe(4);
  });

  it('stays counted when the redelivery fails', async () => {
    await postAgain();
    aiClient.requestReply.mockRejectedValueOnce(new Error('Failure'));
    await postAgain().expect(500);
    expect((await getQuota(client)).remaining).toBe(4);
  });

  it('is redelivered with no quota left', async () => {
    await postConcurrently(client, 4);
    await postAgain();
    expect((await postAgain()).status).toBe(200);
  });

  it('is delivered at most twice', async () => {
    await postAgain();
    await postAgain();
    expect((await postAgain()).body.error.code).toBe('ai_request_conflict');
  });

  it('is refused with different facts after a delivery', async () => {
    await postAgain();
    const { body } = await postAgain(buildBulletFacts({ bullet: 'Led a team' }));
    expect(body.error.code).toBe('ai_request_conflict');
  });

  it('supersedes a pending attempt', async () => {
    let retry;
    aiClient.requestReply.mockImplementationOnce(async () => {
      retry = await postAgain();
      return FAITHFUL_REPLY;
    });
    expect((await postAgain()).status).toBe(409);
    expect(retry.body.quota.remaining).toBe(4);
  });
});
