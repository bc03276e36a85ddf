import { executeStatement, type Queryable } from '../database/queries.js';

/** An editor who decides on their own proposal needs no notification. */
export async function recordDecision(transaction: Queryable, placeId: string, editorId: string) {
  await executeStatement(
    transaction,
    `INSERT INTO proposal_decisions (place_id)
     SELECT id FROM places WHERE id = $1 AND created_by <> $2
     ON CONFLICT (place_id) DO UPDATE SET is_seen = false, is_mailed = false`,
    [placeId, editorId],
  );
}

export async function markDecisionsSeen(database: Queryable, userId: string, placeIds: string[]) {
  await executeStatement(
    database,
    `UPDATE proposal_decisions SET is_seen = true
     WHERE place_id IN (SELECT id FROM places WHERE created_by = $1 AND id = ANY($2))`,
    [userId, placeIds],
  );
}
