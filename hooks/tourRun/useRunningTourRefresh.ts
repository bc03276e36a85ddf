import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTour } from '@/hooks/content/useTour';
import { isNotFoundError } from '@/services/api/ApiError';

/** Passes the owner's edits to the running tour `tourId`, and stops it once it is withdrawn. */
export function useRunningTourRefresh(tourId: string): void {
  const { tourRun } = useServices();
  const { data: latestTour, error } = useTour(tourId);
  const isWithdrawn = isNotFoundError(error);
  useEffect(() => {
    if (isWithdrawn) void tourRun.stop();
    else if (latestTour) tourRun.updateTour(latestTour);
  }, [isWithdrawn, latestTour, tourRun]);
}
