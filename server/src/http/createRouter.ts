import { promisify } from 'node:util';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { authorizeRequest } from './authorize.ts';
import type { Endpoint } from './endpoint.ts';
import { parseInput } from './parseInput.ts';

const DEFAULT_MAX_BODY_BYTES = 512 * 1024;

function createHandler(endpoint: Endpoint, dependencies: Dependencies): RequestHandler {
  const readJsonBody = promisify<Request, Response>(
    express.json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
  );
  return async (request, response) => {
    const caller = await authorizeRequest(request, endpoint.access, dependencies);
    if (endpoint.body) await readJsonBody(request, response);
    response.set('Cache-Control', 'no-store');
    const result = await endpoint.handle(
      {
        caller,
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body),
        request,
        response,
      },
      dependencies,
    );
    if (endpoint.result) response.json(result);
    else response.status(204).end();
  };
}

export function createRouter(endpoints: Endpoint[], dependencies: Dependencies): Router {
  const router = Router();
  for (const endpoint of endpoints) {
    const expressPath = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    router[endpoint.method](expressPath, createHandler(endpoint, dependencies));
  }
  return router;
}
