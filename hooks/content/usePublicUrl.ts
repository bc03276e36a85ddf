import { useServices } from '@/context/ServicesContext';

import { useCity } from './useCity';

/** The address under which people without the app reach the server's page at `path`. */
export function usePublicUrl(path: string): string {
  const { resolveUrl } = useServices();
  const publicUrl = useCity().data?.publicUrl;
  return publicUrl ? `${publicUrl.replace(/\/$/, '')}${path}` : resolveUrl(path);
}
