import type { review as english } from '../en/review';

export const review: typeof english = {
  title: 'Vorschläge prüfen',
  count_one: '{{count}} Vorschlag',
  count_other: '{{count}} Vorschläge · älteste zuerst',
  emptyTitle: 'Nichts zu prüfen',
  emptyMessage: 'Neue Vorschläge der Partner des Museums erscheinen hier.',
  pictures_one: '{{count}} Bild',
  pictures_other: '{{count}} Bilder',
  readInFull: 'Ganz lesen oder korrigieren',
  detailsTitle: 'Für Ihre Prüfung',
  noNearbyPlaces: 'Kein veröffentlichter Ort im Umkreis von 30\u00a0m',
  nearbyPlaces_one: '{{count}} veröffentlichter Ort im Umkreis von 30\u00a0m',
  nearbyPlaces_other: '{{count}} veröffentlichte Orte im Umkreis von 30\u00a0m',
  uncheckedTexts:
    'Seit der Übersetzung oder dem Kurztext geändert. Prüfen Sie zuerst beide Sprachen.',
  unsavedCorrections: 'Ihre Korrekturen sind noch nicht gespeichert und würden nicht erscheinen.',
  approve: 'Freigeben',
  reject: 'Ablehnen',
  correctFirst: 'Zuerst korrigieren',
  draftTopic: 'Das Thema ist nicht veröffentlicht. Der Ort wird deshalb noch nicht zu sehen sein.',
  decided: {
    approveHidden:
      '„{{title}}“ ist freigegeben und erscheint, sobald das Thema veröffentlicht ist.',
    approve: '„{{title}}“ ist veröffentlicht.',
    reject: '„{{title}}“ wurde abgelehnt.',
  },
  alreadyReviewed: 'Dieser Vorschlag wurde bereits geprüft.',
  unanswered:
    'Keine Antwort zu „{{title}}“. Verschwindet der Vorschlag aus der Liste, ist er entschieden.',
  withdrawn: 'Dieser Vorschlag wurde zurückgezogen.',
  changed: 'Dieser Vorschlag wurde inzwischen geändert. Bitte lesen Sie ihn noch einmal.',
  rejection: {
    title: 'Vorschlag ablehnen?',
    message: 'Wer „{{title}}“ vorgeschlagen hat, sieht Ihre Begründung und kann neu einreichen.',
    reason: 'Begründung',
    required: 'Geben Sie eine Begründung ein.',
    confirm: 'Vorschlag ablehnen',
  },
};
