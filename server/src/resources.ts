import { accountResource } from './account/routes.ts';
import { authResource } from './auth/routes.ts';
import { datasetResource } from './dataset/routes.ts';
import { entitlementResource } from './entitlement/routes.ts';
import { healthResource } from './health/routes.ts';
import type { Resource } from './http/endpoint.ts';
import { syncResource } from './sync/routes.ts';

/** The source of both the router and the OpenAPI document. */
export const resources: Resource[] = [
  accountResource,
  authResource,
  datasetResource,
  entitlementResource,
  healthResource,
  syncResource,
];
