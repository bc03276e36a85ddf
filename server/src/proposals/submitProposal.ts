import type pg from 'pg';

import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, queryExists, runInTransaction } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { LIMITS } from '../limits.js';
import { lockMedia } from '../media/attachments.js';
import { getEditablePlace } from '../place-editing/queries.js';
import { recordPlaceChange } from '../place-editing/service.js';
import {
  assertBaseRevision,
  lockPlace,
  type PlaceRequest,
  type StoredPlace,
} from '../place-editing/storedPlace.js';
import { assertPersonMatchesKind, writePlace } from '../place-editing/writePlace.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import type { User } from '../users/schemas.js';
import { applyProposal, toProposalFields } from './proposalFields.js';
import { prepareProposalMedia, toProposalDescription } from './proposalMedia.js';
import { countPendingProposals, isProposalTranslated, recordSubmission } from './queries.js';
import type { ProposalInput } from './schemas.js';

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

/** In a translated proposal, a change of language would replace the editor's translation. */
async function selectLanguage(
  transaction: pg.PoolClient,
  submitter: Submitter,
  stored: StoredPlace | null,
  declaredLanguage: Language | undefined,
): Promise<Language> {
  if (!stored || !(await isProposalTranslated(transaction, submitter.placeId))) {
    return submitter.language;
  }
  const { submittedLanguage } = stored;
  if (!declaredLanguage || declaredLanguage === submittedLanguage) return submittedLanguage;
  throw createFieldError(
    'language',
    `expected ${submittedLanguage}, as the proposal is translated`,
  );
}

async function writeProposal(
  transaction: pg.PoolClient,
  submitter: Submitter,
  stored: StoredPlace | null,
  { body, mergeBody }: SaveRequest<ProposalInput>,
): Promise<void> {
  const { user, placeId, language } = submitter;
  const place = stored && (await getEditablePlace(transaction, placeId));
  const storedFields = place && toProposalFields(place, stored.submittedLanguage);
  const mediaList = await lockMedia(transaction, mergeBody(storedFields).mediaIds);
  const mediaDescriptions = mediaList
    .filter((media) => body.mediaDescriptions.some(({ id }) => id === media.id))
    .map((media) => toProposalDescription(media, language));
  const input = mergeBody({ ...storedFields, mediaDescriptions });
  assertPersonMatchesKind(body.person, input.kind);

  // After a change of language, the other language holds the contributor's own previous text.
  const submission = { ...submitter, keepsTranslations: stored?.submittedLanguage === language };
  await prepareProposalMedia(transaction, submission, mediaList, input.mediaDescriptions);
  await writePlace(transaction, {
    ...applyProposal(place, input, submission),
    id: placeId,
    mediaIds: input.mediaIds,
    thenAndNow: place?.thenAndNow ?? null,
    mutationId: input.mutationId,
    initialStatus: 'pending',
    createdBy: user.id,
  });
}

/** Creates, edits or resubmits a proposal. A retry of the latest save changes nothing. */
export function submitProposal(
  { config, pool }: ServiceContext,
  submitter: Submitter,
  saveRequest: SaveRequest<ProposalInput>,
): Promise<void> {
  const { user, placeId } = submitter;
  const { body } = saveRequest;
  const request = { userId: user.id, placeId };
  assertWithinCity(body, config.city.bounds);
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockOwnProposal(transaction, request);
    if (stored?.lastMutationId === body.mutationId) return;
    assertNotApproved(stored);
    assertBaseRevision(placeId, stored, body.revision);
    if (stored?.status !== 'pending') await assertBelowPendingLimit(transaction, user.id);
    if (stored?.topicId !== body.topicId) await assertTopicIsPublished(transaction, body.topicId);

    const language = await selectLanguage(transaction, submitter, stored, body.language);
    await writeProposal(transaction, { ...submitter, language }, stored, saveRequest);
    await recordSubmission(transaction, placeId, language);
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
