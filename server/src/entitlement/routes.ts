import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { claimReceipt } from './claimReceipt.ts';
import { findEntitlement } from './findEntitlement.ts';
import { Entitlement, Plan } from './schemas.ts';

const getEntitlement = defineEndpoint({
  operationId: 'getEntitlement',
  summary: 'Get the tier of the calling user',
  method: 'get',
  path: '/entitlement',
  access: 'user',
  result: Entitlement,
  handle: ({ caller }, dependencies) => findEntitlement(caller.userId, dependencies),
});

const submitReceipt = defineEndpoint({
  operationId: 'submitReceipt',
  summary: 'Verify a store receipt and apply its purchase to the calling user',
  method: 'post',
  path: '/entitlement/receipts',
  access: 'user',
  body: v.object({ receipt: v.pipe(v.string(), v.minLength(1), v.maxLength(100_000)) }),
  result: Entitlement,
  async handle({ caller, body }, dependencies) {
    await claimReceipt(caller.userId, body.receipt, dependencies);
    return findEntitlement(caller.userId, dependencies);
  },
});

export const entitlementResource: Resource = {
  endpoints: [getEntitlement, submitReceipt],
  schemas: { Entitlement, Plan },
};
