import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSetPreferences } from '@/hooks/usePreferences';
import { DEFAULT_PREFERENCES } from '@/store/preferencesStore';
import type { PlaceListItem } from '@/types/api';

import { usePlacesById } from '../content/usePlaces';

type MapParams = { placeId?: string; historicalMapId?: string };

/** Applies a link to the map once and removes its parameters, so that it works a second time. */
export function useMapLink(onPlaceLinked: (place: PlaceListItem) => void): void {
  const { placeId, historicalMapId } = useLocalSearchParams<MapParams>();
  const navigation = useNavigation<{ setParams(params: MapParams): void }>();
  const setPreferences = useSetPreferences();
  const place = usePlacesById().get(placeId ?? '');
  const reportPlace = useEffectEvent(onPlaceLinked);

  useEffect(() => {
    if (!place) return;
    reportPlace(place);
    navigation.setParams({ placeId: undefined });
  }, [place, navigation]);

  useEffect(() => {
    if (!historicalMapId) return;
    setPreferences({
      historicalMapId,
      historicalMapOpacity: DEFAULT_PREFERENCES.historicalMapOpacity,
    });
    navigation.setParams({ historicalMapId: undefined });
  }, [historicalMapId, navigation, setPreferences]);
}
