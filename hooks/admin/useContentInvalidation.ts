import { useServices } from '@/context/ServicesContext';
import { PRIVATE_QUERY_KEY, PUBLIC_QUERY_KEY } from '@/services/queryOptions';

/** Returns a callback for after an editor's write, which may change any list, count or route. */
export function useContentInvalidation(): () => void {
  const { queryClient } = useServices();
  return () => {
    void queryClient.invalidateQueries({ queryKey: PUBLIC_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: PRIVATE_QUERY_KEY });
  };
}
