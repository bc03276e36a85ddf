import express, { type Express } from 'express';
import helmet from 'helmet';

import { createManifestCache } from './bundles/manifestCache.js';
import type { AppContext, AppDependencies } from './context.js';
import { createTileSetReader } from './historical-maps/queries.js';
import { createContentCache } from './http/contentCache.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createEtag } from './http/etag.js';
import { createRequestLog } from './http/requestLog.js';
import { LIMITS } from './limits.js';
import { operations } from './operations.js';
import { authenticateToken } from './users/sessions.js';
import { createErrorPageSender, PAGE_PATH_PREFIXES } from './web-pages/errorPage.js';

const convertToExpressPath = (openApiPath: string) => openApiPath.replace(/\{(\w+)\}/g, ':$1');

export function createApp(dependencies: AppDependencies): Express {
  const { config, pool, logger } = dependencies;
  const context: AppContext = {
    ...dependencies,
    contentCache: createContentCache(pool),
    manifestCache: createManifestCache(dependencies),
    tileSetReader: createTileSetReader(pool),
    findCaller: (token) => authenticateToken(pool, token),
  };
  const parseJsonBody = express.json({ limit: LIMITS.jsonBodyMaxBytes });

  const app = express();
  app.disable('x-powered-by');
  app.set('etag', createEtag);
  app.set('trust proxy', config.trustedProxyCount ?? 'loopback');
  app.use(createRequestLog(logger));
  app.use(
    helmet({
      // The pages use relative URLs, and the directive would break their forms on plain HTTP.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );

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
  app.use(PAGE_PATH_PREFIXES, createErrorHandler(logger, createErrorPageSender(config)));
  app.use(createErrorHandler(logger));
  return app;
}
