import { useServices } from '@/context/ServicesContext';
import { PUBLIC_QUERY_KEY } from '@/hooks/content/usePublicQuery';

/** Returns a callback for after an editor's write, which may change any list, count or route. */
export function useContentInvalidation(): () => void {
  const { queryClient } = useServices();
  return () => {
    void queryClient.invalidateQueries({ queryKey: PUBLIC_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: ['private'] });
  };
}
