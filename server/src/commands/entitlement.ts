import { openDatabase } from '../database/openDatabase.ts';
import { runEntitlementCommand } from '../entitlement/runEntitlementCommand.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('DATABASE_URL is required');
  const database = await openDatabase(DATABASE_URL);
  try {
    const dependencies = { database, getCurrentTime: () => new Date() };
    console.log(await runEntitlementCommand(process.argv.slice(2), dependencies));
  } finally {
    await database.sequelize.close();
  }
});
