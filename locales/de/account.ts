import { APP_NAME } from '@/config/appName';

import type { account as english } from '../en/account';

export const account: typeof english = {
  overline: `Ihre ${APP_NAME}`,
  settings: 'Einstellungen',
  language: 'Sprache',
  systemLanguage: 'Automatisch',
  appearance: 'Darstellung',
  themes: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  easyLanguageIntroduction: 'Die App in Leichter Sprache',
  switches: {
    isEasyLanguagePreferred: {
      title: 'Leichte Sprache',
      description:
        'Sie sehen und hören immer den leichten Text. Nicht jeder Ort hat so einen Text.',
    },
    isAutoplayEnabled: {
      title: 'Automatisch abspielen',
      description: 'Die Aufnahme startet, sobald Sie eine Station erreichen.',
    },
    avoidStairs: {
      title: 'Treppen vermeiden',
      description: 'Soweit sie in den Kartendaten verzeichnet sind.',
    },
    hasMapConsent: {
      title: 'Yandex-Karte anzeigen',
      description: 'Yandex erhält IP-Adresse, Gerätedaten und Kartenausschnitt.',
    },
  },
  about: `Über ${APP_NAME}`,
  version: 'Version {{version}}',
};
