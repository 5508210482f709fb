import type { Request } from 'express';
import { authenticateAccessToken } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Access, Caller } from './endpoint.ts';
import { consumeRateLimit } from './rateLimit.ts';

/** Applies the authentication and rate limit of `access`. */
export async function authorizeRequest(
  request: Request,
  access: Access,
  dependencies: Dependencies,
): Promise<Caller | undefined> {
  const { config, database } = dependencies;
  const ipAddress = request.ip ?? '';
  switch (access) {
    case 'probe':
      return undefined;
    case 'public': {
      const limit = {
        name: 'public',
        maxRequestCount: config.PUBLIC_REQUESTS_PER_IP_PER_MINUTE,
        windowSeconds: 60,
      };
      await consumeRateLimit(database.sequelize, limit, ipAddress);
      return undefined;
    }
    case 'signIn': {
      const limit = {
        name: 'sign-in',
        maxRequestCount: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
        windowSeconds: 3600,
      };
      await consumeRateLimit(database.sequelize, limit, ipAddress);
      return undefined;
    }
    case 'user': {
      const accessToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
      const caller = await authenticateAccessToken(accessToken, dependencies);
      const limit = {
        name: 'user',
        maxRequestCount: config.REQUESTS_PER_USER_PER_MINUTE,
        windowSeconds: 60,
      };
      await consumeRateLimit(database.sequelize, limit, caller.userId);
      return caller;
    }
  }
}
