import type { Resource } from '../http/endpoint.ts';

export const aiResource: Resource = { endpoints: [], schemas: {} };
