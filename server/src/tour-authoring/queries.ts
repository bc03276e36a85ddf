import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { Author, TourRequest } from './author.js';
import { createTourNotFoundError } from '../tours/errors.js';
import type { AuthoredTour } from './schemas.js';

// Expects a row called `tour`, and the language as $1.
const STOPS_COLUMN = `
  array(
    SELECT json_build_object(
      'id', stop.id,
      'placeId', stop.place_id,
      'isHidden', visible.id IS NULL,
      'title', CASE WHEN place.status IN ('published', 'archived')
          AND (tour.curated OR place.topic_id IN (SELECT id FROM published_topics))
        THEN localize(place.title_de, place.title_en, $1) END,
      'position', CASE WHEN visible.id IS NOT NULL
        THEN json_build_object('lat', visible.lat, 'lon', visible.lon) END,
      'note', stop.note,
      'question', stop.question,
      'audio', build_media_json(audio, $1),
      'transcript', stop.transcript,
      'isStraightLeg', stop.is_straight_leg)
    FROM tour_stops AS stop
    JOIN places AS place ON place.id = stop.place_id
    LEFT JOIN routed_tour_stops AS visible ON visible.tour_id = tour.id AND visible.id = stop.id
    LEFT JOIN media AS audio ON audio.id = stop.audio_media_id
    WHERE stop.tour_id = tour.id
    ORDER BY stop.sort_index
  ) AS stops`;

/** Lists the tours that `author` may edit, most recently changed first. */
export function listAuthoredTours(
  database: Queryable,
  author: Author,
  language: Language,
  tourId: string | null = null,
): Promise<AuthoredTour[]> {
  return queryRows<AuthoredTour>(
    database,
    `SELECT
       id, title, description, language, curated, topic_id AS "topicId", revision, status, code,
       duration_min AS "durationMin", distance_m AS "distanceM", is_listed AS "isListed",
       takedown_reason AS "takedownReason", updated_at AS "updatedAt", ${STOPS_COLUMN}
     FROM tours AS tour
     WHERE (owner_id = $2 OR ($2 IS NULL AND owner_id IS NULL)) AND ($3::uuid IS NULL OR id = $3)
     ORDER BY updated_at DESC, id`,
    [language, author.ownerId, tourId],
  );
}

/** Throws `tour_not_found` for another author's tour too, which hides that it exists. */
export async function getAuthoredTour(
  database: Queryable,
  { author, language, tourId }: TourRequest,
): Promise<AuthoredTour> {
  const [tour] = await listAuthoredTours(database, author, language, tourId);
  if (!tour) throw createTourNotFoundError();
  return tour;
}
