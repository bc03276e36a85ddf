import { onTestFinished } from 'vitest';

import { queryRows, type Queryable } from '../../../src/database/queries.js';
import { insertPlace, insertTopic } from '../../support/fixtures.js';
import { EDITORS, type PermissionRow, type PermissionRows } from '../table.js';

function createPreviewRow(path: string): PermissionRow {
  return {
    expected: EDITORS,
    async arrange({ pool }) {
      const topic = await insertTopic(pool, { status: 'draft' });
      const place = await insertPlace(pool, { topic_id: topic.id });
      return { url: `/admin/topics/${topic.id}/preview${path.replace('{id}', place.id)}` };
    },
  };
}

/**
 * Earlier rows leave hundreds of identical topics, and each adds its marker images to a topic list.
 * They stay drafts until the test ends. Topics that a request has saved stay published.
 */
async function unpublishFixtureTopics(database: Queryable): Promise<void> {
  const topics = await queryRows<{ id: string }>(
    database,
    `UPDATE topics SET status = 'draft'
     WHERE status = 'published' AND last_mutation_id IS NULL RETURNING id`,
  );
  onTestFinished(async () => {
    const topicIds = topics.map(({ id }) => id);
    await database.query(`UPDATE topics SET status = 'published' WHERE id = ANY ($1)`, [topicIds]);
  });
}

export const rows: PermissionRows = {
  previewTopics: {
    expected: EDITORS,
    async arrange(server, owner) {
      await unpublishFixtureTopics(server.pool);
      return createPreviewRow('/topics').arrange(server, owner);
    },
  },
  previewPlaces: createPreviewRow('/places'),
  previewPlace: createPreviewRow('/places/{id}'),
  previewSearch: createPreviewRow('/search?q=Rathaus'),
  previewSearchPlaces: createPreviewRow('/search/places?q=Rathaus'),
  previewSearchPlaceIds: createPreviewRow('/search/place-ids?q=Rathaus'),
  previewTopicTours: createPreviewRow('/tours'),
  deleteTopic: {
    expected: EDITORS,
    arrange: async ({ pool }) => ({ url: `/admin/topics/${(await insertTopic(pool)).id}` }),
  },
};
