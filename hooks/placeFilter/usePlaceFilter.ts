import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/context/ServicesContext';
import type { PlaceFilter } from '@/types/placeFilter';

/** The filter of the map, Nearby and the stop picker. Its identity changes only with its value. */
export function usePlaceFilter(): PlaceFilter {
  return useStore(
    useServices().preferencesStore,
    useShallow(({ hiddenTopicIds, hiddenCategories, requiredFeatures }) => ({
      hiddenTopicIds,
      hiddenCategories,
      requiredFeatures,
    })),
  );
}
