import { randomUUID } from 'node:crypto';
import { Op, QueryTypes } from 'sequelize';
import type { UserRow } from '../account/model.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Caller } from '../http/endpoint.ts';
import { ApiError } from '../http/errors.ts';
import { isUserLost } from '../restore/isUserLost.ts';
import { computeKeyedHash } from './keyedHash.ts';
import type { Tokens } from './schemas.ts';
import { signAccessToken, signRefreshToken, verifyToken, type Claims } from './tokens.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

function hashToken(token: string, { config }: Dependencies): string {
  return computeKeyedHash(config.TOKEN_SECRET, 'refresh-token', token);
}

function getSessionExpiry({ getCurrentTime }: Dependencies): Date {
  return new Date(getCurrentTime().getTime() + SESSION_IDLE_TIMEOUT_MS);
}

async function createExpiryError(message: string, { database }: Dependencies): Promise<ApiError> {
  const wasDatabaseRestored = (await database.restores.count()) > 0;
  return new ApiError('session_expired', message, { wasDatabaseRestored });
}

/**
 * A lost account has its own code, because app 1.0.0 answers `session_expired` with a sign-in that erases
 * the records of any other user id. For a code that it does not know, it keeps them and retries.
 */
async function createMissingUserError(
  { userCreatedAt }: Claims,
  { database }: Dependencies,
): Promise<ApiError> {
  return (await isUserLost(database, userCreatedAt))
    ? new ApiError('account_lost', 'The account of refreshToken is newer than the restored backup')
    : new ApiError('account_deleted', 'The account of refreshToken was deleted');
}

export async function createSession(user: UserRow, dependencies: Dependencies): Promise<Tokens> {
  const caller = { userId: user.id, sessionId: randomUUID() };
  const claims = { ...caller, userCreatedAt: user.createdAt.toISOString() };
  const refreshToken = await signRefreshToken(claims, randomUUID(), dependencies);
  await dependencies.database.sessions.create({
    id: caller.sessionId,
    userId: user.id,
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
  const presentedClaims = await verifyToken('refresh', presentedToken, dependencies);
  if (!presentedClaims) throw await createExpiryError('refreshToken is invalid', dependencies);
  const user = await database.users.findByPk(presentedClaims.userId);
  if (!user) throw await createMissingUserError(presentedClaims, dependencies);

  const caller = { userId: user.id, sessionId: presentedClaims.sessionId };
  const claims = { ...caller, userCreatedAt: user.createdAt.toISOString() };
  const presentedHash = hashToken(presentedToken, dependencies);
  const refreshToken = await signRefreshToken(claims, presentedHash, dependencies);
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
  if (updatedCount === 0)
    throw await createExpiryError('refreshToken is expired or revoked', dependencies);
  return { accessToken: await signAccessToken(caller, dependencies), refreshToken };
}

/** This runs on every request, and a model's finder spends longer building the query than running it. */
async function hasSession(sessionId: string, { database }: Dependencies): Promise<boolean> {
  const rows = await database.sequelize.query('SELECT 1 FROM sessions WHERE id = $sessionId', {
    bind: { sessionId },
    type: QueryTypes.SELECT,
  });
  return rows.length > 0;
}

export async function authenticateAccessToken(
  accessToken: string,
  dependencies: Dependencies,
): Promise<Caller> {
  const caller = await verifyToken('access', accessToken, dependencies);
  if (!caller || !(await hasSession(caller.sessionId, dependencies)))
    throw new ApiError('token_invalid', 'The access token is missing, expired or revoked');
  return caller;
}
