import * as v from 'valibot';
import type { User } from '../../api/generated';
import { vUser } from '../../api/generated/valibot.gen';
import type { CoreServices } from '../../services/types';
import type { Account } from '../slice/accountSlice';
import { fromJson } from './fromJson';
import { OWNER_KEY, PROFILE_KEY, QUARANTINED_ACCOUNT_KEY } from './storageKeys';

// Hermes has this global, which React Native's types omit.
declare function atob(base64: string): string;

type RecoveryServices = Pick<CoreServices, 'storage' | 'tokenStore'>;

function decodeBase64Url(text: string): string {
  const paddedLength = Math.ceil(text.length / 4) * 4;
  return atob(text.replace(/-/g, '+').replace(/_/g, '/').padEnd(paddedLength, '='));
}

/** The refresh token is a JWT that holds no email, so `fetchMissingUserFields` adds that at the next sync. */
async function readTokenUser({ tokenStore }: RecoveryServices): Promise<User | null> {
  const claims = (await tokenStore.loadTokens())?.refreshToken.split('.')[1];
  if (!claims) return null;
  const { userId } = v.parse(fromJson(v.object({ userId: v.string() })), decodeBase64Url(claims));
  return { id: userId, email: '' };
}

/**
 * Rebuilds a quarantined account from the copy of its user, or from the keychain if that copy is
 * damaged too or, as in the storage of 1.0.0, absent. Returns null if no account is quarantined or its user is unknown.
 */
export async function recoverAccount(services: RecoveryServices): Promise<Account | null> {
  const values = await services.storage.getMany([QUARANTINED_ACCOUNT_KEY, OWNER_KEY, PROFILE_KEY]);
  if (typeof values[QUARANTINED_ACCOUNT_KEY] !== 'string') return null;
  const owner = v.safeParse(fromJson(vUser), values[OWNER_KEY]);
  const user = owner.success ? owner.output : await readTokenUser(services).catch(() => null);
  return user && { user, cursor: values[PROFILE_KEY] ? 0 : null, clockOffsetMs: 0 };
}
