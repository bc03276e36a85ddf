import { memo, useDeferredValue } from 'react';

import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';

import { PlacesMap, type PlacesMapProps } from './PlacesMap';

const MemoizedPlacesMap = memo(PlacesMap);

/** Applies the filter in a deferred render, so that a chip responds before the clustering. */
export function FilteredPlacesMap(props: Omit<PlacesMapProps, 'filter'>) {
  const filter = useDeferredValue(usePlaceFilter());
  return <MemoizedPlacesMap {...props} filter={filter} />;
}
