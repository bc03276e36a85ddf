import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Destination } from '@/types/navigation';
import { calculateGuidance, type Guidance } from '@/utils/navigation/guidance';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';
import type { Navigation } from '@/utils/navigation/reduceNavigation';

import { useLocationAvailability } from '../location/useLocation';

/** Selects one value, so that a fix re-renders only the components that show it. */
export function useNavigationValue<Value>(select: (navigation: Navigation) => Value): Value | null {
  const { store } = useServices().navigation;
  return useStore(store, ({ navigation }) => navigation && select(navigation));
}

/** Guides to `place` while the caller is mounted. Returns a function that starts again. */
export function useNavigationSession({ lat, lon, title, isSensitive }: Destination): () => void {
  const { adapters, location, navigation } = useServices();
  const availability = useLocationAvailability();
  const isGuiding = useNavigationValue(({ route, hasArrived }) => route !== null && !hasArrived);
  const isIdle = useStore(navigation.store, (state) => state.isIdle);
  const shouldKeepAwake = Boolean(isGuiding) && !isIdle;

  const start = useCallback(
    () => void navigation.start({ lat, lon, title, isSensitive }),
    [navigation, lat, lon, title, isSensitive],
  );

  useEffect(() => {
    if (availability !== 'available') return;
    start();
    return () => void navigation.stop();
  }, [availability, navigation, start]);

  useEffect(() => {
    if (availability === 'undetermined') void location.requestPermission();
  }, [availability, location]);

  useFocusEffect(
    useCallback(() => {
      if (!shouldKeepAwake) return;
      adapters.system.setKeepAwake(true);
      return () => adapters.system.setKeepAwake(false);
    }, [adapters, shouldKeepAwake]),
  );

  return start;
}

export function useGuidance(route: MeasuredRoute): Guidance {
  return calculateGuidance(route, useNavigationValue(({ progressM }) => progressM) ?? 0);
}
