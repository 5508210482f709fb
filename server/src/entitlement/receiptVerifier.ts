import type { Plan } from './schemas.ts';

export interface VerifiedPurchase {
  /** The same for every renewal of one subscription. */
  purchaseId: string;
  plan: Plan;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Returns null for a receipt that is not genuine, and rejects when the store cannot be reached. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The release server has no store integration, so it refuses every receipt. */
export const releaseReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
