import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isAccurateFix } from '@/utils/geometry';

/** Longer than a single outlier, and than the interval between two batches of fixes. */
export const WEAK_SIGNAL_DELAY_MS = 10_000;

/** True once no accurate fix has arrived for WEAK_SIGNAL_DELAY_MS, and until the next one. */
export function useIsSignalWeak(): boolean {
  const { store } = useServices().location;
  const [isWeak, setIsWeak] = useState(false);

  useEffect(() => {
    const startTimer = () => setTimeout(() => setIsWeak(true), WEAK_SIGNAL_DELAY_MS);
    let timer = startTimer();
    const unsubscribe = store.subscribe(({ fix }, previous) => {
      if (!fix || fix === previous.fix || !isAccurateFix(fix)) return;
      setIsWeak(false);
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return isWeak;
}
