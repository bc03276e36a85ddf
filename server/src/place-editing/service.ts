import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, runInTransaction } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { lockMedia, updateMediaDescriptions, type LockedMedia } from '../media/attachments.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { refreshTourRoutesAfterEdit } from '../tours/routeRefresh.js';
import { getEditablePlace } from './queries.js';
import type { EditablePlace, PlaceInput } from './schemas.js';
import {
  assertBaseRevision,
  lockPlace,
  updatePlaceStatus,
  type PlaceRequest,
} from './storedPlace.js';
import { assertPersonMatchesKind, writePlace } from './writePlace.js';

export function recordPlaceChange(
  transaction: pg.PoolClient,
  { userId, placeId }: PlaceRequest,
  action: NewChange['action'],
): Promise<void> {
  return recordChange(transaction, {
    actorId: userId,
    action,
    subjectType: 'place',
    subjectId: placeId,
  });
}

/** Commits `write`, and then recomputes the tours that it affects. */
async function editPlace(
  context: ServiceContext,
  placeId: string,
  write: (transaction: pg.PoolClient) => Promise<void>,
): Promise<EditablePlace> {
  const place = await runInTransaction(context.pool, async (transaction) => {
    await write(transaction);
    return getEditablePlace(transaction, placeId);
  });
  if (place.tourCount > 0) await refreshTourRoutesAfterEdit(context);
  return place;
}

function assertPairIsAttached({ thenAndNow }: PlaceInput, mediaList: LockedMedia[]): void {
  if (!thenAndNow) return;
  const pairIds = Object.values(thenAndNow);
  const pictures = mediaList.filter(({ id, kind }) => kind === 'image' && pairIds.includes(id));
  if (pictures.length === 2) return;
  throw createFieldError('thenAndNow', 'expected the ids of two different pictures in media');
}

/** A new place is published and belongs to the museum. An existing one keeps its status. */
export function savePlace(
  context: ServiceContext,
  request: PlaceRequest,
  { body, mergeBody }: SaveRequest<PlaceInput>,
) {
  const { placeId } = request;
  assertWithinCity(body, context.config.city.bounds);
  return editPlace(context, placeId, async (transaction) => {
    const stored = await lockPlace(transaction, request);
    if (stored?.lastMutationId === body.mutationId) return;
    assertBaseRevision(placeId, stored, body.revision);

    const mediaIds = body.media.map(({ id }) => id);
    const media = await lockMedia(transaction, mediaIds);
    const storedPlace = stored && (await getEditablePlace(transaction, placeId));
    const input = mergeBody({ ...storedPlace, media });
    assertPersonMatchesKind(body.person, input.kind);
    assertPairIsAttached(body, media);
    await updateMediaDescriptions(transaction, input.media);
    await writePlace(transaction, {
      ...input,
      id: placeId,
      mediaIds,
      initialStatus: 'published',
      createdBy: null,
    });
    await recordPlaceChange(transaction, request, stored ? 'updated' : 'created');
  });
}

/** Repeating the call changes nothing. A proposal is refused, since that would skip its review. */
export function setPlaceArchived(
  context: ServiceContext,
  request: PlaceRequest,
  isArchived: boolean,
) {
  const { placeId } = request;
  const status = isArchived ? 'archived' : 'published';
  return editPlace(context, placeId, async (transaction) => {
    const stored = await lockPlace(transaction, request);
    if (!stored) throw createPlaceNotFoundError(placeId);
    if (stored.status === status) return;
    if (stored.status === 'pending' || stored.status === 'rejected') {
      throw new ApiError('place_not_published', `The place has the status ${stored.status}`);
    }
    await updatePlaceStatus(transaction, placeId, status);
    await recordPlaceChange(transaction, request, isArchived ? 'archived' : 'restored');
  });
}

/** Accepts the position that an import derived from the address. Repeating it changes nothing. */
export function confirmPlacePosition(context: ServiceContext, request: PlaceRequest) {
  const { placeId } = request;
  return editPlace(context, placeId, async (transaction) => {
    if (!(await lockPlace(transaction, request))) throw createPlaceNotFoundError(placeId);
    const updatedCount = await executeStatement(
      transaction,
      `UPDATE places SET is_geocoded = false, revision = revision + 1, updated_at = now()
       WHERE id = $1 AND is_geocoded`,
      [placeId],
    );
    if (updatedCount > 0) await recordPlaceChange(transaction, request, 'updated');
  });
}
