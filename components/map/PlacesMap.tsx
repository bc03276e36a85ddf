import {
  startTransition,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';

import { usePlaces } from '@/hooks/content/usePlaces';
import { getMarkerId, usePlaceMarkers } from '@/hooks/map/usePlaceMarkers';
import type { PlaceListItem } from '@/types/api';
import type { Viewport } from '@/utils/mapViewport';
import {
  createClusterIndexCache,
  expandCluster,
  findPlaceList,
  selectMapItems,
} from '@/utils/placeClusters';

import { CityMap, type CityMapHandle, type CityMapProps } from './CityMap';
import { PlaceListSheet } from './PlaceListSheet';

/** Includes the selected places, the caller's markers and the user's dot. */
const MAX_MARKER_COUNT = 150;
const NO_ITEMS: never[] = [];

export interface PlacesMapProps extends CityMapProps {
  hiddenTopicIds?: string[];
  /** Drawn with large pins. Memoise it. */
  selectedPlaces?: PlaceListItem[];
  /** Called for a pin, and for a row in the list of places that share a position. */
  onPlacePress(place: PlaceListItem): void;
}

/** A CityMap with all published places, clustered and culled to the viewport. */
export function PlacesMap({
  ref,
  hiddenTopicIds = NO_ITEMS,
  selectedPlaces = NO_ITEMS,
  markers: extraMarkers = NO_ITEMS,
  onPlacePress,
  onMarkerPress,
  onViewportChange,
  ...mapProps
}: PlacesMapProps) {
  const mapRef = useRef<CityMapHandle>(null);
  // Clustering runs in deferred renders, which React can interrupt for a touch.
  const places = useDeferredValue(usePlaces().data ?? NO_ITEMS);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [listedPlaces, setListedPlaces] = useState<PlaceListItem[] | null>(null);

  useImperativeHandle(ref, () => ({
    centerOn: (coordinate, zoom) => mapRef.current?.centerOn(coordinate, zoom),
    fitTo: (points) => mapRef.current?.fitTo(points),
  }));

  const getClusterIndex = useMemo(() => createClusterIndexCache(places), [places]);
  const index = useMemo(() => getClusterIndex(hiddenTopicIds), [getClusterIndex, hiddenTopicIds]);
  const maxItemCount = MAX_MARKER_COUNT - selectedPlaces.length - extraMarkers.length - 1;
  const items = useMemo(
    () => (viewport ? selectMapItems(index, viewport, maxItemCount) : NO_ITEMS),
    [index, viewport, maxItemCount],
  );
  const placeMarkers = usePlaceMarkers(items, selectedPlaces);
  const markers = useMemo(() => [...placeMarkers, ...extraMarkers], [placeMarkers, extraMarkers]);

  function handleMarkerPress(markerId: string): void {
    const item = items.find((candidate) => getMarkerId(candidate) === markerId);
    if (item?.kind === 'cluster') {
      const expansion = expandCluster(index, item.clusterId);
      if ('places' in expansion) setListedPlaces(expansion.places);
      // At least one level, since a dense viewport shows the clusters of a lower zoom.
      else
        mapRef.current?.centerOn(item, Math.max(expansion.zoom, (viewport?.camera.zoom ?? 0) + 1));
      return;
    }
    const place = item?.place ?? selectedPlaces.find(({ id }) => id === markerId);
    if (!place) return onMarkerPress?.(markerId);
    // A selected pin covers the cluster that it belongs to, whose list must stay reachable.
    const siblingPlaces = item ? undefined : findPlaceList(index, items, place.id);
    if (siblingPlaces) setListedPlaces(siblingPlaces);
    else onPlacePress(place);
  }

  return (
    <>
      <CityMap
        {...mapProps}
        ref={mapRef}
        markers={markers}
        onMarkerPress={handleMarkerPress}
        onViewportChange={(changedViewport, isGesture) => {
          startTransition(() => setViewport(changedViewport));
          onViewportChange?.(changedViewport, isGesture);
        }}
      />
      {listedPlaces && (
        <PlaceListSheet
          places={listedPlaces}
          onClose={() => setListedPlaces(null)}
          onPlacePress={(place) => {
            setListedPlaces(null);
            onPlacePress(place);
          }}
        />
      )}
    </>
  );
}
