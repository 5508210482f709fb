import { once } from 'node:events';
import { beforeEach, vi } from 'vitest';
import { AI_TIMEOUT_MS } from '../src/ai/aiClient.ts';
import { useTestServer } from './testServer.ts';

export const FAITHFUL_REPLY = { text: 'Led a team' };

export async function waitForAbort(_request, signal) {
  await once(signal, 'abort');
  throw signal.reason;
}

export const getQuota = async client => (await client.get('/ai/quota').expect(200)).body;

/** A test server whose AI client is a spy that returns `FAITHFUL_REPLY` by default. */
export function useAiTestServer() {
  const aiClient = { timeoutMs: AI_TIMEOUT_MS, requestReply: vi.fn() };
  const server = useTestServer({ overrides: { getAiClient: () => aiClient } });
  beforeEach(() => {
    aiClient.timeoutMs = AI_TIMEOUT_MS;
    aiClient.requestReply.mockReset().mockResolvedValue(FAITHFUL_REPLY);
  });
  const findRows = user =>
    server.getDependencies().database.aiRequests.findAll({ where: { userId: user.id }, raw: true });
  return { server, aiClient, findRows };
}
