import axios, { AxiosError } from 'axios';

const SERVER_TIME = '2027-01-10T12:00:00.000Z';

export const buildErrorResponse = (status, code) => ({
  status,
  data: { error: { code, message: code } },
});
export const buildPage = (records = [], cursor = 0) => ({
  data: { records, cursor, hasMore: false, serverTime: SERVER_TIME },
});

const defaultHandlers = {
  'POST /auth/verify': ({ body }) => ({
    data: {
      user: { id: `id-${body.email}`, email: body.email, createdAt: SERVER_TIME },
      tokens: { accessToken: `access-${body.email}`, refreshToken: `refresh-${body.email}` },
      serverTime: SERVER_TIME,
    },
  }),
  'POST /auth/sign-out': () => ({ status: 204 }),
  'GET /entitlement': () => ({
    data: { tier: 'free', plan: null, expiresAt: null, lastVerifiedAt: SERVER_TIME },
  }),
  'GET /sync': () => buildPage(),
  'PUT /sync': ({ url, body }) => {
    const [, , type, id] = url.split('/');
    return { data: { record: { type, id, ...body, revision: 1 }, serverTime: SERVER_TIME } };
  },
};

/** An HTTP client that answers from `handlers`, keyed by method and path prefix, and records its requests. */
export function createHttpStub() {
  const handlers = { ...defaultHandlers };
  const requests = [];
  const httpClient = axios.create({
    adapter: async config => {
      const route = `${config.method.toUpperCase()} ${config.url}`;
      const request = {
        route,
        url: config.url,
        body: JSON.parse(config.data ?? 'null'),
        authorization: config.headers.Authorization,
      };
      requests.push(request);
      const key = Object.keys(handlers).findLast(prefix => route.startsWith(prefix));
      if (!key) throw new AxiosError(`No handler for ${route}`, 'ERR_NETWORK');
      const response = { status: 200, config, headers: {}, ...(await handlers[key](request)) };
      if (response.status >= 400)
        throw new AxiosError('HTTP error', 'ERR_BAD_RESPONSE', config, null, response);
      return response;
    },
  });
  return { httpClient, handlers, requests };
}
