export { releaseReceiptVerifier as fakeReceiptVerifier } from '../src/entitlement/receiptVerifier.ts';
