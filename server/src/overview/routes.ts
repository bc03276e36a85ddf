import { defineOperation } from '../http/operation.js';
import { getOverview, setDigestEnabled } from './queries.js';
import { digestSettingSchema, overviewSchema } from './schemas.js';

export const overviewOperations = [
  defineOperation({
    operationId: 'getOverview',
    summary: 'Count what waits for the editors, what is incomplete, and the collection',
    method: 'get',
    path: '/admin/overview',
    access: 'editor',
    response: overviewSchema,
    handle: ({ user }, { pool }) => getOverview(pool, user.id),
  }),
  defineOperation({
    operationId: 'setDigest',
    summary: "Turn the caller's daily mail on or off",
    method: 'put',
    path: '/me/digest',
    access: 'editor',
    body: digestSettingSchema,
    handle: ({ body, user }, { pool }) => setDigestEnabled(pool, user.id, body.isDigestEnabled),
  }),
];
