import type pg from 'pg';

import { executeStatement, queryExists, queryOptionalRow } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import type { TopicInput } from './input.js';
import { assertUniqueNames } from './names.js';

type TopicWrite = TopicInput & { id: string; coverMediaId: string | null; sortIndex: number };

async function replaceCategories(transaction: pg.PoolClient, { id, categories }: TopicWrite) {
  const keys = categories.map((category) => category.key);
  // Waits for a request that assigns a place to one of the removed categories.
  await executeStatement(
    transaction,
    'SELECT FROM categories WHERE topic_id = $1 AND key <> ALL($2) FOR UPDATE',
    [id, keys],
  );
  const usedCategory = await queryOptionalRow<{ key: string }>(
    transaction,
    'SELECT category AS key FROM places WHERE topic_id = $1 AND category <> ALL($2) LIMIT 1',
    [id, keys],
  );
  if (usedCategory) {
    throw new ApiError('category_in_use', `Category ${usedCategory.key} still has places`);
  }
  await executeStatement(
    transaction,
    'DELETE FROM categories WHERE topic_id = $1 AND key <> ALL($2)',
    [id, keys],
  );
  for (const [index, { key, name, isSensitive, icon }] of categories.entries()) {
    await executeStatement(
      transaction,
      `INSERT INTO categories (topic_id, key, name_de, name_en, is_sensitive, sort_index, icon)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (topic_id, key) DO UPDATE
       SET name_de = $3, name_en = $4, is_sensitive = $5, sort_index = $6, icon = $7`,
      [id, key, name.de, name.en, isSensitive, index, icon ?? null],
    );
  }
}

/** Creates or overwrites a topic and its categories. */
export async function upsertTopic(transaction: pg.PoolClient, topic: TopicWrite): Promise<void> {
  const { id, key, title, shortTitle, intro } = topic;
  const isKeyTaken = await queryExists(
    transaction,
    'SELECT FROM topics WHERE key = $1 AND id <> $2',
    [key, id],
  );
  if (isKeyTaken) throw new ApiError('key_taken', `Another topic has the key ${key}`);
  await assertUniqueNames(transaction, topic);

  await executeStatement(
    transaction,
    `INSERT INTO topics (
       id, key, title_de, title_en, short_title_de, short_title_en, intro_de, intro_en,
       color, icon, period_start, period_end, cover_media_id, status, sort_index,
       easy_language_intro)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     ON CONFLICT (id) DO UPDATE SET
       key = $2, title_de = $3, title_en = $4, short_title_de = $5, short_title_en = $6,
       intro_de = $7, intro_en = $8, color = $9, icon = $10, period_start = $11, period_end = $12,
       cover_media_id = $13, status = $14, sort_index = $15, easy_language_intro = $16,
       revision = topics.revision + 1, updated_at = now()`,
    [
      id,
      key,
      title.de,
      title.en,
      shortTitle.de,
      shortTitle.en,
      intro.de,
      intro.en,
      topic.color,
      topic.icon,
      topic.periodStart,
      topic.periodEnd,
      topic.coverMediaId,
      topic.status,
      topic.sortIndex,
      topic.easyLanguageIntro,
    ],
  );
  await replaceCategories(transaction, topic);
}
