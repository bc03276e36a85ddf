import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Coordinate } from '@/types/geo';
import { isAccurateFix } from '@/utils/geometry';

/** The store keeps its last fix while GPS is off, and the user may have moved since. */
const MAX_FIX_AGE_MS = 30_000;

type Status = 'idle' | 'locating' | 'denied' | 'services-off';

/** After `locate`, calls `onPosition` once with a recent and accurate position. */
export function useCurrentPosition(onPosition: (position: Coordinate) => void) {
  const { location } = useServices();
  const [status, setStatus] = useState<Status>('idle');

  function acceptFix(): boolean {
    const { fix } = location.store.getState();
    if (!fix || !isAccurateFix(fix) || Date.now() - fix.timestampMs > MAX_FIX_AGE_MS) return false;
    onPosition({ lat: fix.lat, lon: fix.lon });
    setStatus('idle');
    return true;
  }
  const handleLocationChange = useEffectEvent(acceptFix);

  useEffect(() => {
    if (status !== 'locating') return;
    const unsubscribe = location.store.subscribe(() => handleLocationChange());
    const removeWatcher = location.addWatcher();
    return () => {
      unsubscribe();
      removeWatcher();
    };
  }, [location, status]);

  async function locate(): Promise<void> {
    const availability = await location.requestPermission();
    if (availability !== 'available') {
      setStatus(availability === 'services-off' ? availability : 'denied');
    } else if (!acceptFix()) {
      setStatus('locating');
    }
  }

  return { status, locate, cancel: () => setStatus('idle') };
}
