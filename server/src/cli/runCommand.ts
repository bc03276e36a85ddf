import pg from 'pg';

import { loadConfig, loadEnvironment, OperatorError } from '../config.js';
import { createServiceContext, type ServiceContext } from '../context.js';
import { assertDatabaseReachable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';

const UNDEFINED_TABLE_CODE = '42P01';

/** Runs a command against the configured database, and closes the connections afterwards. */
export async function runWithContext(command: (context: ServiceContext) => Promise<void>) {
  const config = loadConfig(loadEnvironment());
  await assertDatabaseReachable(config.databaseUrl);
  const context = createServiceContext(config);
  try {
    await command(context);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE)) throw error;
    throw new OperatorError(`${error.message}. Run the command migrate first.`, { cause: error });
  } finally {
    await context.pool.end();
  }
}

/** Ends the process. An expected failure prints its message alone, any other its stack too. */
export function exitWithError(error: unknown): never {
  const isExpected = error instanceof OperatorError || error instanceof ApiError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
