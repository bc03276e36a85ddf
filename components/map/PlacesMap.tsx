import { startTransition, useImperativeHandle, useMemo, useRef, useState } from 'react';

import { getMarkerId, usePlaceMarkers } from '@/hooks/map/usePlaceMarkers';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import type { Viewport } from '@/utils/mapViewport';
import { expandCluster, selectMapItems, type ClusterIndex } from '@/utils/placeClusters';
import { displaceMapItems } from '@/utils/displaceMapItems';

import { CityMap, type CityMapHandle, type CityMapProps } from './CityMap';
import { PlaceListSheet } from './PlaceListSheet';

/** Includes the selected places, the caller's markers and the user's dot. */
const MAX_MARKER_COUNT = 150;
const NO_ITEMS: never[] = [];

export interface PlacesMapProps extends CityMapProps {
  index: ClusterIndex;
  /** Drawn with large pins. Memoise it. */
  selectedPlaces?: PlaceListItem[];
  /** The position of a search hit's large pin in `markers`. Memoise it. */
  hitPosition?: Coordinate;
  /** Called for a pin, and for a row in the list of places that share a position or an address. */
  onPlacePress(place: PlaceListItem): void;
}

/** A CityMap with the pins and clusters of `index`, culled to the viewport. */
export function PlacesMap({
  ref,
  index,
  selectedPlaces = NO_ITEMS,
  hitPosition,
  markers: extraMarkers = NO_ITEMS,
  onPlacePress,
  onMarkerPress,
  onViewportChange,
  ...mapProps
}: PlacesMapProps) {
  const mapRef = useRef<CityMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [listedPlaces, setListedPlaces] = useState<PlaceListItem[] | null>(null);

  useImperativeHandle(ref, () => ({
    centerOn: (coordinate, zoom) => mapRef.current?.centerOn(coordinate, zoom),
    fitTo: (points) => mapRef.current?.fitTo(points),
  }));

  const maxItemCount = MAX_MARKER_COUNT - selectedPlaces.length - extraMarkers.length - 1;
  const items = useMemo(
    () => (viewport ? selectMapItems(index, viewport, maxItemCount) : NO_ITEMS),
    [index, viewport, maxItemCount],
  );
  const zoom = viewport?.camera.zoom ?? 0;
  const drawnItems = useMemo(() => {
    const largePins: Coordinate[] = hitPosition ? [hitPosition] : selectedPlaces;
    return largePins.reduce((result, pin) => displaceMapItems(result, pin, zoom), items);
  }, [items, selectedPlaces, hitPosition, zoom]);
  const placeMarkers = usePlaceMarkers(drawnItems, selectedPlaces);
  const markers = useMemo(() => [...placeMarkers, ...extraMarkers], [placeMarkers, extraMarkers]);

  function openPlaceList(group: PlaceListItem[]): void {
    startTransition(() => setListedPlaces(group));
  }

  function handleMarkerPress(markerId: string): void {
    const item = items.find((candidate) => getMarkerId(candidate) === markerId);
    if (item?.kind === 'cluster') {
      const expansion = expandCluster(index, item.clusterId);
      if ('places' in expansion) openPlaceList(expansion.places);
      // At least one level, since a dense viewport shows the clusters of a lower zoom.
      else mapRef.current?.centerOn(item, Math.max(expansion.zoom, zoom + 1));
      return;
    }
    if (item && item.group.length > 1) return openPlaceList(item.group);
    const place = item?.group[0] ?? selectedPlaces.find(({ id }) => id === markerId);
    if (place) onPlacePress(place);
    else onMarkerPress?.(markerId);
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
