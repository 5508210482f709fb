import { runEntitlementCommand } from '../entitlement/runEntitlementCommand.ts';
import { runCommand } from './runCommand.ts';
import { withDatabase } from './withDatabase.ts';

await runCommand(() =>
  withDatabase(async database => {
    const dependencies = { database, getCurrentTime: () => new Date() };
    console.log(await runEntitlementCommand(process.argv.slice(2), dependencies));
  }),
);
