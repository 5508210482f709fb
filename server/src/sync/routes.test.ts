import { expect, it } from 'vitest';
import { buildProfile } from '../../test/factories.ts';
import { useTestServer } from '../../test/testServer.ts';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-02T00:00:00.000Z';
const server = useTestServer();
const pushProfile = (client, data, updatedAt = EARLIER) =>
  client.put('/sync/profile/me').send({ data, updatedAt });
const pullRecords = async (client, since = 0) =>
  (await client.get('/sync').query({ since }).expect(200)).body;

it('returns a pushed record to another device of the account', async () => {
  const first = await server.signIn();
  await pushProfile(first.client, buildProfile()).expect(200);
  const second = await server.signIn(first.user.email);
  expect((await pullRecords(second.client)).records).toMatchObject([
    { type: 'profile', data: buildProfile() },
  ]);
});

it('isolates the records of two accounts that use the same id', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  await pushProfile(owner.client, buildProfile());
  await pushProfile(other.client, null, LATER);
  expect((await pullRecords(owner.client)).records).toMatchObject([{ data: buildProfile() }]);
  expect((await pullRecords(other.client)).records).toMatchObject([{ data: null }]);
});

it('answers a stale write with the winning version', async () => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile({ title: 'Newer' }), LATER);
  const { body } = await pushProfile(client, buildProfile({ title: 'Older' }), EARLIER);
  expect(body.record.data.title).toBe('Newer');
});

it.each([
  ['Alpha', 'Beta'],
  ['Beta', 'Alpha'],
])('breaks a tie independently of the order %s, %s', async (firstTitle, secondTitle) => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile({ title: firstTitle }));
  const { body } = await pushProfile(client, buildProfile({ title: secondTitle }));
  expect(body.record.data.title).toBe('Beta');
});

it('prefers a deletion in a tie', async () => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile());
  expect((await pushProfile(client, null)).body.record.data).toBeNull();
});

it('returns an edited record after the cursor of its previous version', async () => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile());
  const { cursor } = await pullRecords(client);
  await pushProfile(client, buildProfile({ title: 'Edited' }), LATER);
  expect((await pullRecords(client, cursor)).records).toMatchObject([
    { data: { title: 'Edited' } },
  ]);
});

it('keeps the cursor when nothing changed', async () => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile());
  const { cursor } = await pullRecords(client);
  expect(await pullRecords(client, cursor)).toMatchObject({ records: [], cursor });
});

it('bounds a future timestamp', async () => {
  const { client } = await server.signIn();
  const { body } = await pushProfile(client, buildProfile(), '2999-01-01T00:00:00.000Z');
  expect(Date.parse(body.record.updatedAt) - Date.parse(body.serverTime)).toBe(60_000);
});

it('stores fields that the server does not know', async () => {
  const { client } = await server.signIn();
  await pushProfile(client, buildProfile({ futureField: [1] }));
  expect((await pullRecords(client)).records[0].data.futureField).toEqual([1]);
});

it('pages through every record of concurrent writers', async () => {
  const { client } = await server.signIn();
  const body = { data: { month: '2026-01' }, updatedAt: EARLIER };
  await Promise.all(
    Array.from({ length: 210 }, (_, index) =>
      client.put(`/sync/estimateUsage/${index}`).send(body),
    ),
  );
  const firstPage = await pullRecords(client);
  const secondPage = await pullRecords(client, firstPage.cursor);
  expect([firstPage, secondPage].map(page => [page.records.length, page.hasMore])).toEqual([
    [200, true],
    [10, false],
  ]);
});

it('refuses to delete a usage record', async () => {
  const { client } = await server.signIn();
  expect(
    (await client.put('/sync/estimateUsage/1').send({ data: null, updatedAt: LATER })).status,
  ).toBe(400);
});

it.each([
  ['a short title', buildProfile({ title: 'x' }), EARLIER, 'data.title'],
  ['NUL', buildProfile({ title: 'a\0b' }), EARLIER, 'data.title'],
  ['a lone surrogate', buildProfile({ title: 'a\ud800b' }), EARLIER, 'data.title'],
  ['zero pay', buildProfile({ currentBase: '0.00' }), EARLIER, 'data.currentBase'],
  ['31 February', buildProfile(), '2026-02-31T00:00:00.000Z', 'updatedAt'],
])('names the field that contains %s', async (_name, data, updatedAt, expectedField) => {
  const { client } = await server.signIn();
  const { status, body } = await pushProfile(client, data, updatedAt);
  expect([status, body.error.field]).toEqual([400, expectedField]);
});

it('refuses an oversized body', async () => {
  const { client } = await server.signIn();
  const { body } = await pushProfile(client, buildProfile({ padding: 'x'.repeat(600_000) }));
  expect(body.error.code).toBe('body_too_large');
});

it('ends a page after about 1 MB', async () => {
  const { client } = await server.signIn();
  const body = { data: buildProfile({ padding: 'x'.repeat(400_000) }), updatedAt: EARLIER };
  for (const id of [1, 2, 3, 4]) await client.put(`/sync/profile/${id}`).send(body);
  const page = await pullRecords(client);
  expect([page.records.length, page.hasMore]).toEqual([3, true]);
});

async function createFullAccount() {
  const { client, user } = await server.signIn();
  await pushProfile(client, buildProfile());
  await server
    .getDependencies()
    .database.sequelize.query('UPDATE users SET record_count = 50000 WHERE id = $1', {
      bind: [user.id],
    });
  return client;
}

it('refuses a new record past the account limit', async () => {
  const client = await createFullAccount();
  const { body } = await client
    .put('/sync/profile/other')
    .send({ data: buildProfile(), updatedAt: LATER });
  expect(body.error.code).toBe('record_limit_exceeded');
});

it('accepts an edit at the account limit', async () => {
  expect(
    (await pushProfile(await createFullAccount(), buildProfile({ title: 'Edited' }), LATER)).status,
  ).toBe(200);
});
