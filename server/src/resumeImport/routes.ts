import type { Resource } from '../http/endpoint.ts';

export const resumeImportResource: Resource = { endpoints: [], schemas: {} };
