import { QueryTypes } from 'sequelize';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { extendEntitlement } from './extendEntitlement.ts';

/** Returns a row for a new purchase, or for a later period of a purchase that the user owns. */
const RECORD_PERIOD_SQL = `
  INSERT INTO purchases (id, user_id, expires_at) VALUES ($purchaseId, $userId, $expiresAt)
  ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at
  WHERE purchases.user_id = excluded.user_id AND purchases.expires_at < excluded.expires_at
  RETURNING id`;

/** Each period of a purchase is applied once, so a replayed `receipt` succeeds and grants nothing. */
export async function claimReceipt(
  userId: string,
  receipt: string,
  { database, receiptVerifier }: Dependencies,
): Promise<void> {
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError('receipt_invalid', 'receipt failed verification');
  const { purchaseId, plan, expiresAt } = purchase;

  await database.sequelize.transaction(async transaction => {
    const recordedRows = await database.sequelize.query(RECORD_PERIOD_SQL, {
      type: QueryTypes.SELECT,
      bind: { purchaseId, userId, expiresAt },
      transaction,
    });
    if (recordedRows.length > 0) {
      await extendEntitlement(database, { userId, plan, expiresAt }, transaction);
      return;
    }
    const existingPurchase = await database.purchases.findByPk(purchaseId, { transaction });
    if (existingPurchase?.userId !== userId)
      throw new ApiError('receipt_already_claimed', 'receipt belongs to another account');
  });
}
