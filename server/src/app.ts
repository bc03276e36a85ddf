import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppContext, AppDependencies } from './context.js';
import { createContentCache } from './http/contentCache.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRequestLog } from './http/requestLog.js';
import { LIMITS } from './limits.js';
import { operations } from './operations.js';
import { createManifestCache } from './tours/manifestCache.js';

const convertToExpressPath = (openApiPath: string) => openApiPath.replace(/\{(\w+)\}/g, ':$1');

export function createApp(dependencies: AppDependencies): Express {
  const { config, pool, logger, allowedOrigins } = dependencies;
  const context: AppContext = {
    ...dependencies,
    contentCache: createContentCache(pool),
    manifestCache: createManifestCache(pool),
  };
  const parseJsonBody = express.json({ limit: LIMITS.jsonBodyMaxBytes });

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLog(logger));
  app.use(
    helmet({
      crossOriginResourcePolicy: { policy: allowedOrigins ? 'cross-origin' : 'same-origin' },
      // The pages use relative URLs, and the directive would break their forms on plain HTTP.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  if (allowedOrigins) {
    app.use(cors({ origin: allowedOrigins, exposedHeaders: ['ETag', 'Content-Disposition'] }));
  }

  for (const operation of operations) {
    const bodyParsers = operation.body && !operation.bodyContentType ? [parseJsonBody] : [];
    app[operation.method](
      convertToExpressPath(operation.path),
      ...bodyParsers,
      (request, response) => operation.serve(request, response, context),
    );
  }

  app.use(() => {
    throw new ApiError('not_found', 'No operation matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
