import type { overview as english } from '../en/overview';

export const overview: typeof english = {
  sections: {
    pending: 'Wartet auf Sie',
    gaps: 'Zu ergänzen',
    collection: 'Sammlung',
    team: 'Team',
  },
  pending: {
    proposals: 'Vorschläge',
    corrections: 'Korrekturhinweise',
    reportedTours: 'Gemeldete Touren',
  },
  gaps: {
    english: 'Texte ohne Englisch',
    englishFate: 'Schicksale ohne Englisch',
    credit: 'Bilder ohne Nachweis',
    description: 'Bilder ohne Beschreibung',
    position: 'Ungeprüfte Positionen',
  },
  gapsFootnote: 'Gezählt werden jeweils Orte.',
  anyGap: 'Vollständig oder nicht',
  confirmPosition: 'Die Position stimmt',
  draftCount_one: '1 Entwurf',
  draftCount_other: '{{count}} Entwürfe',
  digest: {
    title: 'Tägliche E-Mail',
    description: 'Höchstens eine am Tag, solange etwas wartet',
  },
};
