import type { Request, Response } from 'express';
import type * as v from 'valibot';
import type { Dependencies } from '../dependencies.ts';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** `user` requires an access token. `public` and `signIn` are rate-limited by IP; `probe` is not limited. */
export type Access = 'user' | 'public' | 'signIn' | 'probe';

export interface EndpointInput<TAccess, TParams, TQuery, TBody> {
  caller: TAccess extends 'user' ? Caller : undefined;
  params: TParams;
  query: TQuery;
  body: TBody;
  request: Request;
  response: Response;
}

/** One definition yields request validation, handler types and the OpenAPI operation. */
export interface Endpoint<
  TAccess extends Access = Access,
  TParams = unknown,
  TQuery = unknown,
  TBody = unknown,
  TResult = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** OpenAPI syntax, such as `/sync/{type}/{id}`. */
  path: string;
  access: TAccess;
  params?: v.GenericSchema<unknown, TParams>;
  query?: v.GenericSchema<unknown, TQuery>;
  body?: v.GenericSchema<unknown, TBody>;
  maxBodyBytes?: number;
  /** Omitted for a 204 response. */
  result?: v.GenericSchema<unknown, TResult>;
  handle(
    input: EndpointInput<TAccess, TParams, TQuery, TBody>,
    dependencies: Dependencies,
  ): NoInfer<TResult> | Promise<NoInfer<TResult>>;
}

export interface Resource {
  endpoints: Endpoint[];
  /** Published as named OpenAPI components, from which the app's types are generated. */
  schemas: Record<string, v.GenericSchema>;
}

export function defineEndpoint<TAccess extends Access, TParams, TQuery, TBody, TResult>(
  endpoint: Endpoint<TAccess, TParams, TQuery, TBody, TResult>,
): Endpoint {
  return endpoint;
}
