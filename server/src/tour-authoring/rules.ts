import type pg from 'pg';

import { queryCount, queryExists, queryRows } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import type { TourInput } from './schemas.js';

// Keeps one account from filling the public list of tours.
export const MAX_LISTED_TOUR_COUNT = 10;

export function assertNotBanned(isPublishingBarred: boolean): void {
  if (!isPublishingBarred) return;
  throw new ApiError('publishing_barred', 'An editor has banned this account from publishing');
}

export function assertNoHiddenStops(hiddenStops: { placeId: string }[]): void {
  if (hiddenStops.length === 0) return;
  const placeIds = [...new Set(hiddenStops.map((stop) => stop.placeId))];
  throw new ApiError(
    'place_not_published',
    `Stops must be at published places, but these placeIds are not: ${placeIds.join(', ')}`,
    { placeIds },
  );
}

export async function assertBelowTourLimit(transaction: pg.PoolClient, ownerId: string) {
  const limit = LIMITS.accountMaxTours;
  const tourCount = await queryCount(
    transaction,
    'SELECT count(*) FROM tours WHERE owner_id = $1',
    [ownerId],
  );
  if (tourCount < limit) return;
  throw new ApiError('tour_limit_reached', `An account can hold at most ${limit} tours`, { limit });
}

/** An account that is over the limit already keeps its listed tours. */
export async function assertBelowListedTourLimit(transaction: pg.PoolClient, ownerId: string) {
  const limit = MAX_LISTED_TOUR_COUNT;
  const listedCount = await queryCount(
    transaction,
    `SELECT count(*) FROM tours WHERE owner_id = $1 AND status = 'published' AND is_listed`,
    [ownerId],
  );
  if (listedCount < limit) return;
  throw new ApiError('listed_tour_limit_reached', `An account can list at most ${limit} tours`, {
    limit,
  });
}

/** Also locks the topic and the tracks, so that they exist until the transaction ends. */
export async function assertCuratedReferencesExist(
  transaction: pg.PoolClient,
  { topicId, stops }: TourInput,
): Promise<void> {
  if (topicId) {
    const hasTopic = await queryExists(
      transaction,
      'SELECT FROM topics WHERE id = $1 FOR KEY SHARE',
      [topicId],
    );
    if (!hasTopic) throw new ApiError('topic_not_found', `No topic has the id ${topicId}`);
  }
  const audioIds = stops.flatMap((stop) => stop.audioMediaId ?? []);
  const tracks = await queryRows<{ id: string }>(
    transaction,
    `SELECT id FROM media WHERE id = ANY($1) AND kind = 'audio' FOR KEY SHARE`,
    [audioIds],
  );
  const missingId = audioIds.find((audioId) => !tracks.some((track) => track.id === audioId));
  if (missingId) throw new ApiError('media_not_found', `No audio has the id ${missingId}`);
}
