import { executeStatement, type Queryable } from './queries.js';

/** Expires cached content once a day, since `get_public_birth_date` depends on the date. */
export function renewContentVersion(database: Queryable): Promise<number> {
  return executeStatement(
    database,
    `UPDATE content_version SET version = gen_random_uuid(), renewed_on = current_date
     WHERE renewed_on < current_date`,
  );
}
