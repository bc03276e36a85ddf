import type pg from 'pg';

import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../database/queries.js';
import { createSharedReader } from '../database/sharedReader.js';
import type { Language } from '../http/language.js';
import type { Bounds } from '../http/schemas.js';
import type { MapDefinition } from './definition.js';
import type { HistoricalMap, TileSetKey } from './schemas.js';

export interface TileSet extends TileSetKey {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

const TILE_SET_URL = `'/historical-maps/' || id || '/' || tile_version`;

/** The fields of a HistoricalMap, but for its title and credit. */
export const HISTORICAL_MAP_COLUMNS = `id, year, bounds,
  min_zoom AS "minZoom", max_zoom AS "maxZoom",
  ${TILE_SET_URL} || '/thumbnail.jpg' AS "thumbnailUrl",
  ${TILE_SET_URL} || '/{z}/{x}/{y}.png' AS "tileUrlTemplate"`;

const TILE_SET_COLUMNS = `id, tile_version AS version, bounds,
  min_zoom AS "minZoom", max_zoom AS "maxZoom"`;

export function listHistoricalMaps(
  database: Queryable,
  language: Language,
): Promise<HistoricalMap[]> {
  return queryRows(
    database,
    `SELECT ${HISTORICAL_MAP_COLUMNS}, localize(title_de, title_en, $1) AS title,
       localize(credit, credit_en, $1) AS credit
     FROM published_historical_maps ORDER BY year, external_id, id`,
    [language],
  );
}

/** A map view requests dozens of tiles at once, which then share one query. */
export function createTileSetReader(pool: pg.Pool) {
  const listPublished = createSharedReader<TileSet>(pool, {
    name: 'list_published_tile_sets',
    text: `SELECT ${TILE_SET_COLUMNS} FROM published_historical_maps`,
  });
  return {
    listPublished,
    findPublished: async (key: TileSetKey) =>
      (await listPublished()).find(({ id, version }) => id === key.id && version === key.version),
  };
}

export type TileSetReader = ReturnType<typeof createTileSetReader>;

export async function findPreviewTileSet(
  database: Queryable,
  key: TileSetKey,
): Promise<TileSet | null> {
  const scan = await queryOptionalRow<{ preview: TileSet }>(
    database,
    `SELECT preview FROM map_scans
     WHERE id = $1 AND preview ->> 'version' = $2 AND preview_status = 'ready'`,
    [key.id, key.version],
  );
  return scan?.preview ?? null;
}

export function findTileSetByExternalId(
  database: Queryable,
  externalId: string,
): Promise<TileSet | null> {
  return queryOptionalRow(
    database,
    `SELECT ${TILE_SET_COLUMNS} FROM historical_maps WHERE external_id = $1`,
    [externalId],
  );
}

const DESCRIPTION_ASSIGNMENTS = ['title_de', 'title_en', 'year', 'credit', 'credit_en'].map(
  (column) => `${column} = CASE
    WHEN stored.${column}::text IS NOT DISTINCT FROM stored.imported_description ->> '${column}'
    THEN excluded.${column} ELSE stored.${column} END`,
);

/** Keeps what an editor has changed since the last import. Returns whether a row was written. */
export async function upsertImportedMap(
  database: Queryable,
  { externalId, title, year, credit, creditEn }: MapDefinition,
  { id, version, bounds, minZoom, maxZoom }: TileSet,
): Promise<boolean> {
  const description = { title_de: title.de, title_en: title.en, year, credit, credit_en: creditEn };
  const rowCount = await executeStatement(
    database,
    `INSERT INTO historical_maps AS stored (
       id, external_id, tile_version, bounds, min_zoom, max_zoom, imported_description,
       title_de, title_en, year, credit, credit_en
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (external_id) DO UPDATE SET
       tile_version = $3, bounds = $4, min_zoom = $5, max_zoom = $6, imported_description = $7,
       revision = stored.revision + 1, ${DESCRIPTION_ASSIGNMENTS.join(', ')}
     WHERE stored.tile_version <> $3 OR jsonb_strip_nulls(stored.imported_description) <> jsonb_strip_nulls($7)`,
    [
      id,
      externalId,
      version,
      bounds,
      minZoom,
      maxZoom,
      description,
      title.de,
      title.en,
      year,
      credit,
      creditEn,
    ],
  );
  return rowCount > 0;
}
