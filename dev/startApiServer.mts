import { existsSync } from 'node:fs';
import { execa } from 'execa';
import waitOn from 'wait-on';

const STARTUP_TIMEOUT_MS = 120_000;

export interface ApiServerProcess {
  url: string;
  /** Resolves when the process ends, for any reason. */
  exited: Promise<unknown>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs the server's dev entry point, and resolves once it is healthy. */
export async function startApiServer(
  port: number,
  environment: Record<string, string> = {},
): Promise<ApiServerProcess> {
  if (!existsSync('server/node_modules'))
    throw new Error('server/node_modules is missing: run `npm ci --prefix server`');
  const subprocess = execa(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...environment, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  await Promise.race([
    waitOn({
      resources: [`http-get://127.0.0.1:${port}/health`],
      timeout: STARTUP_TIMEOUT_MS,
    }),
    subprocess.then(({ exitCode }) => {
      throw new Error(`The server exited during startup with code ${String(exitCode)}`);
    }),
  ]);
  return {
    url: `http://127.0.0.1:${port}`,
    exited: subprocess,
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      await subprocess;
    },
  };
}
