export const account = {
  overline: 'Your Stadtspur',
  settings: 'Settings',
  language: 'Language',
  systemLanguage: 'Same as phone',
  appearance: 'Appearance',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  switches: {
    isAutoplayEnabled: {
      title: 'Play stops automatically',
      description: 'The audio starts when you arrive.',
    },
    avoidStairs: { title: 'Avoid stairs', description: 'Where the map data knows of them.' },
    hasMapConsent: {
      title: 'Show the Yandex map',
      description: 'Yandex receives your IP address, device data and the area you view.',
    },
  },
  about: 'About Stadtspur',
  version: 'Version {{version}}',
};
