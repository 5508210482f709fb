import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { Timestamp } from '../http/schemas.ts';
import { Email, SignInCode, Tokens, User } from './schemas.ts';
import { createSession, refreshSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './signInCodes.ts';

const requestCode = defineEndpoint({
  operationId: 'requestCode',
  summary: 'Email a six-digit sign-in code',
  method: 'post',
  path: '/auth/request-code',
  access: 'signIn',
  body: v.object({ email: Email }),
  handle: ({ body }, dependencies) => sendSignInCode(body.email, dependencies),
});

const verifyCode = defineEndpoint({
  operationId: 'verifyCode',
  summary: 'Exchange a sign-in code for tokens, creating the account on first use',
  method: 'post',
  path: '/auth/verify',
  access: 'signIn',
  body: v.object({ email: Email, code: SignInCode }),
  result: v.object({ user: User, tokens: Tokens, serverTime: Timestamp }),
  async handle({ body: { email, code } }, dependencies) {
    await redeemSignInCode(email, code, dependencies);
    const now = dependencies.getCurrentTime();
    const [user] = await dependencies.database.users.findCreateFind({
      where: { email },
      defaults: { id: randomUUID(), email, createdAt: now },
    });
    const tokens = await createSession(user.id, dependencies);
    return { user: { id: user.id, email }, tokens, serverTime: now.toISOString() };
  },
});

const refreshTokens = defineEndpoint({
  operationId: 'refreshTokens',
  summary: 'Exchange a refresh token for a new token pair',
  method: 'post',
  path: '/auth/refresh',
  access: 'public',
  body: v.object({ refreshToken: v.pipe(v.string(), v.maxLength(2000)) }),
  result: Tokens,
  handle: ({ body }, dependencies) => refreshSession(body.refreshToken, dependencies),
});

const signOut = defineEndpoint({
  operationId: 'signOut',
  summary: 'Revoke the tokens of the calling device',
  method: 'post',
  path: '/auth/sign-out',
  access: 'user',
  async handle({ caller }, { database }) {
    await database.sessions.destroy({ where: { id: caller.sessionId } });
  },
});

export const authResource: Resource = {
  endpoints: [requestCode, verifyCode, refreshTokens, signOut],
  schemas: { Email, SignInCode, Tokens, User },
};
