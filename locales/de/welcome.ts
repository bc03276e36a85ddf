import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  title: 'Geschichte, wo sie geschah.',
  points: {
    explore: {
      title: 'Orte, Bilder und Audiotouren',
      text: 'Lesen Sie, was um Sie herum geschah, oder hören Sie es unterwegs auf einer Tour.',
    },
    location: {
      title: 'Wozu wir nach Ihrem Standort fragen',
      text: 'Für Orte in der Nähe, den Weg dorthin und die Aufnahme an jeder Station. Sie entscheiden.',
    },
    map: {
      title: 'Die Karte kommt von Yandex',
      text: 'Yandex erhält dann IP-Adresse, Gerätedaten und Kartenausschnitt, womöglich in Russland. Listen und Touren gehen auch ohne.',
    },
  },
  continueWithMap: 'Weiter mit Karte',
  continueWithoutMap: 'Weiter ohne Karte',
};
