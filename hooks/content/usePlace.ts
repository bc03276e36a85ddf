import { fetchPlace } from '@/services/api/content';

import { usePublicQuery } from './usePublicQuery';

export function usePlace(placeId: string) {
  return usePublicQuery(['place', placeId], (client) => fetchPlace(client, placeId));
}
