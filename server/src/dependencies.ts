import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer.ts';
import type { Config } from './config.ts';
import type { Database } from './database/openDatabase.ts';
import type { Dataset } from './dataset/schema.ts';

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  dataset: Dataset;
  mailer: Mailer;
  getCurrentTime: () => Date;
}
