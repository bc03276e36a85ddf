import type pg from 'pg';

import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { execute, runInTransaction } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import { recordPlaceChange } from '../place-editing/service.js';
import {
  assertBaseRevision,
  createPlaceNotFoundError,
  lockPlace,
  type PlaceRequest,
  type StoredPlace,
} from '../place-editing/storedPlace.js';
import { writePlace } from '../place-editing/writePlace.js';
import type { User } from '../users/schemas.js';
import { prepareProposalMedia, toTranslations } from './proposalMedia.js';
import { countPendingProposals, requeueProposal } from './queries.js';
import type { ProposalInput } from './schemas.js';

async function lockOwnProposal(transaction: pg.PoolClient, request: PlaceRequest) {
  const stored = await lockPlace(transaction, request);
  if (stored && stored.createdBy !== request.userId)
    throw createPlaceNotFoundError(request.placeId);
  return stored;
}

function assertNotApproved(stored: StoredPlace | null): void {
  if (stored?.status !== 'published' && stored?.status !== 'archived') return;
  throw new ApiError(
    'already_reviewed',
    'The proposal was approved, so only editors can change it',
  );
}

async function assertBelowPendingLimit(transaction: pg.PoolClient, userId: string) {
  const limit = LIMITS.accountMaxPendingProposals;
  if ((await countPendingProposals(transaction, userId)) < limit) return;
  throw new ApiError('proposal_limit_reached', `An account can have ${limit} pending proposals`, {
    limit,
  });
}

async function assertTopicIsPublished(transaction: pg.PoolClient, topicId: string) {
  if (await execute(transaction, 'SELECT FROM published_topics WHERE id = $1', [topicId])) return;
  throw createFieldError('topicId', `no published topic has the id ${topicId}`);
}

/** Creates, edits or resubmits a proposal. A retry of the latest save changes nothing. */
export function submitProposal(
  { config, pool }: ServiceContext,
  { user, placeId, language }: { user: User; placeId: string; language: Language },
  input: ProposalInput,
): Promise<void> {
  const request = { userId: user.id, placeId };
  assertWithinCity(input, config.city.bounds);
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockOwnProposal(transaction, request);
    if (stored?.lastMutationId === input.mutationId) return;
    assertNotApproved(stored);
    assertBaseRevision(placeId, stored, input.revision);
    if (stored?.status !== 'pending') await assertBelowPendingLimit(transaction, user.id);
    if (stored?.topicId !== input.topicId) await assertTopicIsPublished(transaction, input.topicId);

    await prepareProposalMedia(transaction, { user, placeId, language }, input);
    // A summary or translation of the previous text is dropped: it would be published unreviewed.
    await writePlace(transaction, {
      ...input,
      id: placeId,
      title: toTranslations(input.title, language),
      summary: { de: null, en: null },
      body: toTranslations(input.body, language),
      credit: stored?.credit ?? null,
      sourceUrl: stored?.sourceUrl ?? null,
      initialStatus: 'pending',
      createdBy: user.id,
    });
    if (stored?.status === 'rejected') await requeueProposal(transaction, placeId);
    await recordPlaceChange(transaction, request, 'submitted');
  });
}

export function withdrawProposal(pool: pg.Pool, request: PlaceRequest): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockOwnProposal(transaction, request);
    if (!stored) throw createPlaceNotFoundError(request.placeId);
    assertNotApproved(stored);
    await execute(transaction, 'DELETE FROM places WHERE id = $1', [request.placeId]);
    await recordPlaceChange(transaction, request, 'deleted');
  });
}
