import { createInstance } from 'i18next';

import type { SystemAdapter } from '@/adapters/types';
import { resources } from '@/locales';
import type { PreferencesStore } from '@/store/preferencesStore';
import { resolveLanguage } from '@/utils/resolveLanguage';

/** The interface language follows the `language` preference, and the phone for `system`. */
export function createI18n(preferencesStore: PreferencesStore, system: SystemAdapter) {
  const getLanguage = () =>
    resolveLanguage(preferencesStore.getState().language, system.getLanguageCodes());

  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: getLanguage(),
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });

  function syncLanguage() {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }
  preferencesStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) syncLanguage();
  });

  return { i18n, getLanguage, syncLanguage };
}
