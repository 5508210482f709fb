import { defineEndpoint, type Resource } from '../http/endpoint.ts';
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

export const entitlementResource: Resource = {
  endpoints: [getEntitlement],
  schemas: { Entitlement, Plan },
};
