import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import type { TourSummary } from './schemas.js';

/** Throws unless a tour with `stopCount` visible stops and `durationMin` may be published. */
export function assertPublishable({
  curated,
  stopCount,
  durationMin,
}: Pick<TourSummary, 'curated' | 'stopCount' | 'durationMin'>): void {
  if (stopCount < LIMITS.tourMinStops) {
    const limit = LIMITS.tourMinStops;
    throw new ApiError(
      'too_few_stops',
      `A published tour needs ${limit} stops at published places, but stopCount is ${stopCount}`,
      { limit },
    );
  }
  const { curatedTourMinDurationMin: minimum, curatedTourMaxDurationMin: maximum } = LIMITS;
  if (curated && (durationMin < minimum || durationMin > maximum)) {
    throw new ApiError(
      'duration_out_of_range',
      `A curated tour must last ${minimum} to ${maximum} minutes, but durationMin is ${durationMin}`,
      { durationMin, limit: durationMin < minimum ? minimum : maximum },
    );
  }
}
