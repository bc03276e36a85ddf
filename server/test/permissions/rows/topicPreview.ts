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

export const rows: PermissionRows = {
  previewTopics: createPreviewRow('/topics'),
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
