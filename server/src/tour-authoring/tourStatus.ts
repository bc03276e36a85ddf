import { deleteTourBundles } from '../bundles/storage.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { assertCurrentRevision } from '../http/revisions.js';
import { assertPublishable } from '../tours/rules.js';
import { recordCuratedChange } from './audit.js';
import { lockAuthorAndTour, type TourRequest } from './author.js';
import { issueTourCode } from './codes.js';
import { getAuthoredTour } from './queries.js';
import { assertBelowListedTourLimit, assertNoHiddenStops, assertNotBanned } from './rules.js';
import type { AuthoredTour } from './schemas.js';

export interface PublishOptions {
  /** Omitted for curated tours, which are always listed. */
  isListed?: boolean;
  revision?: number;
}

/** Publishes a draft, or changes whether a published tour is listed. A retry changes nothing. */
export function publishTour(
  { pool }: ServiceContext,
  request: TourRequest,
  { isListed = true, revision }: PublishOptions = {},
): Promise<AuthoredTour> {
  return runInTransaction(pool, async (transaction) => {
    const { isPublishingBarred } = await lockAuthorAndTour(transaction, request);
    const tour = await getAuthoredTour(transaction, request);
    const isApplied = tour.status === 'published' && tour.isListed === isListed;
    const isRetry = isApplied && revision === tour.revision - 1;
    if (revision !== undefined && !isRetry) assertCurrentRevision(tour, revision);
    if (isApplied) return tour;

    assertNotBanned(isPublishingBarred);
    if (tour.takedownReason) throw new ApiError('tour_taken_down', 'An editor took the tour down');
    if (tour.status === 'draft') {
      assertNoHiddenStops(tour.stops.filter((stop) => stop.isHidden));
      assertPublishable({ ...tour, stopCount: tour.stops.length });
    }
    const { ownerId } = request.author;
    if (isListed && ownerId) await assertBelowListedTourLimit(transaction, ownerId);
    const code = tour.curated ? null : (tour.code ?? (await issueTourCode(transaction)));
    await executeStatement(
      transaction,
      `UPDATE tours
       SET status = 'published', is_listed = $2, code = $3, revision = revision + 1, updated_at = now()
       WHERE id = $1`,
      [tour.id, isListed, code],
    );
    await recordCuratedChange(transaction, request.author, 'published', tour);
    return getAuthoredTour(transaction, request);
  });
}

export function unpublishTour(
  { pool }: ServiceContext,
  request: TourRequest,
): Promise<AuthoredTour> {
  return runInTransaction(pool, async (transaction) => {
    await lockAuthorAndTour(transaction, request);
    const tour = await getAuthoredTour(transaction, request);
    if (tour.status === 'draft') return tour;

    await executeStatement(
      transaction,
      `UPDATE tours SET status = 'draft', revision = revision + 1, updated_at = now() WHERE id = $1`,
      [tour.id],
    );
    await recordCuratedChange(transaction, request.author, 'unpublished', tour);
    return getAuthoredTour(transaction, request);
  });
}

export async function deleteTour(
  { config, pool }: ServiceContext,
  request: TourRequest,
): Promise<void> {
  await runInTransaction(pool, async (transaction) => {
    await lockAuthorAndTour(transaction, request);
    const tour = await getAuthoredTour(transaction, request);
    await executeStatement(transaction, 'DELETE FROM tours WHERE id = $1', [tour.id]);
    await recordCuratedChange(transaction, request.author, 'deleted', tour);
  });
  await deleteTourBundles(config.storageDirectory, [request.tourId]);
}
