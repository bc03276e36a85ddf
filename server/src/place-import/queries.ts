import { executeStatement, queryRows, type Queryable } from '../database/queries.js';
import { mapInSlices } from '../timeSlices.js';
import type { PlaceIdentity } from './placeIndex.js';
import type { CatalogTopic } from './rows/topicCatalog.js';
import { PLACE_VALUE_KEYS, type PlaceRecord } from './rows/types.js';

const WRITTEN_COLUMNS = [
  ...PLACE_VALUE_KEYS,
  'is_geocoded',
  'revision',
  'imported_revision',
  'import_key',
];
const COLUMN_LIST = WRITTEN_COLUMNS.join(', ');

const EXPORT_BATCH_SIZE = 250;

// A proposal belongs to its contributor until an editor approves it.
const IS_MUSEUM_PLACE = `places.status IN ('published', 'archived')`;

export function listCatalogTopics(database: Queryable): Promise<CatalogTopic[]> {
  return queryRows(
    database,
    `SELECT id, key, ARRAY[title_de, title_en, short_title_de, short_title_en] AS names,
       (SELECT coalesce(json_agg(json_build_object('key', key, 'names', ARRAY[name_de, name_en]) ORDER BY sort_index), '[]')
        FROM categories WHERE topic_id = topics.id) AS categories
     FROM topics ORDER BY sort_index, key`,
  );
}

/** Returns up to `pageSize` places whose ID follows `afterId`. */
export function listPlaceIdentities(
  database: Queryable,
  afterId: string | null,
  pageSize: number,
): Promise<PlaceIdentity[]> {
  return queryRows(
    database,
    `SELECT id, topic_id, external_id, import_key, title_de, title_en, lat, lon FROM places
     WHERE ${IS_MUSEUM_PLACE} AND ($1::uuid IS NULL OR id > $1) ORDER BY id LIMIT $2`,
    [afterId, pageSize],
  );
}

export function listPlaceRecords(database: Queryable, ids: string[]): Promise<PlaceRecord[]> {
  return queryRows(database, `SELECT id, ${COLUMN_LIST} FROM places WHERE id = ANY($1)`, [ids]);
}

export interface PlaceBatch {
  placeCount: number;
  json: string;
}

export async function serializePlaces(places: PlaceRecord[]): Promise<PlaceBatch> {
  const items = await mapInSlices(places, (place) => JSON.stringify(place));
  return { placeCount: places.length, json: `[${items.join()}]` };
}

/** The places belong to the museum: with `created_by`, they would count as proposals. */
export async function insertPlaces(database: Queryable, { json }: PlaceBatch): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO places (id, ${COLUMN_LIST}, status)
     SELECT id, ${COLUMN_LIST}, 'published' FROM json_populate_recordset(NULL::places, $1)`,
    [json],
  );
}

/** Returns the number of updated places, which omits those that were saved since they were read. */
export async function updatePlaces(database: Queryable, { json }: PlaceBatch): Promise<number> {
  return executeStatement(
    database,
    `UPDATE places
     SET ${WRITTEN_COLUMNS.map((column) => `${column} = incoming.${column}`).join(', ')},
       last_mutation_id = NULL, updated_at = now()
     FROM json_populate_recordset(NULL::places, $1) AS incoming
     WHERE places.id = incoming.id AND places.revision = incoming.revision - 1`,
    [json],
  );
}

export type ExportedPlace = PlaceRecord & { topic: string; status: string };

/** Yields the places in batches, all from one snapshot. The cursor ends with `transaction`. */
export async function* streamExportedPlaces(
  transaction: Queryable,
): AsyncGenerator<ExportedPlace[]> {
  await executeStatement(
    transaction,
    `DECLARE exported_places NO SCROLL CURSOR FOR
     SELECT places.id, ${WRITTEN_COLUMNS.map((column) => `places.${column}`).join(', ')},
       places.status, topics.key AS topic
     FROM places JOIN topics ON topics.id = places.topic_id
     WHERE ${IS_MUSEUM_PLACE}
     ORDER BY topics.sort_index, topics.key, coalesce(places.title_de, places.title_en), places.id`,
  );
  let places: ExportedPlace[];
  do {
    places = await queryRows(transaction, `FETCH ${EXPORT_BATCH_SIZE} FROM exported_places`);
    yield places;
  } while (places.length === EXPORT_BATCH_SIZE);
}
