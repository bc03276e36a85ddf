import type pg from 'pg';

import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, queryExists, runInTransaction } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import { getEditablePlace } from '../place-editing/queries.js';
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
import { prepareProposalMedia } from './proposalMedia.js';
import { countPendingProposals, recordSubmission } from './queries.js';
import type { ProposalInput } from './schemas.js';
import { replaceTranslation } from './translations.js';

interface Submitter {
  user: User;
  placeId: string;
  language: Language;
}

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
  if (await queryExists(transaction, 'SELECT FROM published_topics WHERE id = $1', [topicId]))
    return;
  throw createFieldError('topicId', `no published topic has the id ${topicId}`);
}

/** Keeps what only editors write: summaries, translations, the credit and the source. */
async function writeProposal(
  transaction: pg.PoolClient,
  submitter: Submitter,
  stored: StoredPlace | null,
  input: ProposalInput,
): Promise<void> {
  const { user, placeId, language } = submitter;
  const place = stored && (await getEditablePlace(transaction, placeId));
  // After a change of language, the other language holds the contributor's own previous text.
  const keepsTranslations = stored?.submittedLanguage === language;
  const translatedPlace = keepsTranslations ? place : null;
  await prepareProposalMedia(transaction, { ...submitter, keepsTranslations }, input);
  await writePlace(transaction, {
    ...input,
    id: placeId,
    title: replaceTranslation(translatedPlace?.title, language, input.title),
    summary: place?.summary ?? { de: null, en: null },
    body: replaceTranslation(translatedPlace?.body, language, input.body),
    credit: place?.credit ?? null,
    sourceUrl: place?.sourceUrl ?? null,
    initialStatus: 'pending',
    createdBy: user.id,
  });
}

/** Creates, edits or resubmits a proposal. A retry of the latest save changes nothing. */
export function submitProposal(
  { config, pool }: ServiceContext,
  submitter: Submitter,
  input: ProposalInput,
): Promise<void> {
  const { user, placeId } = submitter;
  const request = { userId: user.id, placeId };
  assertWithinCity(input, config.city.bounds);
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockOwnProposal(transaction, request);
    if (stored?.lastMutationId === input.mutationId) return;
    assertNotApproved(stored);
    assertBaseRevision(placeId, stored, input.revision);
    if (stored?.status !== 'pending') await assertBelowPendingLimit(transaction, user.id);
    if (stored?.topicId !== input.topicId) await assertTopicIsPublished(transaction, input.topicId);

    await writeProposal(transaction, submitter, stored, input);
    await recordSubmission(transaction, placeId, submitter.language);
    await recordPlaceChange(transaction, request, 'submitted');
  });
}

export function withdrawProposal(pool: pg.Pool, request: PlaceRequest): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockOwnProposal(transaction, request);
    if (!stored) throw createPlaceNotFoundError(request.placeId);
    assertNotApproved(stored);
    await executeStatement(transaction, 'DELETE FROM places WHERE id = $1', [request.placeId]);
    await recordPlaceChange(transaction, request, 'deleted');
  });
}
