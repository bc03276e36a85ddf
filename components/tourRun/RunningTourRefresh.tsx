import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useRunningTourPoll, useRunningTourRefresh } from '@/hooks/tourRun/useTourRun';

function TourRefresh({ tourId }: { tourId: string }) {
  useRunningTourRefresh(tourId);
  useRunningTourPoll();
  return null;
}

/** Mounted at the root, because a tour also runs while its screen is closed. */
export function RunningTourRefresh() {
  const tourId = useStore(useServices().tourRun.store, ({ run }) => run?.tour.id);
  return tourId ? <TourRefresh tourId={tourId} /> : null;
}
