import { queryOptionalRow, type Queryable } from '../database/queries.js';
import { createDeletedAccountError } from '../users/errors.js';
import { USER_COLUMNS } from '../users/queries.js';
import type { User } from '../users/schemas.js';

export async function updateDisplayName(
  database: Queryable,
  userId: string,
  displayName: string | null,
): Promise<User> {
  const user = await queryOptionalRow<User>(
    database,
    `UPDATE users SET display_name = nullif($2, '') WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, displayName],
  );
  if (!user) throw createDeletedAccountError();
  return user;
}
