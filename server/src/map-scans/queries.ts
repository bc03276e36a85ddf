import type pg from 'pg';

import { queryExists, queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import type { MapScan } from './schemas.js';

const SELECT_SCANS = `
  SELECT id, file_name AS "fileName", width, height, control_points AS points, problem,
    concat_ws('/', '/map-scans', id, image_key, 'reduced.jpg') AS "imageUrl",
    CASE WHEN preview IS NOT NULL THEN json_build_object(
      'version', preview -> 'version', 'bounds', preview -> 'bounds', 'minZoom', preview -> 'minZoom',
      'status', preview_status, 'progress', preview_progress,
      'tileUrlTemplate', concat_ws('/', '/historical-maps', id, preview ->> 'version', '{z}/{x}/{y}.png')
    ) END AS preview,
    EXISTS (SELECT FROM historical_maps WHERE id = map_scans.id) AS "hasMap",
    is_alignment_published AS "isAlignmentPublished"
  FROM map_scans`;

export function listScans(database: Queryable): Promise<MapScan[]> {
  return queryRows(database, `${SELECT_SCANS} ORDER BY created_at DESC`);
}

export function findScan(database: Queryable, id: string): Promise<MapScan | null> {
  return queryOptionalRow(database, `${SELECT_SCANS} WHERE id = $1`, [id]);
}

export async function getScan(database: Queryable, id: string): Promise<MapScan> {
  const scan = await findScan(database, id);
  if (!scan) throw new ApiError('not_found', `No map scan has the id ${id}`);
  return scan;
}

/** Reads the scan after taking its lock, so that it includes what the previous holder wrote. */
export async function lockScan(transaction: pg.PoolClient, id: string): Promise<MapScan> {
  await queryRows(transaction, 'SELECT FROM map_scans WHERE id = $1 FOR UPDATE', [id]);
  return getScan(transaction, id);
}

export function hasImageKey(database: Queryable, id: string, imageKey: string): Promise<boolean> {
  const text = 'SELECT FROM map_scans WHERE id = $1 AND image_key = $2';
  return queryExists(database, text, [id, imageKey]);
}
