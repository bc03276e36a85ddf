import type pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config.js';
import { createPool } from './database/pool.js';
import type { ContentCache } from './http/contentCache.js';
import { createLogger } from './logger.js';
import type { Mailer } from './mail/mailer.js';
import { createRoutingEngine, type RoutingEngine } from './routing/engine.js';
import type { ManifestCache } from './tours/manifestCache.js';

/** What the API, the commands and the maintenance tasks all work with. */
export interface ServiceContext {
  config: Config;
  pool: pg.Pool;
  logger: Logger;
  routingEngine: RoutingEngine;
}

/** What an entry point passes to `createApp`. */
export interface AppDependencies extends ServiceContext {
  mailer: Mailer;
  /** Origins whose web pages may call the API. The phone app needs none. */
  allowedOrigins?: (string | RegExp)[];
}

/** What an operation's handler receives. */
export interface AppContext extends AppDependencies {
  contentCache: ContentCache;
  manifestCache: ManifestCache;
}

/** The caller ends `pool` when it is done. */
export function createServiceContext(
  config: Config,
  logger = createLogger(config.logLevel),
): ServiceContext {
  const pool = createPool(config.databaseUrl, logger);
  const routingEngine = createRoutingEngine({ pool, config });
  return { config, pool, logger, routingEngine };
}
