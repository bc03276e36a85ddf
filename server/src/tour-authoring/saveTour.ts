import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import {
  executeStatement,
  queryExists,
  queryOptionalRow,
  runInTransaction,
} from '../database/queries.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { assertCurrentRevision } from '../http/revisions.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { assertPublishable } from '../tours/rules.js';
import { planTourStops, replaceTourStops } from '../tours/stops.js';
import { recordCuratedChange } from './audit.js';
import { lockAuthorAndTour, type TourRequest } from './author.js';
import { getAuthoredTour } from './queries.js';
import {
  assertBelowTourLimit,
  assertCuratedReferencesExist,
  assertNoHiddenStops,
  assertNotBanned,
} from './rules.js';
import type { AuthoredTour, TourInput } from './schemas.js';

interface StoredTour {
  ownerId: string | null;
  status: AuthoredTour['status'];
  revision: number;
  lastMutationId: string | null;
  placeIds: string[];
}

function findStoredTour(transaction: pg.PoolClient, tourId: string) {
  return queryOptionalRow<StoredTour>(
    transaction,
    `SELECT owner_id AS "ownerId", status, revision, last_mutation_id AS "lastMutationId",
       array(SELECT place_id FROM tour_stops WHERE tour_id = $1) AS "placeIds"
     FROM tours WHERE id = $1`,
    [tourId],
  );
}

function findStoredTopicId(pool: pg.Pool, tourId: string) {
  return queryOptionalRow(pool, 'SELECT topic_id AS "topicId" FROM tours WHERE id = $1', [tourId]);
}

async function assertCreatable(
  transaction: pg.PoolClient,
  { author, tourId }: TourRequest,
  revision: number,
): Promise<void> {
  const isDeleted = await queryExists(transaction, 'SELECT FROM deleted_tours WHERE id = $1', [
    tourId,
  ]);
  if (revision !== 0 || isDeleted) throw createTourNotFoundError();
  if (author.ownerId) await assertBelowTourLimit(transaction, author.ownerId);
}

function upsertTour(transaction: pg.PoolClient, { author, tourId }: TourRequest, input: TourInput) {
  const { title, description, language, topicId, mutationId } = input;
  return executeStatement(
    transaction,
    `INSERT INTO tours (id, owner_id, curated, title, description, language, topic_id, last_mutation_id)
     VALUES ($1, $2, $2::uuid IS NULL, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET
       title = $3, description = $4, language = $5, topic_id = $6, last_mutation_id = $7,
       revision = tours.revision + 1, updated_at = now()`,
    [tourId, author.ownerId, title, description, language, topicId, mutationId],
  );
}

function toStoredInput(tour: AuthoredTour) {
  const stops = tour.stops.map((stop) => ({ ...stop, audioMediaId: stop.audio?.id ?? null }));
  return { ...tour, stops };
}

/** Creates or changes a tour. A retry of the latest save changes nothing and succeeds. */
export async function saveTour(
  context: ServiceContext,
  request: TourRequest,
  { body, mergeBody }: SaveRequest<TourInput>,
): Promise<AuthoredTour> {
  const { author, tourId } = request;
  const curated = author.ownerId === null;
  const topicId = curated ? mergeBody(await findStoredTopicId(context.pool, tourId)).topicId : null;
  const plan = await planTourStops(context, body.stops, { language: body.language, topicId });

  return runInTransaction(context.pool, async (transaction) => {
    const readTour = () => getAuthoredTour(transaction, request);
    const { isPublishingBarred } = await lockAuthorAndTour(transaction, request);
    const stored = await findStoredTour(transaction, tourId);
    if (stored && stored.ownerId !== author.ownerId) throw createTourNotFoundError();
    if (stored?.lastMutationId === body.mutationId) return readTour();

    if (stored) assertCurrentRevision(stored, body.revision);
    else await assertCreatable(transaction, request, body.revision);
    // A stop that became hidden stays in the tour, and returns when its place is restored.
    assertNoHiddenStops(
      plan.hiddenStops.filter((stop) => !stored?.placeIds.includes(stop.placeId)),
    );
    if (stored?.status === 'published') {
      assertNotBanned(isPublishingBarred);
      const { inputs, durationMin } = plan.route;
      assertPublishable({ curated, stopCount: inputs.length, durationMin });
    }
    const input = mergeBody(stored && toStoredInput(await readTour()));
    if (curated) await assertCuratedReferencesExist(transaction, input);

    await upsertTour(transaction, request, input);
    await replaceTourStops(transaction, tourId, { ...plan, stops: input.stops });
    const tour = await readTour();
    await recordCuratedChange(transaction, author, stored ? 'updated' : 'created', tour);
    return tour;
  });
}
