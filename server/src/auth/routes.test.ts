import { describe, expect, it } from 'vitest';
import { createEmail, useTestServer } from '../../test/testServer.ts';

const MINUTE_MS = 60_000;
const server = useTestServer({ environment: { CODES_PER_EMAIL_PER_HOUR: '5' } });
const verifyCode = (email, code) =>
  server.createClient().post('/auth/verify').send({ email, code });
const refreshTokens = refreshToken =>
  server.createClient().post('/auth/refresh').send({ refreshToken });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  it('treats case and surrounding spaces as the same account', async () => {
    const first = await server.signIn("o'brien@example.com");
    const second = await server.signIn("  O'Brien@Example.com ");
    expect(second.user).toEqual(first.user);
  });

  it('names the field of an invalid email', async () => {
    const { status, body } = await server
      .createClient()
      .post('/auth/request-code')
      .send({ email: 'a@b.com,c@d.com' });
    expect([status, body.error.field]).toEqual([400, 'email']);
  });

  it('refuses a wrong code', async () => {
    const email = createEmail();
    const { body } = await verifyCode(email, getWrongCode(await server.requestCode(email)));
    expect(body.error.code).toBe('code_incorrect');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    server.advanceClock(10 * MINUTE_MS);
    expect((await verifyCode(email, code)).body.error.code).toBe('code_expired');
  });

  it('accepts a code once among concurrent requests', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it('voids a code after five wrong attempts', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyCode(email, getWrongCode(code))));
    expect((await verifyCode(email, code)).body.error.code).toBe('code_attempts_exceeded');
  });

  it('voids a code when a new one is requested', async () => {
    const email = createEmail();
    const firstCode = await server.requestCode(email);
    await server.requestCode(email);
    expect((await verifyCode(email, firstCode)).status).toBe(400);
  });

  it('limits the codes sent to one email', async () => {
    const email = createEmail();
    await Promise.all([1, 2, 3, 4, 5].map(() => server.requestCode(email)));
    const { body } = await server.createClient().post('/auth/request-code').send({ email });
    expect(body.error.code).toBe('rate_limited');
  });
});

describe('tokens', () => {
  it('refuses an access token after 15 minutes', async () => {
    const { client } = await server.signIn();
    server.advanceClock(16 * MINUTE_MS);
    expect((await client.get('/sync')).body.error.code).toBe('token_invalid');
  });

  it('refuses a refresh token as an access token', async () => {
    const { tokens } = await server.signIn();
    const response = await server
      .createClient()
      .get('/sync')
      .auth(tokens.refreshToken, { type: 'bearer' });
    expect(response.status).toBe(401);
  });

  it('returns the same successor when a refresh is retried', async () => {
    const { tokens } = await server.signIn();
    const first = await refreshTokens(tokens.refreshToken).expect(200);
    const retry = await refreshTokens(tokens.refreshToken).expect(200);
    expect(retry.body.refreshToken).toBe(first.body.refreshToken);
  });

  it('refuses a refresh token after its successor was used', async () => {
    const { tokens } = await server.signIn();
    const { body } = await refreshTokens(tokens.refreshToken);
    await refreshTokens(body.refreshToken).expect(200);
    expect((await refreshTokens(tokens.refreshToken)).body.error.code).toBe('session_expired');
  });

  it('revokes the access token at sign-out', async () => {
    const { client } = await server.signIn();
    await client.post('/auth/sign-out').expect(204);
    expect((await client.get('/sync')).status).toBe(401);
  });

  it('reports a deleted account to its other devices', async () => {
    const first = await server.signIn();
    const second = await server.signIn(first.user.email);
    await first.client.delete('/account').expect(204);
    expect((await refreshTokens(second.tokens.refreshToken)).body.error.code).toBe(
      'account_deleted',
    );
  });
});
