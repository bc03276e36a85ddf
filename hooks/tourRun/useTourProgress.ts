import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { TourProgress } from '@/utils/tourRun/tourProgress';

export function useTourProgress(tourId: string | undefined): TourProgress | undefined {
  return useStore(useServices().tourRun.progressStore, ({ progressByTourId }) =>
    tourId === undefined ? undefined : progressByTourId[tourId],
  );
}
