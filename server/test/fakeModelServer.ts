import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export const buildCompletion = (message, finishReason = 'stop') => ({
  status: 200,
  body: {
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  },
});

export const buildModelError = (status, code = status) => ({
  status,
  body: { error: { code, message: 'The request was not processed', type: 'server_error' } },
});

/** A loopback chat completions server for the calling test file. It sends no reply while `response` is null. */
export function useFakeModelServer() {
  const state = {
    baseUrl: '',
    response: null,
    requests: [] as { url?: string; headers: IncomingHttpHeaders; body }[],
  };
  const server = createServer(async (request, response) => {
    state.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (state.response) {
      response.writeHead(state.response.status).end(JSON.stringify(state.response.body));
    }
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    state.baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  });
  beforeEach(() => {
    state.response = buildCompletion({ content: '{"text":"Led a team"}' });
    state.requests = [];
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });
  return state;
}
