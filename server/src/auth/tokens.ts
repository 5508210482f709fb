import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../dependencies.ts';
import type { Caller } from '../http/endpoint.ts';

type TokenKind = 'access' | 'refresh';

export interface Claims extends Caller {
  /** Only in a refresh token, and not in one that release 1.0.0 issued. */
  userCreatedAt?: string;
}

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Importing a key costs more than using it, so each secret is imported once. */
function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keysBySecret.set(secret, key);
  return key;
}

function createToken(kind: TokenKind, { userId, sessionId, userCreatedAt }: Claims): SignJWT {
  return new SignJWT({ userId, sessionId, userCreatedAt })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind);
}

export async function signAccessToken(
  caller: Caller,
  { config, getCurrentTime }: Dependencies,
): Promise<string> {
  const expiresAt = new Date(
    getCurrentTime().getTime() + config.ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  );
  return createToken('access', caller)
    .setExpirationTime(expiresAt)
    .sign(await getSigningKey(config.TOKEN_SECRET));
}

/**
 * Deterministic for a given `tokenId`. The expiry is stored in the session row, so that the signature
 * still identifies the user after the account and its rows are deleted.
 */
export async function signRefreshToken(
  claims: Required<Claims>,
  tokenId: string,
  { config }: Dependencies,
): Promise<string> {
  return createToken('refresh', claims)
    .setJti(tokenId)
    .sign(await getSigningKey(config.TOKEN_SECRET));
}

/** Returns null for a forged, malformed or expired token. */
export async function verifyToken(
  kind: TokenKind,
  token: string,
  { config, getCurrentTime }: Dependencies,
): Promise<Claims | null> {
  try {
    const { payload } = await jwtVerify<Claims>(token, await getSigningKey(config.TOKEN_SECRET), {
      algorithms: ['HS256'],
      audience: kind,
      currentDate: getCurrentTime(),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
