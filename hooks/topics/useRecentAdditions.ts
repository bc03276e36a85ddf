import { useMemo } from 'react';

import { fetchRecentAdditions } from '@/services/api/content';
import type { PlaceListItem, RecentAddition } from '@/types/api';
import { countDaysSince } from '@/utils/countDaysSince';

import { usePlacesById } from '../content/usePlaces';
import { usePublicQuery } from '../content/usePublicQuery';
import { useWithdrawnIds } from '../content/useWithdrawnIds';

/** The server applies the same limit, but a cached response ages. */
const MAX_AGE_DAYS = 30;

export interface ResolvedAddition extends RecentAddition {
  /** Those of `placeIds` that are still published. */
  places: PlaceListItem[];
}

/** The additions that can be opened. Empty while loading and after a failure. */
export function useRecentAdditions(): ResolvedAddition[] {
  const { data } = usePublicQuery(['recent-additions'], fetchRecentAdditions);
  const placesById = usePlacesById();
  const withdrawnIds = useWithdrawnIds();
  const additions = useMemo(
    () =>
      (data ?? []).map((addition) => ({
        ...addition,
        places: addition.placeIds.flatMap((id) => placesById.get(id) ?? []),
      })),
    [data, placesById],
  );

  return additions.filter(
    ({ publishedAt, tour, places }) =>
      countDaysSince(publishedAt) <= MAX_AGE_DAYS &&
      (tour ? !withdrawnIds.includes(tour.id) : places.length > 0),
  );
}
