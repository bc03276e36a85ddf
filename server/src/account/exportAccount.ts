import type { ServiceContext } from '../context.js';
import { queryRows } from '../database/queries.js';
import type { User } from '../users/schemas.js';
import type { AccountExport } from './schemas.js';

/** One query per list of the export. `$1` is the user's ID. */
const LIST_QUERIES = {
  sessions: `
    SELECT created_at AS "createdAt", expires_at AS "expiresAt"
    FROM sessions WHERE user_id = $1 ORDER BY created_at`,
  tours: `
    SELECT id, title, description, language, status, is_listed AS "isListed", code,
      takedown_reason AS "takedownReason", distance_m AS "distanceM",
      duration_min AS "durationMin", created_at AS "createdAt", updated_at AS "updatedAt",
      ARRAY(
        SELECT json_build_object(
          'placeId', place_id,
          'placeTitle', localize(title_de, title_en, tours.language),
          'note', note
        )
        FROM tour_stops LEFT JOIN published_places ON published_places.id = place_id
        WHERE tour_id = tours.id ORDER BY sort_index
      ) AS stops
    FROM tours WHERE owner_id = $1 ORDER BY created_at`,
  proposals: `
    SELECT id, topic_id AS "topicId", category,
      json_build_object('de', title_de, 'en', title_en) AS title,
      json_build_object('de', summary_de, 'en', summary_en) AS summary,
      json_build_object('de', body_de, 'en', body_en) AS body,
      address, lat, lon, period_start AS "periodStart", period_end AS "periodEnd", credit,
      source_url AS "sourceUrl", status, reject_reason AS "rejectReason",
      ARRAY(
        SELECT media_id FROM place_media WHERE place_id = places.id ORDER BY sort_index
      ) AS "mediaIds",
      created_at AS "createdAt", updated_at AS "updatedAt"
    FROM places WHERE created_by = $1 ORDER BY created_at`,
  uploads: `
    SELECT id, kind, format_media_url(file_name) AS url,
      json_build_object('de', caption_de, 'en', caption_en) AS caption,
      credit, year, created_at AS "createdAt"
    FROM media WHERE uploaded_by = $1 ORDER BY created_at`,
  changes: `
    SELECT action, subject_type AS "subjectType", subject_id AS "subjectId",
      created_at AS "createdAt"
    FROM changes WHERE actor_id = $1 OR subject_id = $1 ORDER BY id`,
};

export async function exportAccount(
  { config, pool }: ServiceContext,
  user: User,
): Promise<AccountExport> {
  const loadList = <Name extends keyof typeof LIST_QUERIES>(name: Name) =>
    queryRows<AccountExport[Name][number]>(pool, LIST_QUERIES[name], [user.id]);

  return {
    formatVersion: 1,
    exportedAt: new Date().toISOString(),
    serverUrl: config.publicUrl,
    user,
    sessions: await loadList('sessions'),
    tours: await loadList('tours'),
    proposals: await loadList('proposals'),
    uploads: await loadList('uploads'),
    changes: await loadList('changes'),
  };
}
