import { APP_NAME } from '@/config/appName';

export const account = {
  overline: `Your ${APP_NAME}`,
  settings: 'Settings',
  language: 'Language',
  systemLanguage: 'Same as phone',
  appearance: 'Appearance',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  easyLanguageIntroduction: 'The app in easy German',
  switches: {
    isEasyLanguagePreferred: {
      title: 'Easy German (Leichte Sprache)',
      description: 'Shows and reads aloud the easy text, where there is one.',
    },
    isAutoplayEnabled: {
      title: 'Autoplay',
      description: 'Starts the audio when you reach a stop.',
    },
    avoidStairs: { title: 'Avoid stairs', description: 'Routes go around known flights of steps.' },
    hasMapConsent: {
      title: 'Show the Yandex map',
      description: 'Yandex receives your IP address, device data and the area you view.',
    },
  },
  about: `About ${APP_NAME}`,
  version: 'Version {{version}}',
};
