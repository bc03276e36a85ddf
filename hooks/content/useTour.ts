import { fetchTour } from '@/services/api/tours';

import { usePublicQuery } from './usePublicQuery';

export function useTour(tourId: string) {
  // Always revalidated on opening: a teacher may have edited or deleted the tour a moment ago.
  return usePublicQuery(['tour', tourId], (client) => fetchTour(client, tourId), { staleTime: 0 });
}
