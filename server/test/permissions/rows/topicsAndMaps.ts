import { randomUUID } from 'node:crypto';

import { listAdminHistoricalMaps } from '../../../src/historical-maps/adminQueries.js';
import { listAdminTopics } from '../../../src/topics/adminQueries.js';
import { importMap } from '../../support/historicalMaps.js';
import { createTopicInput } from '../../support/topicInput.js';
import { EDITORS, type PermissionRows } from '../table.js';

export const rows: PermissionRows = {
  listAdminTopics: { expected: EDITORS, arrange: () => ({ url: '/admin/topics' }) },
  saveTopic: {
    expected: EDITORS,
    arrange: () => ({ url: `/admin/topics/${randomUUID()}`, json: createTopicInput() }),
  },
  reorderTopics: {
    expected: EDITORS,
    arrange: async ({ pool }) => ({
      url: '/admin/topic-order',
      json: { topicIds: (await listAdminTopics(pool)).map(({ id }) => id) },
    }),
  },
  listAdminHistoricalMaps: {
    expected: EDITORS,
    arrange: () => ({ url: '/admin/historical-maps' }),
  },
  saveHistoricalMap: {
    expected: EDITORS,
    async arrange(server) {
      await importMap(server);
      const [map] = await listAdminHistoricalMaps(server.pool);
      return {
        url: `/admin/historical-maps/${map?.id}`,
        json: { ...map, mutationId: randomUUID() },
      };
    },
  },
};
