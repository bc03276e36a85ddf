import pg from 'pg';

import { OperatorError } from '../config.js';
import { createConnectionOptions } from './pool.js';

/** Opens one connection, or throws an OperatorError that says what to set. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${message || code}. ` +
        'Start PostgreSQL, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error },
    );
  }
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
