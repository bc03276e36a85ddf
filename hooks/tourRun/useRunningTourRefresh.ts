import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTour } from '@/hooks/content/useTour';

/** Passes the owner's edits to a tour that is already running. */
export function useRunningTourRefresh(tourId: string): void {
  const { tourRun } = useServices();
  const latestTour = useTour(tourId).data;
  useEffect(() => {
    if (latestTour) tourRun.updateTour(latestTour);
  }, [latestTour, tourRun]);
}
