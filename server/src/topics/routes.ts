import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { adminTopicOperations } from './adminRoutes.js';
import { listPublishedTopics } from './queries.js';
import { listRecentAdditions, recentAdditionSchema } from './recentAdditions.js';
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

const getRecentAdditions = defineOperation({
  operationId: 'listRecentAdditions',
  summary: 'List the places and curated tours of the last 30 days, newest first',
  method: 'get',
  path: '/recent-additions',
  access: 'public',
  response: z.array(recentAdditionSchema),
  isCached: true,
  handle: ({ language }, { pool }) => listRecentAdditions(pool, language),
});

export const topicOperations = [listTopics, getRecentAdditions, ...adminTopicOperations];
