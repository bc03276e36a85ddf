import type { people as english } from '../en/people';

export const people: typeof english = {
  months:
    'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' '),
  date: { day: '{{day}}.\u00a0{{month}} {{year}}', month: '{{month}} {{year}}', year: '{{year}}' },
  born: { day: 'geboren am {{date}}', month: 'geboren im {{date}}', year: 'geboren {{date}}' },
  deathDate: 'Todesdatum {{date}}',
  deathYear: 'Todesjahr {{year}}',
  birthName: 'geb. {{name}}',
  names: '{{names}} und {{lastName}}',
  truncatedNames: '{{names}} und {{number}}\u00a0weitere',
  fate: 'Schicksal',
  fateIn: { de: 'Schicksal · auf Deutsch', en: 'Schicksal · auf Englisch' },
  inscription: 'Die Inschrift',
  sameAddress: 'An dieser Adresse wird auch erinnert an',
  sameAddressNames: 'Hier wird auch erinnert an {{names}}',
  spoken: {
    birthName: 'Geburtsname {{name}}',
    years: '{{birthYear}} bis {{deathYear}}',
    inscription: 'Die Inschrift lautet',
  },
};
