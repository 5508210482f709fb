import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import waitOn from 'wait-on';
import { createTemporaryDatabase } from '../../server/dev/localDatabase.ts';

/** A server on a database of its own, so that changing its dataset affects no other test. */
export async function startPrivateServer() {
  const database = await createTemporaryDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'worthdial-rates-'));
  const port = await getPort();
  const runScript = (...args: string[]) =>
    execa(process.execPath, ['--import', 'tsx', ...args], {
      cwd: 'server',
      env: { DATABASE_URL: database.url, PORT: String(port) },
    });
  const server = runScript('dev/main.ts');
  await Promise.race([server, waitOn({ resources: [`http-get://127.0.0.1:${port}/health`] })]);

  return {
    url: `http://127.0.0.1:${port}`,
    async importRates(csv: string) {
      await writeFile(join(directory, 'rates.csv'), csv);
      await runScript('src/commands/importRates.ts', join(directory, 'rates.csv'));
    },
    async stop() {
      server.kill();
      await server;
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
