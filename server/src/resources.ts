import { accountResource } from './account/routes.ts';
import { aiResource } from './ai/routes.ts';
import { authResource } from './auth/routes.ts';
import { datasetResource } from './dataset/routes.ts';
import { entitlementResource } from './entitlement/routes.ts';
import { healthResource } from './health/routes.ts';
import type { Resource } from './http/endpoint.ts';
import { resumeImportResource } from './resumeImport/routes.ts';
import { syncResource } from './sync/routes.ts';

/** The source of both the router and the OpenAPI document. */
export const resources: Resource[] = [
  accountResource,
  aiResource,
  authResource,
  datasetResource,
  entitlementResource,
  healthResource,
  resumeImportResource,
  syncResource,
];
