import { executeStatement, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createPage } from '../http/paging.js';
import type { Change, ChangeListQuery, ChangePage } from './schemas.js';

const PAGE_SIZE = 50;

export type NewChange = Pick<Change, 'actorId' | 'action' | 'subjectType' | 'subjectId'> &
  Partial<Pick<Change, 'importCounts'>>;

/** Call it inside the transaction that makes the change. */
export async function recordChange(transaction: Queryable, change: NewChange): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO changes (actor_id, action, subject_type, subject_id, import_counts)
     VALUES ($1, $2, $3, $4, $5)`,
    [change.actorId, change.action, change.subjectType, change.subjectId, change.importCounts],
  );
}

export async function anonymizeChangeSubjects(
  transaction: Queryable,
  subjectIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE changes SET subject_id = NULL WHERE subject_id = ANY($1)',
    [subjectIds],
  );
}

/** Newest first. */
export async function listChanges(
  database: Queryable,
  { subjectId, cursor }: ChangeListQuery,
  language: Language,
): Promise<ChangePage> {
  const rows = await queryRows<Change>(
    database,
    `SELECT changes.id, actor_id AS "actorId", actors.display_name AS "actorName", action,
       subject_type AS "subjectType", subject_id AS "subjectId", changes.created_at AS "createdAt",
       import_counts AS "importCounts",
       CASE subject_type
         WHEN 'place' THEN
           (SELECT localize(title_de, title_en, $1) FROM places WHERE id = subject_id)
         WHEN 'topic' THEN
           (SELECT localize(title_de, title_en, $1) FROM topics WHERE id = subject_id)
         WHEN 'historical_map' THEN
           (SELECT localize(title_de, title_en, $1) FROM historical_maps WHERE id = subject_id)
         WHEN 'media' THEN
           (SELECT localize(caption_de, caption_en, $1) FROM media WHERE id = subject_id)
         WHEN 'tour' THEN (SELECT title FROM tours WHERE id = subject_id)
         WHEN 'user' THEN (SELECT display_name FROM users WHERE id = subject_id)
       END AS "subjectTitle"
     FROM changes LEFT JOIN users AS actors ON actors.id = changes.actor_id
     WHERE ($2::uuid IS NULL OR subject_id = $2) AND ($3::bigint IS NULL OR changes.id < $3)
     ORDER BY changes.id DESC
     LIMIT $4`,
    [language, subjectId ?? null, cursor ?? null, PAGE_SIZE + 1],
  );
  return createPage(rows, PAGE_SIZE, ({ id }) => String(id));
}
