import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/adapters/mapTypes';
import type { PlaceListItem } from '@/types/api';
import { formatNames } from '@/utils/formatPerson';
import type { MapItem, PlaceCluster, PlacePin } from '@/utils/placeClusters';

import { useCategoryLookup, useTopics } from '../content/useTopics';
import { getClusterImage, getPinImage } from './markerImages';

const MAX_LABEL_NAME_COUNT = 2;

export function getMarkerId(item: MapItem): string {
  if (item.kind === 'cluster') return `cluster-${item.clusterId}`;
  return item.group.length > 1 ? `address-${item.group[0].id}` : item.group[0].id;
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

/** The markers of `items`, and a large pin for each selected place. */
export function usePlaceMarkers(items: MapItem[], selectedPlaces: PlaceListItem[]): MapMarker[] {
  const { t } = useTranslation();
  const formatCount = useMemo(() => createCountFormatter(t), [t]);
  const topics = useTopics().data;
  const getCategory = useCategoryLookup();

  return useMemo(() => {
    if (!topics) return [];

    function createPinMarker(place: PlaceListItem, isSelected: boolean): MapMarker {
      const category = getCategory(place);
      return {
        id: place.id,
        lat: place.lat,
        lon: place.lon,
        image: getPinImage(category, isSelected),
        accessibilityLabel: [place.title, category.topic?.shortTitle].filter(Boolean).join(', '),
        zIndex: isSelected ? 3 : 1,
      };
    }

    function createGroupMarker(pin: PlacePin): MapMarker {
      const { group, lat, lon } = pin;
      const marker = { ...createPinMarker(group[0], false), id: getMarkerId(pin), lat, lon };
      if (group.length === 1) return marker;
      const { topic } = getCategory(group[0]);
      const titles = group.map(({ title }) => title);
      const names = formatNames(t, titles, MAX_LABEL_NAME_COUNT);
      // Beside a selected person, the count tells that others share the address.
      const hasSelection = selectedPlaces.some(({ id }) => group.some((place) => place.id === id));
      return {
        ...marker,
        image: hasSelection ? getClusterImage(topic, group.length) : marker.image,
        accessibilityLabel: [names, topic?.shortTitle].filter(Boolean).join(', '),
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

    return [
      ...items.map((item) =>
        item.kind === 'pin' ? createGroupMarker(item) : createClusterMarker(item),
      ),
      ...selectedPlaces.map((place) => createPinMarker(place, true)),
    ];
  }, [items, selectedPlaces, topics, getCategory, formatCount, t]);
}
