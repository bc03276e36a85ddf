import { fetchTopics } from '@/services/api/content';

import { usePublicQuery } from './usePublicQuery';

export function useTopics() {
  return usePublicQuery(['topics'], fetchTopics);
}
