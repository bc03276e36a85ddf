import { memo, useDeferredValue, useMemo } from 'react';

import { usePlaces } from '@/hooks/content/usePlaces';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import { createClusterIndex, createClusterIndexCache } from '@/utils/placeClusters';

import { PlacesMap, type PlacesMapProps } from './PlacesMap';

const NO_PLACES: never[] = [];
const MemoizedPlacesMap = memo(PlacesMap);

interface FilteredPlacesMapProps extends Omit<PlacesMapProps, 'index'> {
  /** When set, exactly these places are drawn, whatever the filter. Memoise it. */
  shownPlaceIds?: ReadonlySet<string>;
}

/**
 * Clusters the published places that match the filter. It does so in a deferred render, so that a
 * chip responds first, and apart from PlacesMap, so that React can yield before the markers.
 */
export function FilteredPlacesMap({ shownPlaceIds, ...mapProps }: FilteredPlacesMapProps) {
  const filter = useDeferredValue(usePlaceFilter());
  const places = useDeferredValue(usePlaces().data ?? NO_PLACES);
  const getClusterIndex = useMemo(() => createClusterIndexCache(places), [places]);
  const index = useMemo(
    () =>
      shownPlaceIds
        ? createClusterIndex(places.filter(({ id }) => shownPlaceIds.has(id)))
        : getClusterIndex(filter),
    [places, shownPlaceIds, getClusterIndex, filter],
  );
  return <MemoizedPlacesMap {...mapProps} index={index} />;
}
