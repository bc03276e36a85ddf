import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { markDecisionsSeen } from './decisions.js';
import { getProposal, listOwnProposals, listPendingProposals } from './queries.js';
import { reviewProposal } from './reviewProposal.js';
import {
  approvalSchema,
  proposalInputSchema,
  proposalListQuerySchema,
  proposalPageSchema,
  proposalSchema,
  proposalSummarySchema,
  rejectionSchema,
  seenDecisionsSchema,
} from './schemas.js';
import { submitProposal, withdrawProposal } from './submitProposal.js';

// A creator's reading and withdrawing depend on ownership, not on the contributor role.
export const proposalOperations = [
  defineOperation({
    operationId: 'listOwnProposals',
    summary: "List the caller's proposals of every status, newest first",
    method: 'get',
    path: '/me/proposals',
    access: 'signed-in',
    response: z.array(proposalSummarySchema),
    handle: ({ user, language }, { pool }) => listOwnProposals(pool, user.id, language),
  }),
  defineOperation({
    operationId: 'markDecisionsSeen',
    summary: 'Record that the caller has seen the decisions on their proposals',
    method: 'post',
    path: '/me/seen-decisions',
    access: 'signed-in',
    body: seenDecisionsSchema,
    handle: ({ body, user }, { pool }) => markDecisionsSeen(pool, user.id, body.placeIds),
  }),
  defineOperation({
    operationId: 'getProposal',
    summary: 'Get a proposal as its creator or as an editor',
    method: 'get',
    path: '/proposals/{id}',
    access: 'signed-in',
    params: idParamsSchema,
    response: proposalSchema,
    handle: ({ params, user, language }, { pool }) =>
      getProposal(pool, params.id, { user, language }),
  }),
  defineOperation({
    operationId: 'submitProposal',
    summary: 'Submit a proposal, edit a pending one or resubmit a rejected one',
    method: 'put',
    path: '/proposals/{id}',
    access: 'contributor',
    params: idParamsSchema,
    body: proposalInputSchema,
    response: proposalSchema,
    async handle({ params, body, mergeBody, user, language }, context) {
      const request = { user, placeId: params.id, language: body.language ?? language };
      await submitProposal(context, request, { body, mergeBody });
      return getProposal(context.pool, params.id, request);
    },
  }),
  defineOperation({
    operationId: 'withdrawProposal',
    summary: "Delete the caller's pending or rejected proposal",
    method: 'delete',
    path: '/proposals/{id}',
    access: 'signed-in',
    params: idParamsSchema,
    handle: ({ params, user }, { pool }) =>
      withdrawProposal(pool, { userId: user.id, placeId: params.id }),
  }),
  defineOperation({
    operationId: 'listPendingProposals',
    summary: 'List the review queue, oldest first',
    method: 'get',
    path: '/proposals',
    access: 'editor',
    query: proposalListQuerySchema,
    response: proposalPageSchema,
    handle: ({ query, language }, { pool }) => listPendingProposals(pool, query.cursor, language),
  }),
  defineOperation({
    operationId: 'approveProposal',
    summary: 'Publish a pending proposal',
    method: 'post',
    path: '/proposals/{id}/approve',
    access: 'editor',
    params: idParamsSchema,
    body: approvalSchema,
    response: proposalSchema,
    async handle({ params, body, user, language }, context) {
      const request = { userId: user.id, placeId: params.id };
      await reviewProposal(context, request, { ...body, status: 'published' });
      return getProposal(context.pool, params.id, { user, language });
    },
  }),
  defineOperation({
    operationId: 'rejectProposal',
    summary: 'Reject a pending proposal, with a reason that its creator sees',
    method: 'post',
    path: '/proposals/{id}/reject',
    access: 'editor',
    params: idParamsSchema,
    body: rejectionSchema,
    response: proposalSchema,
    async handle({ params, body, user, language }, context) {
      const request = { userId: user.id, placeId: params.id };
      await reviewProposal(context, request, { ...body, status: 'rejected' });
      return getProposal(context.pool, params.id, { user, language });
    },
  }),
];
