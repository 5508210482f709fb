import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit } from '../http/rateLimit.ts';
import { computeKeyedHash } from './keyedHash.ts';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code for `email`. */
export async function sendSignInCode(email: string, dependencies: Dependencies): Promise<void> {
  const { config, database, mailer, logger, getCurrentTime } = dependencies;
  const emailHash = computeKeyedHash(config.TOKEN_SECRET, 'email', email);
  const limit = {
    name: 'email',
    maxRequestCount: config.CODES_PER_EMAIL_PER_HOUR,
    windowSeconds: 3600,
  };
  await consumeRateLimit(database.sequelize, limit, emailHash);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database.signInCodes.upsert({
    emailHash,
    codeHash: computeKeyedHash(config.TOKEN_SECRET, emailHash, code),
    attemptCount: 0,
    expiresAt: new Date(getCurrentTime().getTime() + CODE_LIFETIME_MS),
  });
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    logger.error({ err: error }, 'SMTP delivery failed');
    throw new ApiError('mail_unavailable', 'The sign-in email could not be sent');
  }
}

/** Deletes the code if it matches, and throws otherwise. */
export async function redeemSignInCode(
  email: string,
  code: string,
  { config, database, getCurrentTime }: Dependencies,
): Promise<void> {
  const emailHash = computeKeyedHash(config.TOKEN_SECRET, 'email', email);
  const codeHash = computeKeyedHash(config.TOKEN_SECRET, emailHash, code);
  const [, [row]] = await database.signInCodes.update(
    { attemptCount: database.sequelize.literal('attempt_count + 1') },
    { where: { emailHash }, returning: true },
  );
  const expiredError = new ApiError('code_expired', 'code is expired or already used', {
    field: 'code',
  });
  if (!row || row.expiresAt <= getCurrentTime()) throw expiredError;

  const isMatch = timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(codeHash));
  if (
    row.attemptCount > MAX_ATTEMPT_COUNT ||
    (row.attemptCount === MAX_ATTEMPT_COUNT && !isMatch)
  ) {
    throw new ApiError(
      'code_attempts_exceeded',
      `code is void after ${MAX_ATTEMPT_COUNT} attempts`,
      { field: 'code' },
    );
  }
  if (!isMatch) throw new ApiError('code_incorrect', 'code does not match', { field: 'code' });

  const deletedCount = await database.signInCodes.destroy({ where: { emailHash, codeHash } });
  if (deletedCount === 0) throw expiredError;
}
