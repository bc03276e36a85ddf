import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapPolyline } from '@/adapters/mapTypes';
import type { Coordinate } from '@/types/geo';
import type { DraftStop } from '@/types/tourAuthoring';

import { usePlacesById } from '../content/usePlaces';
import { useCategoryLookup } from '../content/useTopics';
import { getStopImage } from '../map/markerImages';
import { useRouteColors } from '../map/useRouteColors';

/** Above pins and clusters. */
const STOP_Z_INDEX = 4;

/** Numbered stops, joined by `route` or, without it, by dashed straight lines. */
export function useDraftMapLayers(stops: DraftStop[], route: Coordinate[] | undefined) {
  const { t } = useTranslation();
  const routeColors = useRouteColors();
  const placesById = usePlacesById();
  const lookUpCategory = useCategoryLookup();

  return useMemo(() => {
    const markers = stops.flatMap(({ id, placeId, position, title }, index): MapMarker[] => {
      if (!position) return [];
      const accessibilityLabel = t('tours.stopLabel', { number: index + 1, title });
      const place = placesById.get(placeId);
      // The default image would look like the count of a cluster.
      const appearance = !place || lookUpCategory(place).isSensitive ? 'remembrance' : 'current';
      return [
        {
          id,
          ...position,
          image: getStopImage(index + 1, appearance),
          accessibilityLabel,
          zIndex: STOP_Z_INDEX,
        },
      ];
    });
    const points = route ?? stops.flatMap((stop) => stop.position ?? []);
    const polylines: MapPolyline[] =
      points.length > 1 ? [{ id: 'route', points, isDashed: !route, ...routeColors }] : [];
    return { markers, polylines };
  }, [stops, route, routeColors, placesById, lookUpCategory, t]);
}
