import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { groupPeopleByAddress } from './addressGroups.js';
import { createPlaceNotFoundError } from './errors.js';
import { addSameAddressPlaces } from './sameAddressPlaces.js';
import type { Place, PlaceContent, PlaceListItem } from './schemas.js';
import {
  FEATURES_COLUMN,
  LIST_ITEM_COLUMNS,
  MEDIA_COUNT_COLUMNS,
  THUMBNAIL_COLUMN,
} from './selectLists.js';
import { deriveSummary } from './summary.js';

// These select lists expect a row called `place`, and the language as $1.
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
  place.easy_language_body AS "easyLanguageBody", place.inscription,
  CASE WHEN place.kind = 'person' THEN json_build_object(
    'birthName', place.birth_name,
    'birthDate', get_public_birth_date(place.birth_date, place.death_date),
    'deathDate', place.death_date,
    'fate', localize(place.fate_de, place.fate_en, $1),
    'fateLanguage', get_text_language(place.fate_de, place.fate_en, $1))
  END AS person,
  localize(place.credit, place.credit_en, $1) AS credit, place.source_url AS "sourceUrl",
  build_then_and_now_json(place.id) AS "thenAndNow",
  (SELECT ${FEATURES_COLUMN} FROM (
     SELECT ${MEDIA_COUNT_COLUMNS} FROM place_media JOIN media ON media.id = media_id
     WHERE place_id = place.id
   ) AS counts) AS features,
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

const addSummary = <Row extends WithStoredSummary<PlaceContent>>(row: Row) => ({
  ...row,
  summary: row.summary ?? deriveSummary(row.body),
});

export async function listPublishedPlaces(
  database: Queryable,
  language: Language,
): Promise<PlaceListItem[]> {
  const places = await queryRows<PlaceListItem>(
    database,
    // Neighbours share an address and coordinate digits, so this order compresses best.
    `SELECT ${LIST_ITEM_COLUMNS}, format_media_url(cover.thumbnail_file_name) AS "thumbnailUrl",
       ${FEATURES_COLUMN}
     FROM published_places AS place
     LEFT JOIN place_covers AS cover ON cover.place_id = place.id
     LEFT JOIN (
       SELECT place_id, ${MEDIA_COUNT_COLUMNS}
       FROM place_media JOIN media ON media.id = media_id GROUP BY place_id
     ) AS counts ON counts.place_id = place.id
     ORDER BY place.address COLLATE "C", place.lat, place.id`,
    [language],
  );
  const groupByPlaceId = groupPeopleByAddress(places);
  return places.map((place) => ({
    ...place,
    addressGroupId: groupByPlaceId.get(place.id)?.[0]?.id,
  }));
}

export async function getPublishedPlace(
  database: Queryable,
  placeId: string,
  language: Language,
): Promise<Place> {
  const row = await queryOptionalRow<WithStoredSummary<Place>>(
    database,
    {
      name: 'find_published_place',
      text: `SELECT ${CONTENT_COLUMNS}, ${TOURS_COLUMN} FROM published_places AS place WHERE place.id = $2`,
    },
    [language, placeId],
  );
  if (!row) throw createPlaceNotFoundError(placeId);
  const toursInLanguage = row.tours.filter((tour) => tour.language === language);
  const tours = toursInLanguage.length > 0 ? toursInLanguage : row.tours;
  const content = addSummary({ ...row, tours });
  const [place = content] = await addSameAddressPlaces(database, [content], language);
  return place;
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
  const places = await addSameAddressPlaces(database, rows.map(addSummary), language);
  return new Map(places.map((place) => [place.id, place]));
}
