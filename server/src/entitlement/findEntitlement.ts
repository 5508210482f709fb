import type { Dependencies } from '../dependencies.ts';
import type { Entitlement } from './schemas.ts';

export async function findEntitlement(
  userId: string,
  { database, getCurrentTime }: Pick<Dependencies, 'database' | 'getCurrentTime'>,
): Promise<Entitlement> {
  const row = await database.entitlements.findByPk(userId);
  const now = getCurrentTime();
  const lastVerifiedAt = now.toISOString();
  if (!row || row.expiresAt <= now)
    return { tier: 'free', plan: null, expiresAt: null, lastVerifiedAt };
  return { tier: 'pro', plan: row.plan, expiresAt: row.expiresAt.toISOString(), lastVerifiedAt };
}
