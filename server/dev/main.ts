import express from 'express';
import { createApp } from '../src/createApp.ts';
import { createDependencies } from '../src/createDependencies.ts';
import { startServer, stopOnSignal } from '../src/startServer.ts';
import { createAiStandIn } from './ai/standIn.ts';
import { createControlRouter } from './controlRouter.ts';
import { createDevConfig } from './devConfig.ts';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.ts';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './localDatabase.ts';
import { startLocalInbox } from './localInbox.ts';
import { applySimulatedTime, getRequestTime } from './requestClock.ts';

await createDatabaseIfMissing(DEV_DATABASE_URL);

const inbox = await startLocalInbox(message => {
  if (process.env.PRINT_SIGN_IN_CODES !== 'false')
    console.log(`Sign-in code for ${message.to}: ${message.code}`);
});
const config = createDevConfig({
  SMTP_URL: inbox.smtpUrl,
  ...process.env,
  DATABASE_URL: DEV_DATABASE_URL,
});
const releaseDependencies = await createDependencies(config);
const aiStandIn = createAiStandIn(releaseDependencies);
const dependencies = {
  ...releaseDependencies,
  ...aiStandIn.dependencies,
  receiptVerifier: fakeReceiptVerifier,
  getCurrentTime: getRequestTime,
};
const app = express()
  .use(applySimulatedTime)
  .use('/dev/ai', aiStandIn.controlRouter)
  .use('/dev', createControlRouter(dependencies, inbox))
  .use(createApp(dependencies));
const server = await startServer(app, dependencies);

stopOnSignal(async () => {
  await server.stop();
  await inbox.stop();
});
