import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.ts';
import { createRouter } from './http/createRouter.ts';
import { ApiError, handleError } from './http/errors.ts';
import { logSerializers } from './logger.ts';
import { resources } from './resources.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    pinoHttp({ logger: dependencies.logger, serializers: logSerializers, wrapSerializers: false }),
  );
  app.use(helmet());
  app.use(
    createRouter(
      resources.flatMap(resource => resource.endpoints),
      dependencies,
    ),
  );
  app.use(request => {
    throw new ApiError('not_found', `No endpoint matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
