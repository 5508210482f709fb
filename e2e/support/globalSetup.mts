import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { build, preview } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig.mts';
import { startApiServer } from '../../dev/startApiServer.mts';
import { createTemporaryDatabase } from '../../server/dev/localDatabase.ts';

/** Starts the server on a temporary database, and serves a build of the preview, both on free ports. */
export default async function startTestEnvironment() {
  const [apiPort, previewPort] = [await getPort(), await getPort()];
  const outDir = await mkdtemp(join(tmpdir(), 'worthdial-preview-'));
  const database = await createTemporaryDatabase();
  process.env.E2E_DATABASE_URL = database.url;
  process.env.PRINT_SIGN_IN_CODES = 'false';
  const apiServer = await startApiServer(apiPort, { DATABASE_URL: database.url });
  const config = {
    ...createViteConfig(apiServer.url, previewPort),
    logLevel: 'error' as const,
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: 'dev/preview/phone.html' },
    },
  };
  await build(config);
  // Without this header Vite compresses the 11 MB bundle again for every test.
  const headers = { 'Content-Encoding': 'identity' };
  const previewServer = await preview({ ...config, preview: { ...config.preview, headers } });
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_APP_URL = `http://127.0.0.1:${previewPort}/phone.html`;

  return async () => {
    await previewServer.close();
    await apiServer.stop();
    await database.drop();
    await rm(outDir, { recursive: true });
  };
}
