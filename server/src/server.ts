import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';

import type { Express } from 'express';

import { OperatorError } from './config.js';
import type { AppDependencies } from './context.js';
import { serveAfterAcceptBacklog } from './http/acceptBacklog.js';
import { scheduleMaintenance } from './maintenance.js';

const SERVER_TIMEOUTS = {
  headersTimeout: 20_000,
  // Long enough for a 200 MB clip on a slow line.
  requestTimeout: 15 * 60_000,
  // Above the 60 s after which proxies commonly drop an idle connection.
  keepAliveTimeout: 65_000,
};
// 300 phones that open the app together make 1,500 connections, and Node's default is 511.
const CONNECTION_BACKLOG = 4096;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export async function listen(app: Express, port: number, host?: string): Promise<Server> {
  const server = createServer(SERVER_TIMEOUTS).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  serveAfterAcceptBacklog(server, app);
  await once(server.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening').catch(
    (error: Error) => {
      throw new OperatorError(
        `Cannot listen on port ${port}: ${error.message}. Set PORT to a free port.`,
      );
    },
  );
  return server;
}

/** Lets running requests finish, for up to SHUTDOWN_TIMEOUT_MS. */
export async function closeGracefully(server: Server): Promise<void> {
  // `close` alone would wait for the keep-alive timeout of each connection that was busy.
  const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await promisify(server.close.bind(server))();
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

/** Runs the maintenance tasks beside `servers`, and shuts everything down on SIGINT or SIGTERM. */
export async function serveUntilSignal(context: AppDependencies, servers: Server[]): Promise<void> {
  const stopMaintenance = scheduleMaintenance(context);
  // The listeners stay, because npm forwards a signal that the process group has received already.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  context.logger.info('Shutting down');
  await Promise.all([...servers.map(closeGracefully), stopMaintenance()]);
  await context.pool.end();
}
