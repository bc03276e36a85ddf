import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { getEditablePlace, listEditablePlaces } from './queries.js';
import {
  editablePlacePageSchema,
  editablePlaceSchema,
  placeInputSchema,
  placeListQuerySchema,
} from './schemas.js';
import { confirmPlacePosition, savePlace, setPlaceArchived } from './service.js';

export const placeEditingOperations = [
  defineOperation({
    operationId: 'listEditablePlaces',
    summary: 'List and search places of any status, by title',
    method: 'get',
    path: '/admin/places',
    access: 'editor',
    query: placeListQuerySchema,
    response: editablePlacePageSchema,
    handle: ({ query, language }, { pool }) => listEditablePlaces(pool, query, language),
  }),
  defineOperation({
    operationId: 'getEditablePlace',
    summary: 'Get a place of any status in both languages',
    method: 'get',
    path: '/admin/places/{id}',
    access: 'editor',
    params: idParamsSchema,
    response: editablePlaceSchema,
    handle: ({ params }, { pool }) => getEditablePlace(pool, params.id),
  }),
  defineOperation({
    operationId: 'savePlace',
    summary: 'Create a published place, or change the content of a place of any status',
    method: 'put',
    path: '/admin/places/{id}',
    access: 'editor',
    params: idParamsSchema,
    body: placeInputSchema,
    response: editablePlaceSchema,
    handle: ({ params, body, mergeBody, user }, context) =>
      savePlace(context, { userId: user.id, placeId: params.id }, { body, mergeBody }),
  }),
  defineOperation({
    operationId: 'confirmPlacePosition',
    summary: 'Accept the position that an import derived from the address',
    method: 'post',
    path: '/admin/places/{id}/confirm-position',
    access: 'editor',
    params: idParamsSchema,
    response: editablePlaceSchema,
    handle: ({ params, user }, context) =>
      confirmPlacePosition(context, { userId: user.id, placeId: params.id }),
  }),
  defineOperation({
    operationId: 'archivePlace',
    summary: 'Hide a published place from visitors and from the tours that visit it',
    method: 'post',
    path: '/admin/places/{id}/archive',
    access: 'editor',
    params: idParamsSchema,
    response: editablePlaceSchema,
    handle: ({ params, user }, context) =>
      setPlaceArchived(context, { userId: user.id, placeId: params.id }, true),
  }),
  defineOperation({
    operationId: 'restorePlace',
    summary: 'Publish an archived place again',
    method: 'post',
    path: '/admin/places/{id}/restore',
    access: 'editor',
    params: idParamsSchema,
    response: editablePlaceSchema,
    handle: ({ params, user }, context) =>
      setPlaceArchived(context, { userId: user.id, placeId: params.id }, false),
  }),
];
