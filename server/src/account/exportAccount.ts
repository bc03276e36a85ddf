import type { ServiceContext } from '../context.js';
import { queryRows } from '../database/queries.js';
import { MEDIA_DESCRIPTION_JSON } from '../media/editableMedia.js';
import type { MediaDescription } from '../media/schemas.js';
import { isDigestEnabled } from '../overview/queries.js';
import { ALL_PLACE_COLUMNS, expandPlaceColumns, type WithPlaceColumns } from '../places/columns.js';
import { refreshOwnedTourRoutes } from '../tours/routeRefresh.js';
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
          'note', note,
          'question', question
        )
        FROM tour_stops LEFT JOIN published_places ON published_places.id = place_id
        WHERE tour_id = tours.id ORDER BY sort_index
      ) AS stops
    FROM tours WHERE owner_id = $1 ORDER BY created_at`,
  proposals: `
    SELECT id, ${ALL_PLACE_COLUMNS}, status, reject_reason AS "rejectReason",
      ARRAY(
        SELECT media_id FROM place_media WHERE place_id = places.id ORDER BY sort_index
      ) AS "mediaIds",
      created_at AS "createdAt", updated_at AS "updatedAt"
    FROM places WHERE created_by = $1 ORDER BY created_at`,
  uploads: `
    SELECT id, kind, format_media_url(file_name) AS url,
      ${MEDIA_DESCRIPTION_JSON} AS description, created_at AS "createdAt"
    FROM media WHERE uploaded_by = $1 ORDER BY created_at`,
  changes: `
    SELECT action, subject_type AS "subjectType", subject_id AS "subjectId",
      created_at AS "createdAt"
    FROM changes WHERE actor_id = $1 OR subject_id = $1 ORDER BY id`,
};

type ProposalRow = WithPlaceColumns<AccountExport['proposals'][number]>;
type UploadRow = Omit<AccountExport['uploads'][number], keyof MediaDescription> & {
  description: MediaDescription;
};

export async function exportAccount(context: ServiceContext, user: User): Promise<AccountExport> {
  const { config, pool } = context;
  await refreshOwnedTourRoutes(context, user.id);
  const loadList = <Row extends object>(name: keyof typeof LIST_QUERIES) =>
    queryRows<Row>(pool, LIST_QUERIES[name], [user.id]);
  const proposals = await loadList<ProposalRow>('proposals');
  const uploads = await loadList<UploadRow>('uploads');

  return {
    formatVersion: 1,
    exportedAt: new Date().toISOString(),
    serverUrl: config.publicUrl,
    user,
    isDigestEnabled: await isDigestEnabled(pool, user.id),
    sessions: await loadList('sessions'),
    tours: await loadList('tours'),
    proposals: proposals.map(expandPlaceColumns),
    uploads: uploads.map(({ description, ...upload }) => ({ ...upload, ...description })),
    changes: await loadList('changes'),
  };
}
