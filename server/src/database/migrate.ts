import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { createConnectionOptions } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const ignoreMessage = () => undefined;

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: createConnectionOptions(databaseUrl),
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignoreMessage,
  });
  return migrations.map((migration) => migration.name);
}
