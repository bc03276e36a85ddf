import { userInfo } from 'node:os';

import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
// Frees a connection whose server has stopped answering. No single import statement takes as long.
const QUERY_TIMEOUT_MS = 120_000;
// A new connection loads dictionaries and plans its statements, which takes longer than a search.
// With the default of 10 s, most requests to an idle server would have that latency.
const IDLE_TIMEOUT_MS = 180_000;

/** Fills in the operating system's user name as psql does; pg reads only $USER, which may be unset. */
export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return { connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
}

/** pg parses timestamps in no other style, and the server, database or role may set one. */
function setIsoDateStyle(client: pg.PoolClient, done: (error?: Error) => void): void {
  client.query('SET DateStyle = ISO').then(() => done(), done);
}

/** Rows carry `bigint` as a number and `timestamptz` as an ISO 8601 string, as responses do. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

  const pool = new pg.Pool({
    ...createConnectionOptions(databaseUrl),
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    types,
    verify: setIsoDateStyle,
  });
  // Without these listeners a database restart would end the process. The first covers idle
  // connections; on a checked-out one, the running or next query rejects with the cause.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
