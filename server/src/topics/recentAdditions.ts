import { z } from 'zod';

import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';

const MAX_AGE_DAYS = 30;
const MAX_ENTRY_COUNT = 20;

export const recentAdditionSchema = z
  .object({
    publishedAt: z.iso.datetime(),
    tour: z.object({ id: z.uuid(), title: z.string() }).nullable(),
    placeIds: z.array(z.uuid()).describe('In order of address. Empty for a tour.'),
    topicIds: z.array(z.uuid()),
  })
  .meta({ id: 'RecentAddition' });

// Content is added when it first becomes visible: at its creation, its approval or first
// publication, or its topic's launch, whichever is last. Publishing again adds nothing.
// All places of an import or a launch share one time, since now() is the transaction's start.
const RECENT_ADDITIONS = `
  WITH first_status_changes AS (
    SELECT DISTINCT ON (subject_id) subject_id, action, created_at FROM changes
    WHERE action IN ('approved', 'published', 'unpublished') ORDER BY subject_id, id
  ), launches AS (
    SELECT subject_id, created_at FROM first_status_changes WHERE action <> 'unpublished'
  ), dated_places AS (
    SELECT place.id, place.topic_id, place.address,
      greatest(place.created_at, approval.created_at, topic_launch.created_at) AS published_at
    FROM published_places AS place
    LEFT JOIN launches AS approval ON approval.subject_id = place.id
    LEFT JOIN launches AS topic_launch ON topic_launch.subject_id = place.topic_id
  ), recent_places AS (
    SELECT *, count(*) OVER (PARTITION BY published_at) > 1 AS is_bulk
    FROM dated_places WHERE published_at > now() - make_interval(days => $2)
  ), entries AS (
    -- An import of several files is several transactions, so one day's bulk additions are merged.
    SELECT max(published_at) AS published_at, NULL::json AS tour,
      array_agg(id ORDER BY address COLLATE "C", id) AS place_ids,
      array_agg(DISTINCT topic_id) AS topic_ids
    FROM recent_places
    GROUP BY published_at::date, CASE WHEN NOT is_bulk THEN id END
    UNION ALL
    SELECT greatest(tour.created_at, tour_launch.created_at, topic_launch.created_at),
      json_build_object('id', tour.id, 'title', tour.title), '{}',
      array_remove(ARRAY[tour.topic_id], NULL)
    FROM published_tours AS tour
    LEFT JOIN launches AS tour_launch ON tour_launch.subject_id = tour.id
    LEFT JOIN launches AS topic_launch ON topic_launch.subject_id = tour.topic_id
    WHERE tour.curated AND tour.language = $1
  )
  SELECT published_at AS "publishedAt", tour, place_ids AS "placeIds", topic_ids AS "topicIds"
  FROM entries WHERE published_at > now() - make_interval(days => $2)
  ORDER BY published_at DESC, cardinality(place_ids) DESC, tour->>'id' LIMIT $3`;

export function listRecentAdditions(
  database: Queryable,
  language: Language,
): Promise<z.infer<typeof recentAdditionSchema>[]> {
  return queryRows(database, RECENT_ADDITIONS, [language, MAX_AGE_DAYS, MAX_ENTRY_COUNT]);
}
