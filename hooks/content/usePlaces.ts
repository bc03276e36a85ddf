import { fetchPlaces } from '@/services/api/content';
import { reuseEqualList } from '@/utils/reuseEqualList';

import { usePublicQuery } from './usePublicQuery';

export function usePlaces(options?: { refetchOnMount: boolean }) {
  return usePublicQuery(['places'], fetchPlaces, { ...options, structuralSharing: reuseEqualList });
}
