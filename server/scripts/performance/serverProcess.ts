import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Config } from '../../src/config.ts';

export interface ServerProcess {
  url: string;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `entryPath` on loopback, and resolves at its first line of output. */
export async function startServerProcess(
  entryPath: string,
  config: Config,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const variables = Object.entries({
    ...config,
    HOST: '127.0.0.1',
    PORT: port,
    NODE_ENV: 'production',
  });
  const subprocess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: Object.fromEntries(variables.map(([name, value]) => [name, String(value)])),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(subprocess.stdout, 'data', { signal: AbortSignal.timeout(120_000) });
  subprocess.stdout.resume();
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      subprocess.kill();
      await once(subprocess, 'exit');
    },
  };
}
