import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { assertCurrentRevision } from '../http/revisions.js';
import type { AdminHistoricalMap, HistoricalMapInput } from './adminSchemas.js';
import { HISTORICAL_MAP_COLUMNS } from './queries.js';

const ADMIN_COLUMNS = `${HISTORICAL_MAP_COLUMNS}, is_hidden AS "isHidden", revision,
  last_mutation_id AS "lastMutationId",
  json_build_object('de', title_de, 'en', title_en) AS title`;

export function listAdminHistoricalMaps(database: Queryable): Promise<AdminHistoricalMap[]> {
  return queryRows(
    database,
    `SELECT ${ADMIN_COLUMNS} FROM historical_maps ORDER BY year, external_id`,
  );
}

function selectAction(stored: AdminHistoricalMap, isHidden: boolean): NewChange['action'] {
  if (isHidden === stored.isHidden) return 'updated';
  return isHidden ? 'unpublished' : 'published';
}

export async function updateHistoricalMap(
  transaction: pg.PoolClient,
  {
    id,
    body,
    mergeBody,
    actorId,
  }: SaveRequest<HistoricalMapInput> & { id: string; actorId: string },
): Promise<AdminHistoricalMap> {
  const stored = await queryOptionalRow<AdminHistoricalMap>(
    transaction,
    `SELECT ${ADMIN_COLUMNS} FROM historical_maps WHERE id = $1 FOR UPDATE`,
    [id],
  );
  if (!stored) throw new ApiError('not_found', `No historical map has the id ${id}`);
  if (stored.lastMutationId === body.mutationId) return stored;
  assertCurrentRevision(stored, body.revision);
  const input = mergeBody(stored);

  await recordChange(transaction, {
    actorId,
    action: selectAction(stored, input.isHidden),
    subjectType: 'historical_map',
    subjectId: id,
  });
  return queryRow(
    transaction,
    `UPDATE historical_maps
     SET title_de = $2, title_en = $3, credit = $4, is_hidden = $5, last_mutation_id = $6,
       revision = revision + 1
     WHERE id = $1 RETURNING ${ADMIN_COLUMNS}`,
    [id, input.title.de, input.title.en, input.credit, input.isHidden, input.mutationId],
  );
}
