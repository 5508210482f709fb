import { parseConfig } from './config.ts';
import { createApp } from './createApp.ts';
import { createDependencies } from './createDependencies.ts';
import { scheduleExpiredRowDeletion } from './database/deleteExpiredRows.ts';
import { startServer, stopOnSignal } from './startServer.ts';

const dependencies = await createDependencies(parseConfig(process.env));
const server = await startServer(createApp(dependencies), dependencies);
dependencies.logger.info({ url: server.url }, 'listening');
scheduleExpiredRowDeletion(dependencies);
stopOnSignal(server.stop);
