import type { Logger } from 'pino';
import type { AiDependencies } from './ai/dependencies.ts';
import type { Mailer } from './auth/mailer.ts';
import type { Config } from './config.ts';
import type { Database } from './database/openDatabase.ts';
import type { Dataset } from './dataset/schema.ts';
import type { ReceiptVerifier } from './entitlement/receiptVerifier.ts';

/** What an entry point passes to `createApp`. */
export interface Dependencies extends AiDependencies {
  config: Config;
  logger: Logger;
  database: Database;
  dataset: Dataset;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  getCurrentTime: () => Date;
}
