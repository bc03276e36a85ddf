import { queryRow, type Queryable } from '../database/queries.js';
import { USER_COLUMNS } from '../users/queries.js';
import type { User } from '../users/schemas.js';

export function updateDisplayName(
  database: Queryable,
  userId: string,
  displayName: string | null,
): Promise<User> {
  return queryRow<User>(
    database,
    `UPDATE users SET display_name = nullif($2, '') WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, displayName],
  );
}
