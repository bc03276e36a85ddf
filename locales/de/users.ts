import type { users as english } from '../en/users';

export const users: typeof english = {
  title: 'Personen',
  introduction:
    'Jedes Konto kann Touren erstellen. Partner können außerdem Orte vorschlagen, und die Redaktion verwaltet alle Inhalte des Museums.',
  add: 'Person hinzufügen',
  addHint:
    'Die Person meldet sich mit dieser Adresse an und braucht noch kein Konto. Sie erhält keine E-Mail, sagen Sie ihr also Bescheid.',
  role: 'Rolle',
  grant: 'Rolle vergeben',
  you: 'Sie',
  groups: {
    editors: 'Redaktion',
    contributors: 'Partner',
    banned: 'Für das Veröffentlichen gesperrt',
  },
  roleDescriptions: {
    contributor: 'Schlägt Orte mit Text und Bildern vor.',
    editor: 'Prüft Vorschläge, bearbeitet alle Inhalte und verwaltet Personen.',
  },
  lastEditor:
    'Das Museum braucht mindestens eine Person in der Redaktion. Vergeben Sie die Rolle zuerst an jemand anderen.',
  banned: 'Dieses Konto kann keine Touren veröffentlichen.',
  removeBan: 'Veröffentlichen wieder erlauben',
  resign: {
    title: 'Redaktionsrolle abgeben?',
    message:
      'Sie verlieren sofort den Zugang zu den Werkzeugen des Museums. Nur die Redaktion kann ihn Ihnen zurückgeben.',
    confirm: 'Rolle abgeben',
  },
};
