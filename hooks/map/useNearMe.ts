import { useEffect, useRef, useState, type RefObject } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useCity } from '@/hooks/content/useCity';
import { isInsideBounds } from '@/utils/geometry';

import { useLocationAvailability } from '../location/useLocation';
import { STREET_ZOOM, type CityMapHandle } from './useMapCamera';

const NEAR_ME_ZOOM = 17;

export type NearMeNotice = 'locating' | 'denied' | 'services-off' | 'outside-city';

/**
 * Centres the map on the next fix: once when the screen opens, unless `cancel` comes first, and
 * after each `locate`. Reads the location store directly, so that a fix causes no render.
 */
export function useNearMe(mapRef: RefObject<CityMapHandle | null>) {
  const { location } = useServices();
  const city = useCity().data;
  const availability = useLocationAvailability();
  const isWaitingForFix = useRef(true);
  const [requestCount, setRequestCount] = useState(0);
  const [phase, setPhase] = useState<'idle' | 'requested' | 'outside-city'>('idle');

  useEffect(() => {
    function centerOnFix(): void {
      const { fix } = location.store.getState();
      if (!isWaitingForFix.current || !fix || !city) return;
      isWaitingForFix.current = false;
      const isInsideCity = isInsideBounds(fix, city.bounds);
      const zoom = isInsideCity && requestCount > 0 ? NEAR_ME_ZOOM : STREET_ZOOM;
      mapRef.current?.centerOn(isInsideCity ? fix : city.center, zoom);
      setPhase(isInsideCity ? 'idle' : 'outside-city');
    }
    centerOnFix();
    return location.store.subscribe(centerOnFix);
  }, [location, city, mapRef, requestCount]);

  async function locate(): Promise<void> {
    await location.requestPermission();
    isWaitingForFix.current = true;
    setPhase('requested');
    setRequestCount((count) => count + 1);
  }

  function cancel(): void {
    isWaitingForFix.current = false;
    setPhase('idle');
  }

  function selectNotice(): NearMeNotice | null {
    if (phase !== 'requested') return phase === 'outside-city' ? phase : null;
    if (availability === 'available') return 'locating';
    return availability === 'services-off' ? availability : 'denied';
  }

  return { notice: selectNotice(), locate, cancel };
}
