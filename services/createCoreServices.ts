import type { Adapters } from '@/adapters/types';
import { createConnectivityStore } from '@/store/connectivityStore';
import { createPreferencesStore } from '@/store/preferencesStore';

import { createSessionService } from './account/createSessionService';
import { createApiClient } from './api/client';
import { createContentCache } from './content/createContentCache';
import { createWithdrawalService } from './content/createWithdrawalService';
import { createI18n } from './createI18n';
import { createQueryClient } from './createQueryClient';
import { createDownloadLibrary } from './downloads/createDownloadLibrary';
import { createLocationService } from './location/createLocationService';
import { createWalkMedia } from './walks/createWalkMedia';

export interface ServiceOptions {
  adapters: Adapters;
  apiBaseUrl: string;
}

/** The dependencies that all feature services share. */
export function createCoreServices({ adapters, apiBaseUrl }: ServiceOptions) {
  const preferencesStore = createPreferencesStore(adapters.keyValue);
  const connectivityStore = createConnectivityStore(adapters.connectivity);
  const { i18n, getLanguage, syncLanguage } = createI18n(preferencesStore, adapters.system);
  const session = createSessionService(adapters);
  const queryClient = createQueryClient(connectivityStore);
  const downloadLibrary = createDownloadLibrary(adapters);
  const walkMedia = createWalkMedia(adapters, apiBaseUrl);

  /** Resolves the API's root-relative URLs, to a downloaded file if there is one. */
  function resolveUrl(url: string): string {
    if (!url.startsWith('/')) return url;
    return (
      downloadLibrary.findLocalUri(url) ?? walkMedia.findLocalUri(url) ?? `${apiBaseUrl}${url}`
    );
  }

  const apiClient = createApiClient({
    baseUrl: apiBaseUrl,
    getLanguage,
    getToken: session.getToken,
    isOffline: () => connectivityStore.getState().isOffline,
    onUnauthorized: session.handleUnauthorized,
  });

  return {
    adapters,
    apiClient,
    connectivityStore,
    contentCache: createContentCache(adapters.files, queryClient),
    downloadLibrary,
    getLanguage,
    i18n,
    location: createLocationService(adapters.location, i18n),
    preferencesStore,
    queryClient,
    resolveUrl,
    session,
    syncLanguage,
    walkMedia,
    withdrawals: createWithdrawalService(adapters.keyValue, queryClient),
  };
}

export type CoreServices = ReturnType<typeof createCoreServices>;
