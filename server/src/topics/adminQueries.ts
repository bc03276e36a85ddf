import { queryRow, queryRows, type Queryable } from '../database/queries.js';
import { EDITABLE_MEDIA_JSON } from '../media/editableMedia.js';
import type { AdminTopic } from './adminSchemas.js';

const SELECT_ADMIN_TOPICS = `SELECT
    id, key, color, icon, status, revision, last_mutation_id AS "lastMutationId",
    json_build_object('de', title_de, 'en', title_en) AS title,
    json_build_object('de', short_title_de, 'en', short_title_en) AS "shortTitle",
    json_build_object('de', intro_de, 'en', intro_en) AS intro,
    easy_language_intro AS "easyLanguageIntro",
    period_start AS "periodStart", period_end AS "periodEnd",
    (SELECT ${EDITABLE_MEDIA_JSON}
     FROM media WHERE id = topics.cover_media_id) AS cover,
    array(
      SELECT json_build_object(
        'key', key, 'name', json_build_object('de', name_de, 'en', name_en),
        'isSensitive', is_sensitive, 'icon', categories.icon,
        'placeCount',
          (SELECT count(*) FROM places WHERE topic_id = topics.id AND category = categories.key))
      FROM categories WHERE topic_id = topics.id ORDER BY sort_index, key
    ) AS categories,
    (SELECT count(*) FROM places WHERE topic_id = topics.id AND status = 'published')
      AS "placeCount"
  FROM topics`;

export function listAdminTopics(database: Queryable): Promise<AdminTopic[]> {
  return queryRows(database, `${SELECT_ADMIN_TOPICS} ORDER BY sort_index, key`);
}

export function getAdminTopic(database: Queryable, id: string): Promise<AdminTopic> {
  return queryRow(database, `${SELECT_ADMIN_TOPICS} WHERE id = $1`, [id]);
}

export interface TopicState {
  id: string;
  key: string;
  status: AdminTopic['status'];
  sortIndex: number;
  revision: number;
  lastMutationId: string | null;
  categoryKeys: string[];
}

export function listTopicStatesForUpdate(transaction: Queryable): Promise<TopicState[]> {
  return queryRows(
    transaction,
    `SELECT id, key, status, sort_index AS "sortIndex", revision,
       last_mutation_id AS "lastMutationId",
       array(SELECT key FROM categories WHERE topic_id = topics.id) AS "categoryKeys"
     FROM topics ORDER BY id FOR NO KEY UPDATE`,
  );
}
