import { expect, it } from 'vitest';
import { createEmail, useTestServer } from '../../test/testServer.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';

const server = useTestServer();

async function countRows(table) {
  const [[{ count }]] = await server
    .getDependencies()
    .database.sequelize.query(`SELECT count(*)::integer FROM ${table}`);
  return count;
}

it('deletes expired codes and rate limits, and keeps a valid session', async () => {
  await server.signIn();
  await server.requestCode(createEmail());
  server.advanceClock(2 * 60 * 60 * 1000);
  await deleteExpiredRows(server.getDependencies());
  expect(await Promise.all(['sign_in_codes', 'rate_limits', 'sessions'].map(countRows))).toEqual([
    0, 0, 1,
  ]);
});
