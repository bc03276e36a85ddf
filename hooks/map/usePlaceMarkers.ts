import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/adapters/mapTypes';
import type { PlaceListItem } from '@/types/api';
import type { MapItem, PlaceCluster } from '@/utils/placeClusters';

import { useCategoryLookup, useTopics } from '../content/useTopics';
import { getClusterImage, getPinImage } from './markerImages';

export function getMarkerId(item: MapItem): string {
  return item.kind === 'place' ? item.place.id : `cluster-${item.clusterId}`;
}

/** Translating is the slowest step of a pan, and most clusters share a few counts. */
function createCountFormatter(t: TFunction) {
  const textsByCount = new Map<number, string>();
  return function formatCount(count: number): string {
    const text = textsByCount.get(count) ?? t('map.cluster', { count });
    textsByCount.set(count, text);
    return text;
  };
}

/** The markers of `items`. Each selected place gets a large pin, also while it is in a cluster. */
export function usePlaceMarkers(items: MapItem[], selectedPlaces: PlaceListItem[]): MapMarker[] {
  const { t } = useTranslation();
  const formatCount = useMemo(() => createCountFormatter(t), [t]);
  const topics = useTopics().data;
  const getCategory = useCategoryLookup();

  return useMemo(() => {
    if (!topics) return [];

    function createPinMarker(place: PlaceListItem, isSelected: boolean): MapMarker {
      const { topic, isSensitive } = getCategory(place);
      return {
        id: place.id,
        lat: place.lat,
        lon: place.lon,
        image: getPinImage(topic, { isSelected, isSensitive }),
        accessibilityLabel: [place.title, topic?.shortTitle].filter(Boolean).join(', '),
        zIndex: isSelected ? 3 : 1,
      };
    }

    function createClusterMarker(cluster: PlaceCluster): MapMarker {
      const topic = topics?.find(({ id }) => id === cluster.topicId);
      return {
        id: getMarkerId(cluster),
        lat: cluster.lat,
        lon: cluster.lon,
        image: getClusterImage(topic, cluster.placeCount),
        accessibilityLabel: [formatCount(cluster.placeCount), topic?.shortTitle]
          .filter(Boolean)
          .join(', '),
        zIndex: 2,
      };
    }

    const selectedIds = new Set(selectedPlaces.map(({ id }) => id));
    return [
      ...items
        .filter((item) => !selectedIds.has(getMarkerId(item)))
        .map((item) =>
          item.kind === 'place' ? createPinMarker(item.place, false) : createClusterMarker(item),
        ),
      ...selectedPlaces.map((place) => createPinMarker(place, true)),
    ];
  }, [items, selectedPlaces, topics, getCategory, formatCount]);
}
