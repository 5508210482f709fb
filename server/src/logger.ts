import type { IncomingMessage, ServerResponse } from 'node:http';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/** Allowlists: headers, query strings, bodies and SQL parameters can hold pay, codes or tokens. */
export const logSerializers = {
  req: (request: IncomingMessage): object => ({
    method: request.method,
    path: request.url?.split('?')[0],
  }),
  res: (response: ServerResponse): object => ({ status: response.statusCode }),
  err: (error: Error & { code?: unknown }): object => ({
    name: error.name,
    code: error.code,
    frames: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
  }),
};

/** The default destination is asynchronous, so a request does not wait for its log line; pino flushes it at exit. */
export function createLogger(
  level: string,
  destination: DestinationStream = createDestination({ sync: false }),
): Logger {
  return pino({ level, serializers: logSerializers }, destination);
}
