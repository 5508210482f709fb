import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { Email } from '../auth/schemas.ts';
import type { Dependencies } from '../dependencies.ts';
import { extendEntitlement } from './extendEntitlement.ts';
import { findEntitlement } from './findEntitlement.ts';

const USAGE = 'Usage: entitlement grant EMAIL --days COUNT | revoke EMAIL | show EMAIL';
const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_DAY_COUNT = 36_500;

const DayCount = v.pipe(
  v.string(),
  v.digits(),
  v.toNumber(),
  v.minValue(1),
  v.maxValue(MAX_DAY_COUNT),
);

const Command = v.variant('action', [
  v.object({ action: v.literal('grant'), email: Email, days: DayCount }),
  v.object({ action: v.picklist(['revoke', 'show']), email: Email, days: v.undefined() }),
]);

function parseCommand(args: string[]): v.InferOutput<typeof Command> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { days: { type: 'string' } },
  });
  const [action, email, ...extraArguments] = positionals;
  const command = v.safeParse(Command, { action, email, days: values.days });
  if (!command.success || extraArguments.length > 0)
    throw new Error(`${USAGE}\nCOUNT is an integer from 1 to ${MAX_DAY_COUNT}.`);
  return command.output;
}

/** Applies the operator's command, and returns a line that describes the resulting entitlement. */
export async function runEntitlementCommand(
  args: string[],
  dependencies: Pick<Dependencies, 'database' | 'getCurrentTime'>,
): Promise<string> {
  const { database, getCurrentTime } = dependencies;
  const command = parseCommand(args);
  const user = await database.users.findOne({ where: { email: command.email } });
  if (!user) throw new Error(`No account has the email ${command.email}`);

  if (command.action === 'grant') {
    const expiresAt = new Date(getCurrentTime().getTime() + command.days * DAY_MS);
    await extendEntitlement(database, { userId: user.id, plan: null, expiresAt });
  } else if (command.action === 'revoke') {
    await database.entitlements.destroy({ where: { userId: user.id } });
  }

  const { expiresAt } = await findEntitlement(user.id, dependencies);
  return `${user.email}: ${expiresAt ? `pro until ${expiresAt}` : 'free'}`;
}
