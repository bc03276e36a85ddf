import type pg from 'pg';
import type { Logger } from 'pino';

import type { ManifestCache } from './bundles/manifestCache.js';
import type { Config } from './config.js';
import { createPool } from './database/pool.js';
import type { TileSetReader } from './historical-maps/queries.js';
import type { ContentCache } from './http/contentCache.js';
import { createLogger } from './logger.js';
import type { Mailer } from './mail/mailer.js';
import { createRoutingEngine, type RoutingEngine } from './routing/engine.js';
import type { User } from './users/schemas.js';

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
}

/** The account that a request's bearer token belongs to. */
export type Caller = User;

/** What an operation's handler receives. */
export interface AppContext extends AppDependencies {
  contentCache: ContentCache;
  manifestCache: ManifestCache;
  tileSetReader: TileSetReader;
  findCaller: (token: string) => Promise<Caller | null>;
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
