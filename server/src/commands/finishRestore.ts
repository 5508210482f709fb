import { finishRestore } from '../restore/finishRestore.ts';
import { runCommand } from './runCommand.ts';
import { withDatabase } from './withDatabase.ts';

await runCommand(async () => {
  const { newestUserCreatedAt } = await withDatabase(database =>
    finishRestore({ database, getCurrentTime: () => new Date() }),
  );
  console.log(
    `Ended all sessions. Accounts created after ${newestUserCreatedAt.toISOString()} return from their devices.`,
  );
});
