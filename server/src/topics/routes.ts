import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { adminTopicOperations } from './adminRoutes.js';
import { listPublishedTopics } from './queries.js';
import { topicSchema } from './schemas.js';

const listTopics = defineOperation({
  operationId: 'listTopics',
  summary: 'List the published topics in their display order',
  method: 'get',
  path: '/topics',
  access: 'public',
  response: z.array(topicSchema),
  isCached: true,
  handle: ({ language }, { pool }) => listPublishedTopics(pool, language),
});

export const topicOperations = [listTopics, ...adminTopicOperations];
