import { YamapInstance } from 'react-native-yamap-plus';

import type { Language } from '@/types/language';
import { ignoreError } from '@/utils/ignoreError';

import type { MapAdapter } from '../mapTypes';
import { YandexMapView } from './YandexMapView';

const MAP_LOCALES: Record<Language, string> = { de: 'de_DE', en: 'en_DE' };

export function createMapAdapter(apiKey: string | undefined): MapAdapter {
  // MapKit accepts its key and its locale once per process, and the locale only before the key.
  let initialization: Promise<void> | null = null;

  async function startMapKit(key: string, language: Language) {
    // Rejects after a JavaScript reload, when MapKit is already running with a locale.
    await YamapInstance.setLocale(MAP_LOCALES[language]).catch(ignoreError);
    await YamapInstance.init(key);
  }

  return {
    async initialize(language) {
      if (!apiKey) return 'missing-key';
      initialization ??= startMapKit(apiKey, language).catch((error: unknown) => {
        initialization = null;
        throw error;
      });
      await initialization;
      return 'ready';
    },
    View: YandexMapView,
  };
}
