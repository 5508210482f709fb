import { parseArgs } from 'node:util';
import express from 'express';
import { createApp } from '../src/createApp.ts';
import { createDependencies } from '../src/createDependencies.ts';
import { startServer, stopOnSignal } from '../src/startServer.ts';
import { createAiStandIn } from './ai/standIn.ts';
import { createControlRouter } from './controlRouter.ts';
import { createDevConfig } from './devConfig.ts';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.ts';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  DEV_DATABASE_URL,
} from './localDatabase.ts';
import { startLocalInbox } from './localInbox.ts';

const { values: options } = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } });
const temporaryDatabase = options['temporary-database'] ? await createTemporaryDatabase() : null;
const databaseUrl = temporaryDatabase?.url ?? DEV_DATABASE_URL;
await createDatabaseIfMissing(databaseUrl);

const inbox = await startLocalInbox(message => {
  if (!temporaryDatabase) console.log(`Sign-in code for ${message.to}: ${message.code}`);
});
const config = createDevConfig({
  SMTP_URL: inbox.smtpUrl,
  ...process.env,
  DATABASE_URL: databaseUrl,
});
const aiStandIn = createAiStandIn(config);
const dependencies = {
  ...(await createDependencies(config)),
  ...aiStandIn.dependencies,
  receiptVerifier: fakeReceiptVerifier,
};
const app = express()
  .use('/dev/ai', aiStandIn.controlRouter)
  .use('/dev', createControlRouter(dependencies, inbox))
  .use(createApp(dependencies));
const server = await startServer(app, dependencies);

stopOnSignal(async () => {
  await server.stop();
  await inbox.stop();
  await temporaryDatabase?.drop();
});
