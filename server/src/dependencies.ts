import type { Logger } from 'pino';
import type { AiDependencies } from './ai/dependencies.ts';
import type { Mailer } from './auth/mailer.ts';
import type { Config } from './config.ts';
import type { Database } from './database/openDatabase.ts';
import type { DatasetRepository } from './dataset/DatasetRepository.ts';
import type { ReceiptVerifier } from './entitlement/receiptVerifier.ts';

/** What an entry point passes to `createApp`. */
export interface Dependencies extends AiDependencies {
  config: Config;
  logger: Logger;
  database: Database;
  datasets: DatasetRepository;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  getCurrentTime: () => Date;
}
