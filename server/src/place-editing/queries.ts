import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createPage } from '../http/paging.js';
import { EDITABLE_MEDIA_JSON } from '../media/editableMedia.js';
import { ALL_PLACE_COLUMNS, expandPlaceColumns, type WithPlaceColumns } from '../places/columns.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { LIST_ITEM_COLUMNS, THUMBNAIL_COLUMN } from '../places/selectLists.js';
import { getGapCondition } from './gaps.js';
import type { EditablePlace, EditablePlacePage, PlaceListQuery } from './schemas.js';

const PAGE_SIZE = 50;

// Both expect the search text as $2. A key has no wildcard of LIKE, and the trigram index needs
// three of its characters.
const KEY_PATTERN = `(SELECT '%' || key || '%' FROM to_search_key($2) AS key WHERE length(key) >= 3)`;
// As a condition of the main query, PostgreSQL would test it on every place in title order.
const SELECT_MATCHING_IDS = `
  SELECT place_id FROM place_search
  WHERE name_vector @@ (SELECT to_name_query($2, 'prefix'))
    OR title_key_de LIKE ${KEY_PATTERN} OR title_key_en LIKE ${KEY_PATTERN}
  UNION ALL
  SELECT id FROM places WHERE external_id = $2`;

export async function getEditablePlace(
  database: Queryable,
  placeId: string,
): Promise<EditablePlace> {
  const place = await queryOptionalRow<WithPlaceColumns<EditablePlace>>(
    database,
    `SELECT id, ${ALL_PLACE_COLUMNS}, build_then_and_now_json(id) AS "thenAndNow",
       array(
         SELECT ${EDITABLE_MEDIA_JSON}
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
  return expandPlaceColumns(place);
}

/** Places of any status, by title. The cursor is the ID of the previous page's last place. */
export async function listEditablePlaces(
  database: Queryable,
  { q, status, topicId, gap, cursor }: PlaceListQuery,
  language: Language,
): Promise<EditablePlacePage> {
  const rows = await queryRows<EditablePlacePage['items'][number]>(
    database,
    `WITH sorted_places AS NOT MATERIALIZED (
       SELECT *, localize(title_key_de, title_key_en, $1) COLLATE "C" AS sort_key
       FROM places JOIN place_search ON place_id = id
     )
     SELECT ${LIST_ITEM_COLUMNS}, ${THUMBNAIL_COLUMN}, status
     FROM sorted_places AS place
     WHERE ($2 = '' OR place_id = ANY(array(${SELECT_MATCHING_IDS})))
       AND ($3::text IS NULL OR status = $3)
       AND ($4::uuid IS NULL OR topic_id = $4)
       AND ${gap ? getGapCondition(gap) : 'true'}
       AND ($5::uuid IS NULL
         OR (sort_key, place_id) > (SELECT sort_key, id FROM sorted_places WHERE id = $5))
     ORDER BY sort_key, place_id
     LIMIT $6`,
    [language, q ?? '', status, topicId, cursor, PAGE_SIZE + 1],
  );
  return createPage(rows, PAGE_SIZE, ({ id }) => id);
}
