import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { serializeUser } from '../account/model.ts';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { Timestamp } from '../http/schemas.ts';
import { isUserLost } from '../restore/isUserLost.ts';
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
  /** `previousUser` is the owner of the records that the device already holds. */
  body: v.object({ email: Email, code: SignInCode, previousUser: v.optional(User) }),
  result: v.object({
    user: User,
    tokens: Tokens,
    serverTime: Timestamp,
    isPreviousUserLost: v.optional(v.boolean()),
  }),
  async handle({ body: { email, code, previousUser } }, dependencies) {
    await redeemSignInCode(email, code, dependencies);
    const { database, getCurrentTime } = dependencies;
    const now = getCurrentTime();
    const [user] = await database.users.findCreateFind({
      where: { email },
      defaults: { id: randomUUID(), email, createdAt: now },
    });
    return {
      user: serializeUser(user),
      tokens: await createSession(user, dependencies),
      serverTime: now.toISOString(),
      isPreviousUserLost: previousUser && (await isUserLost(database, previousUser.createdAt)),
    };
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
