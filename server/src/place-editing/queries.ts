import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { LIST_ITEM_COLUMNS, THUMBNAIL_COLUMN } from '../places/queries.js';
import type { EditablePlace, EditablePlacePage, PlaceListQuery } from './schemas.js';
import { createPlaceNotFoundError } from './storedPlace.js';

const PAGE_SIZE = 50;

export async function getEditablePlace(
  database: Queryable,
  placeId: string,
): Promise<EditablePlace> {
  const place = await queryOptionalRow<EditablePlace>(
    database,
    `SELECT id, topic_id AS "topicId", category, address, lat, lon,
       json_build_object('de', title_de, 'en', title_en) AS title,
       json_build_object('de', summary_de, 'en', summary_en) AS summary,
       json_build_object('de', body_de, 'en', body_en) AS body,
       period_start AS "periodStart", period_end AS "periodEnd", credit, source_url AS "sourceUrl",
       array(
         SELECT build_media_json(media, 'de')::jsonb
           || jsonb_build_object('caption', jsonb_build_object('de', caption_de, 'en', caption_en))
         FROM place_media JOIN media ON media.id = media_id
         WHERE place_id = places.id ORDER BY sort_index
       ) AS media,
       status, reject_reason AS "rejectReason", is_geocoded AS "isGeocoded",
       (SELECT count(DISTINCT tour_id) FROM tour_stops WHERE place_id = places.id) AS "tourCount",
       revision, last_mutation_id AS "lastMutationId"
     FROM places WHERE id = $1`,
    [placeId],
  );
  if (!place) throw createPlaceNotFoundError(placeId);
  return place;
}

/** Places of any status, by title. The cursor is the ID of the previous page's last place. */
export async function listEditablePlaces(
  database: Queryable,
  { q, status, topicId, cursor }: PlaceListQuery,
  language: Language,
): Promise<EditablePlacePage> {
  const rows = await queryRows<EditablePlacePage['items'][number]>(
    database,
    `WITH sorted_places AS NOT MATERIALIZED (
       SELECT *, localize(title_key_de, title_key_en, $1) COLLATE "C" AS sort_key
       FROM places JOIN place_search ON place_id = id
     ), search AS MATERIALIZED (
       SELECT to_name_query($2, 'prefix') AS name_query, nullif(to_search_key($2), '') AS key
     )
     SELECT ${LIST_ITEM_COLUMNS}, ${THUMBNAIL_COLUMN}, status
     FROM sorted_places AS place, search
     WHERE ($2 = '' OR external_id = $2 OR name_vector @@ name_query
         OR strpos(title_key_de, search.key) > 0 OR strpos(title_key_en, search.key) > 0)
       AND ($3::text IS NULL OR status = $3)
       AND ($4::uuid IS NULL OR topic_id = $4)
       AND ($5::uuid IS NULL OR (sort_key, id) > (SELECT sort_key, id FROM sorted_places WHERE id = $5))
     ORDER BY sort_key, id
     LIMIT $6`,
    [language, q ?? '', status, topicId, cursor, PAGE_SIZE + 1],
  );
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
