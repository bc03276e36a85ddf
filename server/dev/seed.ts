import { fileURLToPath } from 'node:url';

import { importCity } from '../src/city-import/importCity.js';
import type { ServiceContext } from '../src/context.js';
import { executeStatement, queryExists } from '../src/database/queries.js';
import { grantRole } from '../src/users/queries.js';
import { roleSchema } from '../src/users/schemas.js';

export const SEED_DATA_DIRECTORY = fileURLToPath(new URL('seed-data', import.meta.url));

export const TEST_LOGINS = roleSchema.options.map((role) => ({
  email: `${role}@example.org`,
  role,
}));

/** Loads the seed data once: a second time would replace the streets of a city loaded on top. */
export async function seedDatabase(context: ServiceContext): Promise<void> {
  const { pool } = context;
  for (const { email, role } of TEST_LOGINS) await grantRole(pool, email, role);

  await executeStatement(
    pool,
    'CREATE TABLE IF NOT EXISTS dev_seed_runs (finished_at timestamptz)',
  );
  if (await queryExists(pool, 'SELECT FROM dev_seed_runs')) return;
  await importCity(context, SEED_DATA_DIRECTORY, { log: console.log });
  await executeStatement(pool, 'INSERT INTO dev_seed_runs VALUES (now())');
}
