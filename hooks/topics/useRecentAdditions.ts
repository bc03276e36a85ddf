import { fetchRecentAdditions } from '@/services/api/content';
import type { RecentAddition } from '@/types/api';
import { countDaysSince } from '@/utils/countDaysSince';

import { usePlacesById } from '../content/usePlaces';
import { usePublicQuery } from '../content/usePublicQuery';
import { useWithdrawnIds } from '../content/useWithdrawnIds';

/** The server applies the same limit, but a cached response ages. */
const MAX_AGE_DAYS = 30;

/** The additions that can be opened. Empty while loading and after a failure. */
export function useRecentAdditions(): RecentAddition[] {
  const additions = usePublicQuery(['recent-additions'], fetchRecentAdditions).data ?? [];
  const placesById = usePlacesById();
  const withdrawnIds = useWithdrawnIds();

  function isAvailable({ tour, placeIds }: RecentAddition): boolean {
    if (tour) return !withdrawnIds.includes(tour.id);
    return placeIds.length === 0 || placeIds.some((id) => placesById.has(id));
  }
  return additions.filter(
    (addition) => countDaysSince(addition.publishedAt) <= MAX_AGE_DAYS && isAvailable(addition),
  );
}
