import type { InferAttributes, Transaction } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import type { EntitlementRow } from './model.ts';

/** Grants Pro until `expiresAt`. An entitlement that expires later stays unchanged. */
export async function extendEntitlement(
  { sequelize }: Database,
  { userId, plan, expiresAt }: InferAttributes<EntitlementRow>,
  transaction?: Transaction,
): Promise<void> {
  await sequelize.query(
    `INSERT INTO entitlements (user_id, plan, expires_at) VALUES ($userId, $plan, $expiresAt)
     ON CONFLICT (user_id) DO UPDATE SET plan = excluded.plan, expires_at = excluded.expires_at
     WHERE entitlements.expires_at < excluded.expires_at`,
    { bind: { userId, plan, expiresAt }, transaction },
  );
}
