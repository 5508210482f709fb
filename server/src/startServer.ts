import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 35_000;

export interface RunningServer {
  url: string;
  /** Completes the requests in flight, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  { config, database }: Dependencies,
): Promise<RunningServer> {
  const server = createServer(app).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function stop(): Promise<void> {
    const timer = setTimeout(() => {
      server.closeAllConnections();
    }, SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timer);
    await database.sequelize.close();
  }

  return { url: `http://${config.HOST}:${port}`, stop };
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= stop();
    });
  }
}
