import autocannon from 'autocannon';
import { RECORDS_PER_USER, SAMPLE_PROFILE } from './seedDatabase.ts';

const CONNECTION_COUNT = 16;
const ROUND_SECONDS = 3;
const ROUND_COUNT = 5;
const LATENCY_SAMPLE_COUNT = 1500;

export interface LoadTarget {
  url: string;
  accessTokens: string[];
}

export type RequestFactory = (index: number) => autocannon.Request;

export const createPush: RequestFactory = index => ({
  method: 'PUT',
  path: `/sync/profile/${1 + (index % RECORDS_PER_USER)}`,
  body: JSON.stringify({ data: SAMPLE_PROFILE, updatedAt: new Date().toISOString() }),
});

export function getPullPath(recordCount: number): string {
  return `/sync?since=${RECORDS_PER_USER - recordCount}`;
}

function getHeaders({ accessTokens }: LoadTarget, index: number): Record<string, string> {
  return {
    'content-type': 'application/json',
    authorization: `Bearer ${accessTokens[index % accessTokens.length] ?? ''}`,
  };
}

function getQuantile(values: number[], probability: number): number {
  return (
    values.toSorted((left, right) => left - right)[Math.floor(values.length * probability)] ?? NaN
  );
}

async function runRound(target: LoadTarget, createRequest: RequestFactory): Promise<number> {
  let index = 0;
  const result = await autocannon({
    url: target.url,
    connections: CONNECTION_COUNT,
    duration: ROUND_SECONDS,
    requests: [
      {
        setupRequest: request => ({
          ...request,
          ...createRequest(++index),
          headers: getHeaders(target, index),
        }),
      },
    ],
  });
  if (result.non2xx + result.errors > 0)
    throw new Error(`${result.non2xx + result.errors} requests to ${target.url} failed`);
  return result.requests.total / result.duration;
}

/** The median requests per second of each target, over alternating rounds that follow a warm-up round. */
export async function measureThroughput(
  targets: LoadTarget[],
  createRequest: RequestFactory,
): Promise<number[]> {
  const series = targets.map(target => ({ target, rates: [] as number[] }));
  for (let round = 0; round <= ROUND_COUNT; round += 1) {
    for (const { target, rates } of series) rates.push(await runRound(target, createRequest));
  }
  return series.map(({ rates }) => getQuantile(rates.slice(1), 0.5));
}

/** The p95 latency in ms of each target, from alternating sequential requests; the first fifth is warm-up. */
export async function measureLatency(targets: LoadTarget[], path: string): Promise<number[]> {
  const series = targets.map(target => ({ target, durations: [] as number[] }));
  for (let index = 0; index < LATENCY_SAMPLE_COUNT; index += 1) {
    for (const { target, durations } of series) {
      const startTime = performance.now();
      const response = await fetch(`${target.url}${path}`, { headers: getHeaders(target, index) });
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`GET ${path} answered ${response.status}`);
      durations.push(performance.now() - startTime);
    }
  }
  return series.map(({ durations }) =>
    getQuantile(durations.slice(LATENCY_SAMPLE_COUNT / 5), 0.95),
  );
}
