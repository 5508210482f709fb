import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import type { Dependencies } from '../dependencies.ts';
import type { Caller } from '../http/endpoint.ts';
import { ApiError } from '../http/errors.ts';
import { computeKeyedHash } from './keyedHash.ts';
import type { Tokens } from './schemas.ts';
import { signAccessToken, signRefreshToken, verifyToken } from './tokens.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

function hashToken(token: string, { config }: Dependencies): string {
  return computeKeyedHash(config.TOKEN_SECRET, 'refresh-token', token);
}

function getSessionExpiry({ getCurrentTime }: Dependencies): Date {
  return new Date(getCurrentTime().getTime() + SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(userId: string, dependencies: Dependencies): Promise<Tokens> {
  const caller = { userId, sessionId: randomUUID() };
  const refreshToken = await signRefreshToken(caller, randomUUID(), dependencies);
  await dependencies.database.sessions.create({
    id: caller.sessionId,
    userId,
    tokenHash: hashToken(refreshToken, dependencies),
    previousTokenHash: null,
    expiresAt: getSessionExpiry(dependencies),
  });
  return { accessToken: await signAccessToken(caller, dependencies), refreshToken };
}

/**
 * Rotates the refresh token. The successor is derived from the presented token, so a retry after a
 * lost response receives the same successor. A token is invalid once its successor has been presented.
 */
export async function refreshSession(
  presentedToken: string,
  dependencies: Dependencies,
): Promise<Tokens> {
  const { database, getCurrentTime } = dependencies;
  const caller = await verifyToken('refresh', presentedToken, dependencies);
  if (!caller) throw new ApiError('session_expired', 'refreshToken is invalid');

  const presentedHash = hashToken(presentedToken, dependencies);
  const refreshToken = await signRefreshToken(caller, presentedHash, dependencies);
  const [updatedCount] = await database.sessions.update(
    {
      tokenHash: hashToken(refreshToken, dependencies),
      previousTokenHash: presentedHash,
      expiresAt: getSessionExpiry(dependencies),
    },
    {
      where: {
        id: caller.sessionId,
        expiresAt: { [Op.gt]: getCurrentTime() },
        [Op.or]: [{ tokenHash: presentedHash }, { previousTokenHash: presentedHash }],
      },
    },
  );
  if (updatedCount === 0) {
    throw (await database.users.findByPk(caller.userId))
      ? new ApiError('session_expired', 'refreshToken is expired or revoked')
      : new ApiError('account_deleted', 'The account of refreshToken was deleted');
  }
  return { accessToken: await signAccessToken(caller, dependencies), refreshToken };
}

export async function authenticateAccessToken(
  accessToken: string,
  dependencies: Dependencies,
): Promise<Caller> {
  const caller = await verifyToken('access', accessToken, dependencies);
  // This runs on every request, and findByPk would deep-copy its options twice more than findAll.
  const sessions = caller
    ? await dependencies.database.sessions.findAll({
        attributes: ['id'],
        where: { id: caller.sessionId },
        raw: true,
      })
    : [];
  if (!caller || sessions.length === 0)
    throw new ApiError('token_invalid', 'The access token is missing, expired or revoked');
  return caller;
}
