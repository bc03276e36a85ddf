import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { Place, PlaceContent, PlaceListItem } from './schemas.js';
import { deriveSummary } from './summary.js';

// These select lists expect a row called `place`, and the language as $1.
export const LIST_ITEM_COLUMNS = `
  place.id, place.topic_id AS "topicId", place.category,
  localize(place.title_de, place.title_en, $1) AS title,
  place.address, place.lat, place.lon,
  place.period_start AS "periodStart", place.period_end AS "periodEnd"`;

export const THUMBNAIL_COLUMN = `
  (SELECT format_media_url(thumbnail_file_name) FROM place_covers WHERE place_id = place.id)
    AS "thumbnailUrl"`;

const CONTENT_COLUMNS = `
  ${LIST_ITEM_COLUMNS}, ${THUMBNAIL_COLUMN},
  -- The start of a body in the requested language takes precedence over a summary in the other.
  nullif(localize(
    coalesce(place.summary_de, left(place.body_de, 0)),
    coalesce(place.summary_en, left(place.body_en, 0)), $1), '') AS summary,
  coalesce(localize(place.body_de, place.body_en, $1), '') AS body,
  coalesce(
    get_text_language(place.body_de, place.body_en, $1),
    get_text_language(place.summary_de, place.summary_en, $1),
    get_text_language(place.title_de, place.title_en, $1)) AS "contentLanguage",
  place.credit, place.source_url AS "sourceUrl",
  (SELECT is_sensitive FROM categories WHERE topic_id = place.topic_id AND key = place.category)
    AS "isSensitive",
  array(
    SELECT build_media_json(media, $1) FROM place_media JOIN media ON media.id = media_id
    WHERE place_id = place.id ORDER BY sort_index
  ) AS media`;

const TOURS_COLUMN = `
  array(
    SELECT json_build_object(
      'id', tour.id, 'title', tour.title, 'language', tour.language,
      'durationMin', tour.duration_min, 'distanceM', tour.distance_m,
      'stopNumber', (
        SELECT count(*) FROM visible_tour_stops
        WHERE tour_id = tour.id AND sort_index <= visit.sort_index),
      'stopCount', (SELECT count(*) FROM visible_tour_stops WHERE tour_id = tour.id))
    FROM (
      SELECT tour_id, min(sort_index) AS sort_index FROM tour_stops
      WHERE place_id = place.id GROUP BY tour_id
    ) AS visit
    JOIN published_tours AS tour ON tour.id = visit.tour_id AND tour.curated
    ORDER BY tour.created_at
  ) AS tours`;

type WithStoredSummary<Row> = Omit<Row, 'summary'> & { summary: string | null };

const getSummary = (row: WithStoredSummary<PlaceContent>) => row.summary ?? deriveSummary(row.body);

export function listPublishedPlaces(
  database: Queryable,
  language: Language,
): Promise<PlaceListItem[]> {
  return queryRows<PlaceListItem>(
    database,
    // Neighbours share an address and coordinate digits, so this order compresses best.
    `SELECT ${LIST_ITEM_COLUMNS}, format_media_url(cover.thumbnail_file_name) AS "thumbnailUrl"
     FROM published_places AS place LEFT JOIN place_covers AS cover ON cover.place_id = place.id
     ORDER BY place.address COLLATE "C", place.lat, place.id`,
    [language],
  );
}

export async function findPublishedPlace(
  database: Queryable,
  placeId: string,
  language: Language,
): Promise<Place | null> {
  const row = await queryOptionalRow<WithStoredSummary<Place>>(
    database,
    {
      name: 'find_published_place',
      text: `SELECT ${CONTENT_COLUMNS}, ${TOURS_COLUMN} FROM published_places AS place WHERE place.id = $2`,
    },
    [language, placeId],
  );
  if (!row) return null;
  const toursInLanguage = row.tours.filter((tour) => tour.language === language);
  const tours = toursInLanguage.length > 0 ? toursInLanguage : row.tours;
  return { ...row, summary: getSummary(row), tours };
}

/** Returns places of any status, by ID. The caller decides who may see them. */
export async function findPlaceContents(
  database: Queryable,
  placeIds: string[],
  language: Language,
): Promise<Map<string, PlaceContent>> {
  const rows = await queryRows<WithStoredSummary<PlaceContent>>(
    database,
    {
      name: 'find_place_contents',
      text: `SELECT ${CONTENT_COLUMNS} FROM places AS place WHERE place.id = ANY($2)`,
    },
    [language, placeIds],
  );
  return new Map(rows.map((row) => [row.id, { ...row, summary: getSummary(row) }]));
}
