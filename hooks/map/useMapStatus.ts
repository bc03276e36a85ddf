import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreference } from '@/hooks/usePreferences';

export type MapStatus = 'no-consent' | 'loading' | 'ready' | 'missing-key' | 'failed';

/** Initialises the map provider once, and only after the user has agreed to it. */
export function useMapStatus(): { status: MapStatus; retry(): void } {
  const { adapters } = useServices();
  const language = useLanguage();
  const hasMapConsent = usePreference('hasMapConsent');
  const { data, isError, refetch } = useQuery({
    queryKey: ['map-provider'],
    queryFn: () => adapters.map.initialize(language),
    enabled: hasMapConsent,
    staleTime: 'static',
    gcTime: Infinity,
  });
  const providerStatus = data ?? (isError ? 'failed' : 'loading');
  return { status: hasMapConsent ? providerStatus : 'no-consent', retry: () => void refetch() };
}
