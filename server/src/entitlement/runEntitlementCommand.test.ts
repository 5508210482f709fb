import { expect, it } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { runEntitlementCommand } from './runEntitlementCommand.ts';

const server = useTestServer();

const runCommand = (...args: string[]) =>
  runEntitlementCommand(args, {
    ...server.getDependencies(),
    getCurrentTime: () => new Date('2100-01-01T00:00:00.000Z'),
  });

it('grants Pro for the given number of days', async () => {
  const { client, user } = await server.signIn();
  await runCommand('grant', user.email.toUpperCase(), '--days', '30');
  expect((await client.get('/entitlement')).body).toMatchObject({
    tier: 'pro',
    plan: null,
    expiresAt: '2100-01-31T00:00:00.000Z',
  });
});

it('does not shorten an entitlement', async () => {
  const { user } = await server.signIn();
  await runCommand('grant', user.email, '--days', '30');
  expect(await runCommand('grant', user.email, '--days', '1')).toBe(
    `${user.email}: pro until 2100-01-31T00:00:00.000Z`,
  );
});

it('revokes Pro', async () => {
  const { user } = await server.signIn();
  await runCommand('grant', user.email, '--days', '30');
  await runCommand('revoke', user.email);
  expect(await runCommand('show', user.email)).toBe(`${user.email}: free`);
});

it('names an email that has no account', async () => {
  await expect(runCommand('show', 'nobody@example.com')).rejects.toThrow('nobody@example.com');
});

it.each([
  'grant a@example.com',
  'grant a@example.com --days 0',
  'grant a@example.com b@example.com --days 30',
  'revoke a@example.com --days 30',
  'extend a@example.com',
])('prints the usage for "%s"', async commandLine => {
  await expect(runCommand(...commandLine.split(' '))).rejects.toThrow('Usage:');
});
