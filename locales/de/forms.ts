import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  inLanguage: { de: '{{label}} (Deutsch)', en: '{{label}} (Englisch)' },
  tooShort: 'Verwenden Sie mindestens {{min}} Zeichen.',
  tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
  periodStart: 'Von (Jahr)',
  periodEnd: 'Bis (optional)',
  invalidYear: 'Geben Sie ein Jahr ein, etwa 1848.',
  endBeforeStart: 'Das liegt vor dem ersten Jahr.',
  moveUp: 'Nach oben: {{name}}',
  moveDown: 'Nach unten: {{name}}',
  media: {
    add: {
      image: 'Bild hinzufügen',
      video: 'Film hinzufügen (MP4)',
      audio: 'Audio hinzufügen (MP3, M4A)',
    },
    numbered: { image: '{{number}}. Bild', video: '{{number}}. Film', audio: '{{number}}. Audio' },
    caption: 'Beschreibung',
    credit: 'Nachweis',
    year: 'Jahr',
    remove: 'Entfernen: {{title}}',
    full: 'Mehr als {{max}} sind nicht möglich. Entfernen Sie eine Datei, um eine andere hinzuzufügen.',
    tooLarge: '„{{name}}“ ist größer als {{max}} MB und wurde nicht hinzugefügt.',
    pickFailed:
      'Die Datei konnte nicht hinzugefügt werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
};
