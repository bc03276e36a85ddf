import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createPage } from '../http/paging.js';
import type { Tour, TourListQuery, TourPage, TourStop, TourSummary } from './schemas.js';

/** Joins `track` to `stop`: its own audio, or for an educator that of a curated tour. */
const TRACK_JOIN = `
  LEFT JOIN LATERAL (
    SELECT stop.audio_media_id, stop.transcript WHERE tour.curated
    UNION ALL (
      SELECT source_stop.audio_media_id, source_stop.transcript
      FROM tour_stops AS source_stop
      JOIN published_tours AS source_tour ON source_tour.id = source_stop.tour_id
      WHERE NOT tour.curated AND source_tour.curated AND source_tour.language = tour.language
        AND source_stop.place_id = stop.place_id AND source_stop.audio_media_id IS NOT NULL
      ORDER BY source_tour.created_at, source_stop.sort_index
      LIMIT 1
    )
  ) AS track ON true
  LEFT JOIN media AS audio ON audio.id = track.audio_media_id`;

/** With TOUR_SUMMARY_JOIN, turns a row called `tour` into a TourSummary. */
const TOUR_SUMMARY_COLUMNS = `
  tour.id, tour.title, tour.description, tour.language, tour.curated, tour.topic_id AS "topicId",
  tour.duration_min AS "durationMin", tour.distance_m AS "distanceM", tour.revision, totals.*`;

const TOUR_SUMMARY_JOIN = `
  CROSS JOIN LATERAL (
    SELECT
      count(*) AS "stopCount",
      coalesce(sum(audio.duration_sec), 0) AS "audioDurationSec",
      format_media_url((array_remove(array_agg(
        (SELECT file_name FROM place_covers WHERE place_id = place.id) ORDER BY stop.sort_index
      ), NULL))[1]) AS "coverUrl",
      (array_agg(
        json_build_object('lat', place.lat, 'lon', place.lon) ORDER BY stop.sort_index
      ))[1] AS "startPosition",
      mode() WITHIN GROUP (ORDER BY place.period_start) AS year,
      coalesce(bool_or(category.is_sensitive), false) AS "isSensitive"
    FROM tour_stops AS stop
    JOIN published_places AS place ON place.id = stop.place_id
    JOIN categories AS category ON (category.topic_id, category.key) = (place.topic_id, place.category)
    ${TRACK_JOIN}
    WHERE stop.tour_id = tour.id
  ) AS totals`;

/** Expects the language, the topic ID, the cursor and the row count as $1 to $4. */
const LISTED_TOUR_PAGE = `
  SELECT * FROM published_tours
  WHERE (curated OR is_listed)
    AND ($1::text IS NULL OR language = $1)
    AND ($2::uuid IS NULL OR topic_id = $2)
    AND ($3::text IS NULL OR sort_key > $3)
  ORDER BY sort_key LIMIT $4`;

export type TourRow = TourSummary & Pick<Tour, 'code' | 'polyline'>;
export type TourStopRow = Omit<TourStop, 'place'> & { placeId: string };

/**
 * Lists curated tours, oldest first, and then listed educator tours, newest first. The tours in
 * `unroutedTourIds` have a stale or a provisional route.
 */
export async function readTourPage(
  database: Queryable,
  { language, topicId, cursor, limit }: TourListQuery,
): Promise<{ page: TourPage; unroutedTourIds: string[] }> {
  const rows = await queryRows<TourSummary & { sortKey: string; isUnrouted: boolean }>(
    database,
    {
      name: 'list_published_tours',
      text: `SELECT ${TOUR_SUMMARY_COLUMNS}, tour.sort_key AS "sortKey",
               (SELECT is_route_provisional OR inputs.route_input_hash IS DISTINCT FROM input_hash
                FROM tours JOIN tour_route_inputs AS inputs ON inputs.tour_id = tours.id
                WHERE tours.id = tour.id) AS "isUnrouted"
             FROM (${LISTED_TOUR_PAGE}) AS tour ${TOUR_SUMMARY_JOIN}
             ORDER BY tour.sort_key`,
    },
    [language, topicId, cursor, limit + 1],
  );
  const { items, nextCursor } = createPage(rows, limit, ({ sortKey }) => sortKey);
  return {
    page: { items: items.map(({ sortKey, isUnrouted, ...tour }) => tour), nextCursor },
    unroutedTourIds: items.filter(({ isUnrouted }) => isUnrouted).map(({ id }) => id),
  };
}

export function findPublishedTourRow(
  database: Queryable,

  tourId: string,
): Promise<TourRow | null> {
  return queryOptionalRow<TourRow>(
    database,
    {
      name: 'find_published_tour_row',
      text: `SELECT ${TOUR_SUMMARY_COLUMNS}, tour.code, tour.polyline
             FROM published_tours AS tour ${TOUR_SUMMARY_JOIN} WHERE tour.id = $1`,
    },
    [tourId],
  );
}

export function listVisibleStopRows(
  database: Queryable,
  tourId: string,
  language: Language,
): Promise<TourStopRow[]> {
  return queryRows<TourStopRow>(
    database,
    {
      name: 'list_visible_stop_rows',
      text: `SELECT
               stop.id, stop.place_id AS "placeId", stop.note, stop.question,
               build_media_json(audio, $2) AS audio, track.transcript,
               json_build_object(
                 'lat', coalesce(stop.route_lat, place.lat), 'lon', coalesce(stop.route_lon, place.lon)
               ) AS "routePoint",
               stop.polyline_index AS "polylineIndex",
               stop.leg_distance_m AS "legDistanceM", stop.is_straight_leg AS "isStraightLeg",
               stop.leg_steps AS "legSteps"
             FROM tours AS tour
             JOIN tour_stops AS stop ON stop.tour_id = tour.id
             JOIN published_places AS place ON place.id = stop.place_id
             ${TRACK_JOIN}
             WHERE tour.id = $1
             ORDER BY stop.sort_index`,
    },
    [tourId, language],
  );
}

export type MuseumTrack = Pick<TourStop, 'audio' | 'transcript'>;

/** Lists, for each place that has one, the track that an educator's tour in `language` plays. */
export function listMuseumTracks(database: Queryable, language: Language) {
  return queryRows<MuseumTrack & { placeId: string }>(
    database,
    `SELECT stop.place_id AS "placeId", build_media_json(audio, $1) AS audio, track.transcript
     FROM (VALUES (false, $1::text)) AS tour (curated, language)
     CROSS JOIN (
       SELECT DISTINCT place_id, NULL::uuid AS audio_media_id, NULL AS transcript
       FROM tour_stops WHERE audio_media_id IS NOT NULL
     ) AS stop
     ${TRACK_JOIN}
     WHERE audio.id IS NOT NULL`,
    [language],
  );
}

export async function findPublishedTourIdByCode(
  database: Queryable,
  code: string,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM published_tours WHERE code = $1',
    [code],
  );
  return row?.id ?? null;
}
