import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isStaleFix } from '@/services/location/staleFix';
import type { LocationFix } from '@/types/geo';
import { isAccurateFix } from '@/utils/geometry';

/** Sampling, unlike a subscription, notices a missing fix and skips most single outliers. */
export const FIX_CHECK_INTERVAL_MS = 3000;

type FixQuality = 'good' | 'approximate' | 'old';

function getFixQuality(fix: LocationFix | null): FixQuality {
  if (!fix) return 'good';
  if (isStaleFix(fix, Date.now())) return 'old';
  return isAccurateFix(fix) ? 'good' : 'approximate';
}

export function useFixQuality(): FixQuality {
  const { store } = useServices().location;
  const [quality, setQuality] = useState(() => getFixQuality(store.getState().fix));

  useFocusEffect(
    useCallback(() => {
      const checkFix = () => setQuality(getFixQuality(store.getState().fix));
      checkFix();
      const timer = setInterval(checkFix, FIX_CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [store]),
  );
  return quality;
}
