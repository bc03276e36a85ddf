import { fetchCity } from '@/services/api/content';

import { usePublicQuery } from './usePublicQuery';

export function useCity() {
  return usePublicQuery(['city'], fetchCity);
}
