import { AsyncLocalStorage } from 'node:async_hooks';
import type { NextFunction, Request, Response } from 'express';

const simulatedTime = new AsyncLocalStorage<string | undefined>();

/** Lets a test set the server's time for one request, through the `X-Simulated-Time` header. */
export function applySimulatedTime(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  simulatedTime.run(request.get('X-Simulated-Time'), next);
}

export function getRequestTime(): Date {
  return new Date(simulatedTime.getStore() ?? Date.now());
}
