import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import {
  acquireAdvisoryLock,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { assertCurrentRevision } from '../http/revisions.js';
import type { AdminHistoricalMap, HistoricalMapInput } from './adminSchemas.js';
import { HISTORICAL_MAP_COLUMNS, type TileSet } from './queries.js';

const ADMIN_COLUMNS = `${HISTORICAL_MAP_COLUMNS}, credit, credit_en AS "creditEn",
  is_hidden AS "isHidden", revision, last_mutation_id AS "lastMutationId",
  json_build_object('de', title_de, 'en', title_en) AS title,
  EXISTS (SELECT FROM map_scans WHERE id = historical_maps.id) AS "hasScan"`;

export function listAdminHistoricalMaps(database: Queryable): Promise<AdminHistoricalMap[]> {
  return queryRows(
    database,
    `SELECT ${ADMIN_COLUMNS} FROM historical_maps ORDER BY year, external_id, id`,
  );
}

function selectAction(stored: AdminHistoricalMap | null, isHidden: boolean): NewChange['action'] {
  if (!stored) return isHidden ? 'created' : 'published';
  if (isHidden === stored.isHidden) return 'updated';
  return isHidden ? 'unpublished' : 'published';
}

/** Ends the preview, so that only the map decides whether its tiles are served. */
async function consumePreviewTileSet(transaction: pg.PoolClient, id: string, version: string) {
  const scan = await queryOptionalRow<{ preview: TileSet }>(
    transaction,
    `SELECT preview FROM map_scans
     WHERE id = $1 AND preview ->> 'version' = $2 AND preview_status = 'ready' FOR UPDATE`,
    [id, version],
  );
  if (!scan) {
    throw new ApiError('preview_outdated', `Scan ${id} has no finished preview ${version}`);
  }
  await executeStatement(
    transaction,
    `UPDATE map_scans SET preview = NULL, preview_status = NULL, is_alignment_published = true
     WHERE id = $1`,
    [id],
  );
  return scan.preview;
}

/** Creates the map if there is none, with the values that it cannot exist without. */
async function upsertTileSet(
  transaction: pg.PoolClient,
  tileSet: TileSet,
  input: HistoricalMapInput,
) {
  if (input.year === undefined) throw createFieldError('year', 'expected a year for a new map');
  const { id, version, bounds, minZoom, maxZoom } = tileSet;
  await executeStatement(
    transaction,
    `INSERT INTO historical_maps (id, tile_version, bounds, min_zoom, max_zoom, year, credit, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 0)
     ON CONFLICT (id) DO UPDATE SET tile_version = $2, bounds = $3, min_zoom = $4, max_zoom = $5`,
    [id, version, bounds, minZoom, maxZoom, input.year, input.credit],
  );
}

export async function saveHistoricalMap(
  transaction: pg.PoolClient,
  request: SaveRequest<HistoricalMapInput> & { id: string; actorId: string },
): Promise<AdminHistoricalMap> {
  const { id, body, mergeBody, actorId } = request;
  // A row lock cannot order two requests that both create the map.
  await acquireAdvisoryLock(transaction, `save_historical_map ${id}`);
  const stored = await queryOptionalRow<AdminHistoricalMap>(
    transaction,
    `SELECT ${ADMIN_COLUMNS} FROM historical_maps WHERE id = $1 FOR UPDATE`,
    [id],
  );
  if (!stored && !body.previewVersion) {
    throw new ApiError('not_found', `No historical map has the id ${id}`);
  }
  if (stored?.lastMutationId === body.mutationId) return stored;
  assertCurrentRevision(stored ?? { revision: 0 }, body.revision);
  const input = mergeBody(stored);
  if (input.previewVersion) {
    const tileSet = await consumePreviewTileSet(transaction, id, input.previewVersion);
    await upsertTileSet(transaction, tileSet, input);
  }

  const action = selectAction(stored, input.isHidden);
  await recordChange(transaction, {
    actorId,
    action,
    subjectType: 'historical_map',
    subjectId: id,
  });
  const { title, year, credit, creditEn, isHidden, mutationId } = input;
  return queryRow(
    transaction,
    `UPDATE historical_maps
     SET title_de = $2, title_en = $3, year = $4, credit = $5, credit_en = $6, is_hidden = $7,
       last_mutation_id = $8, revision = revision + 1
     WHERE id = $1 RETURNING ${ADMIN_COLUMNS}`,
    [id, title.de, title.en, year, credit, creditEn, isHidden, mutationId],
  );
}
