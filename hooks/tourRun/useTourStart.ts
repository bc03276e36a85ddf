import { router } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Tour } from '@/types/api';
import { findStop } from '@/utils/tourRun/tourProgress';

import { useTourRun } from './useTourRun';

type StartMode = 'start' | 'restart';

/** Starts `tour` and opens its run screen. Restarting, or leaving another tour, asks first. */
export function useTourStart(tour: Tour) {
  const { location, tourRun } = useServices();
  const runningTour = useTourRun()?.tour;
  const [unconfirmedMode, setUnconfirmedMode] = useState<StartMode | null>(null);
  const [startStopId, setStartStopId] = useState<string | null>(null);
  const startStop = findStop(tour, startStopId);
  const isRunning = runningTour?.id === tour.id;

  async function startTour(mode: StartMode) {
    setUnconfirmedMode(null);
    if (mode === 'restart' || !isRunning) {
      await location.requestPermission();
      await tourRun[mode](tour, startStop);
    }
    setStartStopId(null);
    router.navigate(`/tours/${tour.id}/run`);
  }

  function requestStart(mode: StartMode) {
    if (mode === 'restart' || (runningTour && !isRunning)) setUnconfirmedMode(mode);
    else void startTour(mode);
  }

  return {
    isRunning,
    runningTour,
    unconfirmedMode,
    /** Undefined until the user chooses one. */
    startStop,
    setStartStopId,
    requestStart,
    confirmStart: () => void startTour(unconfirmedMode ?? 'start'),
    cancelStart: () => setUnconfirmedMode(null),
  };
}
