import * as v from 'valibot';
import type { ReceiptVerifier } from '../src/entitlement/receiptVerifier.ts';
import { Plan } from '../src/entitlement/schemas.ts';
import { Timestamp } from '../src/http/schemas.ts';

const FakeReceipt = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    issuer: v.literal('FakeBilling'),
    purchaseId: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
    plan: Plan,
    expiresAt: v.pipe(Timestamp, v.toDate()),
  }),
);

/** Accepts the unsigned receipts of the app's `FakeBilling`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const result = v.safeParse(FakeReceipt, receipt);
    return Promise.resolve(result.success ? result.output : null);
  },
};
