import { webcrypto } from 'node:crypto';
import express, { type Request } from 'express';
import { jwtVerify } from 'jose';
import pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { parseConfig } from '../../src/config.ts';
import type { Caller } from '../../src/http/endpoint.ts';
import { PAGE_DATA_EXPRESSION } from '../../src/sync/listRecords.ts';
import { UPSERT_STATEMENT } from '../../src/sync/upsertRecord.ts';

// The reference for the sync endpoints: the same authentication, rate limit and queries on bare Express and pg,
// without input validation, logging or security headers.

const config = parseConfig(process.env);
const pool = new pg.Pool({ connectionString: config.DATABASE_URL, max: 10 });
const key = await webcrypto.subtle.importKey(
  'raw',
  Buffer.from(config.TOKEN_SECRET),
  { name: 'HMAC', hash: 'SHA-256' },
  false,
  ['verify'],
);
const limiter = new RateLimiterPostgres({
  storeClient: pool,
  tableName: 'rate_limits',
  tableCreated: true,
  keyPrefix: 'user',
  points: config.REQUESTS_PER_USER_PER_MINUTE,
  duration: 60,
});
const UPSERT_PARAMETERS = ['$userId', '$type', '$id', '$data', '$updatedAt'];
const upsertStatement = UPSERT_STATEMENT.replace(
  /\$\w+/g,
  name => `$${UPSERT_PARAMETERS.indexOf(name) + 1}`,
);

async function authorizeRequest(request: Request): Promise<string> {
  const token = request.get('Authorization')?.slice('Bearer '.length) ?? '';
  const { payload } = await jwtVerify<Caller>(token, key, {
    algorithms: ['HS256'],
    audience: 'access',
  });
  const { rowCount } = await pool.query('SELECT id FROM sessions WHERE id = $1', [
    payload.sessionId,
  ]);
  if (rowCount === 0) throw new Error('The session does not exist');
  await limiter.consume(payload.userId);
  return payload.userId;
}

express()
  .set('etag', false)
  .put('/sync/:type/:id', express.json(), async (request, response) => {
    const userId = await authorizeRequest(request);
    const { type, id } = request.params;
    const { data, updatedAt } = request.body as { data: object; updatedAt: string };
    const { rows } = await pool.query<object>(upsertStatement, [
      userId,
      type,
      id,
      JSON.stringify(data),
      updatedAt,
    ]);
    response.json({ record: { type, id, data, updatedAt, ...rows[0] }, serverTime: new Date() });
  })
  .get('/sync', async (request, response) => {
    const { rows } = await pool.query<{ revision: number }>(
      `SELECT type, id, ${PAGE_DATA_EXPRESSION} AS data, updated_at AS "updatedAt", revision FROM records
       WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT 200`,
      [await authorizeRequest(request), request.query.since],
    );
    response.json({
      records: rows,
      cursor: rows.at(-1)?.revision,
      hasMore: rows.length === 200,
      serverTime: new Date(),
    });
  })
  .listen(config.PORT, config.HOST, () => {
    console.log('listening');
  });
