import { randomUUID } from 'node:crypto';
import { QueryTypes } from 'sequelize';
import { expect, it } from 'vitest';
import { buildProfile } from '../../test/factories.ts';
import { useTestServer } from '../../test/testServer.ts';
import { computeKeyedHash } from '../auth/keyedHash.ts';

/** A new table must cascade from `users`, be erased by `eraseAccount`, or hold no user data. */
const TABLES_ERASED_EXPLICITLY = ['users', 'sign_in_codes', 'rate_limits'];
const TABLES_WITHOUT_USER_DATA = ['migrations', 'dataset_releases', 'dataset_files', 'restores'];

const server = useTestServer({
  overrides: {
    receiptVerifier: {
      verifyReceipt: async purchaseId => ({
        purchaseId,
        plan: 'annual',
        expiresAt: new Date('2100-01-01'),
      }),
    },
  },
});

async function selectNames(sql: string, bind?: unknown[]) {
  const { sequelize } = server.getDependencies().database;
  const rows = await sequelize.query<{ name: string }>(sql, { type: QueryTypes.SELECT, bind });
  return rows.map(row => row.name);
}

const listTables = () =>
  selectNames(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);

/** The tables in which any column contains the user's id, email or email hash. */
async function findTablesWithUser({ id, email }) {
  const emailHash = computeKeyedHash(server.getDependencies().config.TOKEN_SECRET, 'email', email);
  const patterns = [id, email, emailHash].map(value => `%${value}%`);
  const queries = (await listTables()).map(
    table => `SELECT '${table}' AS name FROM "${table}" AS entry WHERE entry::text LIKE ANY ($1)`,
  );
  return selectNames(`${queries.join(' UNION ')} ORDER BY 1`, [patterns]);
}

async function createAccountWithData() {
  const account = await server.signIn();
  const record = { data: buildProfile(), updatedAt: new Date().toISOString() };
  await account.client.put('/sync/profile/me').send(record).expect(200);
  await account.client.post('/entitlement/receipts').send({ receipt: randomUUID() }).expect(200);
  await server.requestCode(account.user.email);
  return account;
}

it('returns the calling user', async () => {
  const { client, user } = await server.signIn();
  expect((await client.get('/account')).body).toEqual(user);
});

it('covers every table in the schema', async () => {
  const cascadingTables = await selectNames(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid = 'users'::regclass AND confdeltype = 'c'`,
  );
  const coveredTables = [
    ...cascadingTables,
    ...TABLES_ERASED_EXPLICITLY,
    ...TABLES_WITHOUT_USER_DATA,
  ];
  expect((await listTables()).filter(table => !coveredTables.includes(table))).toEqual([]);
});

it('leaves no row that names the user or derives from their email', async () => {
  const { client, user } = await createAccountWithData();
  expect(await findTablesWithUser(user)).toEqual(
    expect.arrayContaining([...TABLES_ERASED_EXPLICITLY, 'records', 'purchases', 'entitlements']),
  );
  await client.delete('/account').expect(204);
  expect(await findTablesWithUser(user)).toEqual([]);
});

it('keeps the rows of other users', async () => {
  const [deleted, other] = [await createAccountWithData(), await createAccountWithData()];
  const expectedTables = await findTablesWithUser(other.user);
  await deleted.client.delete('/account').expect(204);
  expect(await findTablesWithUser(other.user)).toEqual(expectedTables);
});

async function deleteAccountWithOtherDevice() {
  const { client, user } = await server.signIn();
  const otherDevice = await server.signIn(user.email);
  await client.delete('/account').expect(204);
  return otherDevice;
}

it('revokes the access token of another device', async () => {
  const { client } = await deleteAccountWithOtherDevice();
  expect((await client.get('/sync')).status).toBe(401);
});

it('reports the deletion when another device refreshes its token', async () => {
  const { tokens } = await deleteAccountWithOtherDevice();
  const { body } = await server.createClient().post('/auth/refresh').send(tokens);
  expect(body.error.code).toBe('account_deleted');
});

it('creates an empty free account with a new id at the next sign-in', async () => {
  const { client, user } = await createAccountWithData();
  await client.delete('/account').expect(204);
  const recreated = await server.signIn(user.email);
  expect(recreated.user.id).not.toBe(user.id);
  expect((await recreated.client.get('/sync')).body.records).toEqual([]);
  expect((await recreated.client.get('/entitlement')).body.tier).toBe('free');
});
