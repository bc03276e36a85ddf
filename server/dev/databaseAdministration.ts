import pg from 'pg';

import { OperatorError } from '../src/config.js';
import { connectClient } from '../src/database/connection.js';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

/** Runs a statement such as CREATE DATABASE on the server of `databaseUrl`, outside that database. */
export async function runAdministrativeStatement(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE))
      throw error;
    throw new OperatorError(`${error.message}. Set DATABASE_URL to a role with CREATEDB.`, {
      cause: error,
    });
  } finally {
    await client.end();
  }
}

export async function isExistingDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runAdministrativeStatement(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await isExistingDatabase(databaseUrl)) return;
  const databaseName = getDatabaseName(databaseUrl);
  await runAdministrativeStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database of `databaseUrl` from `templateName`, which must have no connection. */
export async function copyDatabase(templateName: string, databaseUrl: string): Promise<void> {
  const [target, template] = [getDatabaseName(databaseUrl), templateName].map(pg.escapeIdentifier);
  await runAdministrativeStatement(databaseUrl, `CREATE DATABASE ${target} TEMPLATE ${template}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdministrativeStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
