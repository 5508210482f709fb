import { createDevConfig } from '../../dev/devConfig.ts';
import { createTemporaryDatabase } from '../../dev/localDatabase.ts';
import { createDependencies } from '../../src/createDependencies.ts';
import {
  createPush,
  getPullPath,
  measureLatency,
  measureThroughput,
  type LoadTarget,
  type RequestFactory,
} from './load.ts';
import { seedDatabase } from './seedDatabase.ts';
import { startServerProcess } from './serverProcess.ts';

const MIN_THROUGHPUT_RATIO = 0.6;
const MAX_LATENCY_RATIO = 1.5;
const cleanups: (() => Promise<void>)[] = [];

/** Seeds a temporary database, and returns a function that starts a server on it. */
async function prepareDatabase(
  recordCount: number,
): Promise<(entryPath: string) => Promise<LoadTarget>> {
  const database = await createTemporaryDatabase();
  cleanups.push(database.drop);
  const config = createDevConfig({
    DATABASE_URL: database.url,
    SMTP_URL: 'smtp://127.0.0.1',
    LOG_LEVEL: 'info',
    ACCESS_TOKEN_LIFETIME_SECONDS: '3600',
    REQUESTS_PER_USER_PER_MINUTE: '10000000',
  });
  const dependencies = await createDependencies(config);
  const accessTokens = await seedDatabase(dependencies, recordCount);
  await dependencies.database.sequelize.close();
  return async entryPath => {
    const server = await startServerProcess(entryPath, config);
    cleanups.push(server.stop);
    return { url: server.url, accessTokens };
  };
}

function printRow(
  name: string,
  [value = NaN, reference = NaN]: number[],
  unit: string,
  target: { min: number } | { max: number },
): void {
  const ratio = value / reference;
  const isMet = 'min' in target ? ratio >= target.min : ratio <= target.max;
  const targetText = 'min' in target ? `>= ${target.min}` : `<= ${target.max}`;
  const figures = `${value.toFixed(1)} / ${reference.toFixed(1)} ${unit}`;
  console.log(
    `${name.padEnd(48)}${figures.padEnd(32)}ratio ${ratio.toFixed(2)}  target ${targetText}${isMet ? '' : '  BELOW TARGET'}`,
  );
}

try {
  const startOnSmallDatabase = await prepareDatabase(10_000);
  const startOnLargeDatabase = await prepareDatabase(1_000_000);
  const small = await startOnSmallDatabase('src/main.ts');
  const large = await startOnLargeDatabase('src/main.ts');
  const baseline = await startOnSmallDatabase('scripts/performance/baselineServer.ts');

  printRow(
    'Pull p95, 1,000,000 against 10,000 records',
    await measureLatency([large, small], getPullPath(50)),
    'ms',
    { max: MAX_LATENCY_RATIO },
  );

  // The push runs last, because it raises the revisions that the pulls select.
  const workloads: [string, RequestFactory][] = [
    ['Sync GET of 5 records', () => ({ path: getPullPath(5) })],
    ['Sync GET of 200 records', () => ({ path: getPullPath(200) })],
    ['Sync PUT', createPush],
  ];
  for (const [name, createRequest] of workloads) {
    printRow(
      `${name}, against bare Express`,
      await measureThroughput([small, baseline], createRequest),
      'requests/s',
      { min: MIN_THROUGHPUT_RATIO },
    );
  }
} finally {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
}
