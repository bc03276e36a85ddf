import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { listAdminTopics } from './adminQueries.js';
import { adminTopicInputSchema, adminTopicSchema, topicOrderSchema } from './adminSchemas.js';
import { deleteTopic, reorderTopics, saveTopic } from './service.js';

export const adminTopicOperations = [
  defineOperation({
    operationId: 'listAdminTopics',
    summary: 'List all topics in both languages, drafts included, in their display order',
    method: 'get',
    path: '/admin/topics',
    access: 'editor',
    response: z.array(adminTopicSchema),
    handle: (_input, { pool }) => listAdminTopics(pool),
  }),

  defineOperation({
    operationId: 'saveTopic',
    summary: 'Create or change a topic with its categories, cover and status',
    method: 'put',
    path: '/admin/topics/{id}',
    access: 'editor',
    params: idParamsSchema,
    body: adminTopicInputSchema,
    response: adminTopicSchema,
    handle: ({ params, body, mergeBody, user }, context) =>
      saveTopic(context, { id: params.id, body, mergeBody, actorId: user.id }),
  }),

  defineOperation({
    operationId: 'deleteTopic',
    summary: 'Delete a topic that has no places, archived ones and proposals included',
    method: 'delete',
    path: '/admin/topics/{id}',
    access: 'editor',
    params: idParamsSchema,
    handle: ({ params, user }, { pool }) => deleteTopic(pool, params.id, user.id),
  }),

  defineOperation({
    operationId: 'reorderTopics',
    summary: 'Set the display order of the topics',
    method: 'put',
    path: '/admin/topic-order',
    access: 'editor',
    body: topicOrderSchema,
    response: z.array(adminTopicSchema),
    handle: ({ body, user }, { pool }) => reorderTopics(pool, body.topicIds, user.id),
  }),
];
