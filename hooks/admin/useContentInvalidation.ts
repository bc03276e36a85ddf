import { useServices } from '@/context/ServicesContext';
import { invalidateContent } from '@/services/invalidateContent';

/** Returns a callback for after an editor's write, which may change any list, count or route. */
export function useContentInvalidation(): () => void {
  const { queryClient } = useServices();
  return () => invalidateContent(queryClient);
}
