import { fetchPlaces } from '@/services/api/content';

import { usePublicQuery } from './usePublicQuery';

export function usePlaces() {
  return usePublicQuery(['places'], fetchPlaces);
}
