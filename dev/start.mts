import { once } from 'node:events';
import { execa } from 'execa';
import { createServer } from 'vite';
import { buildFreeDemoRecords, buildProDemoRecords } from './demo/index';
import { seedAccount } from './devServerClient';
import { DEV_PORTS } from './ports';
import { createViteConfig } from './preview/viteConfig.mts';
import { startApiServer } from './startApiServer.mts';
import { TEST_LOGINS } from './testLogins';

const apiServer = await startApiServer(DEV_PORTS.api).catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
await seedAccount(apiServer.url, { email: TEST_LOGINS.free, records: buildFreeDemoRecords() });
await seedAccount(apiServer.url, {
  email: TEST_LOGINS.pro,
  records: buildProDemoRecords(),
  isPro: true,
});

const metro = execa(
  'react-native',
  ['start', '--no-interactive', '--port', String(DEV_PORTS.metro)],
  {
    preferLocal: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  },
);
const preview = await createServer(createViteConfig(apiServer.url, DEV_PORTS.preview));
await preview.listen();

console.log(`
Worthdial is running. Press Ctrl-C to stop.

  Preview      http://127.0.0.1:${DEV_PORTS.preview}
  API          ${apiServer.url}
  Metro        http://127.0.0.1:${DEV_PORTS.metro}
  Test logins  ${Object.values(TEST_LOGINS).join(', ')}

Sign-in codes appear below and beside the preview.
`);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), apiServer.exited, metro]);
metro.kill();
await Promise.all([preview.close(), apiServer.stop(), metro]);
