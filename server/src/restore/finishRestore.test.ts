import { SignJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { finishRestore } from './finishRestore.ts';

const server = useTestServer();

beforeEach(() => server.getDependencies().database.sequelize.query('TRUNCATE restores'));

/** Leaves the database as a backup from before `lostAccounts` were created would. */
async function restoreBackup(...lostAccounts) {
  const dependencies = server.getDependencies();
  await dependencies.database.users.destroy({
    where: { id: lostAccounts.map(({ user }) => user.id) },
  });
  await finishRestore(dependencies);
}

async function getRefreshError({ tokens: { refreshToken } }) {
  return (await server.createClient().post('/auth/refresh').send({ refreshToken })).body.error;
}

async function deleteAccount({ user }) {
  await (await server.signIn(user.email)).client.delete('/account').expect(204);
}

async function signInAgain({ user }) {
  const code = await server.requestCode(user.email);
  const request = { email: user.email, code, previousUser: user };
  return (await server.createClient().post('/auth/verify').send(request).expect(200)).body;
}

describe('an account in the backup', () => {
  it('must sign in again, and is told of the restore', async () => {
    const account = await server.signIn();
    await restoreBackup();
    expect(await getRefreshError(account)).toMatchObject({
      code: 'session_expired',
      wasDatabaseRestored: true,
    });
  });

  it('reports a later deletion to a device that has not connected since the restore', async () => {
    const account = await server.signIn();
    await restoreBackup();
    await deleteAccount(account);
    expect((await getRefreshError(account)).code).toBe('account_deleted');
  });

  it('is not reported as lost at a sign-in after its deletion', async () => {
    const account = await server.signIn();
    await restoreBackup();
    await deleteAccount(account);
    expect((await signInAgain(account)).isPreviousUserLost).toBe(false);
  });
});

describe('an account created after the backup', () => {
  it('is reported as lost at a refresh', async () => {
    const account = await server.signIn();
    await restoreBackup(account);
    expect((await getRefreshError(account)).code).toBe('account_lost');
  });

  it('is reported as lost at the next sign-in', async () => {
    const account = await server.signIn();
    await restoreBackup(account);
    expect((await signInAgain(account)).isPreviousUserLost).toBe(true);
  });

  it('stays lost after a second restore', async () => {
    const account = await server.signIn();
    await restoreBackup(account);
    await server.signIn();
    await restoreBackup();
    expect((await getRefreshError(account)).code).toBe('account_lost');
  });
});

it('reports an account that was deleted before the backup', async () => {
  const account = await server.signIn();
  await deleteAccount(account);
  await server.signIn();
  await restoreBackup();
  expect((await getRefreshError(account)).code).toBe('account_deleted');
});

it('reports the deletion of an account created after the restore', async () => {
  await restoreBackup();
  const account = await server.signIn();
  await deleteAccount(account);
  expect((await getRefreshError(account)).code).toBe('account_deleted');
});

describe('a 1.0.0 refresh token of a missing account', () => {
  async function createReleasedTokens() {
    const refreshToken = await new SignJWT({ userId: randomUUID(), sessionId: randomUUID() })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience('refresh')
      .setJti(randomUUID())
      .sign(Buffer.from(server.getDependencies().config.TOKEN_SECRET));
    return { tokens: { refreshToken } };
  }

  it('reports a deletion if the database was never restored', async () => {
    expect((await getRefreshError(await createReleasedTokens())).code).toBe('account_deleted');
  });

  it('reports a lost account after a restore', async () => {
    await restoreBackup();
    expect((await getRefreshError(await createReleasedTokens())).code).toBe('account_lost');
  });
});
