import type { people as english } from '../en/people';

export const people: typeof english = {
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
    barred: 'Für das Veröffentlichen gesperrt',
  },
  roleDescriptions: {
    contributor: 'Schlägt Orte mit Text und Bildern vor.',
    editor: 'Prüft Vorschläge, bearbeitet alle Inhalte und verwaltet Personen.',
  },
  lastEditor:
    'Das Museum braucht mindestens eine Person in der Redaktion. Vergeben Sie die Rolle zuerst an jemand anderen.',
  barred: 'Dieses Konto kann keine Touren veröffentlichen.',
  liftBar: 'Veröffentlichen wieder erlauben',
  resign: {
    title: 'Redaktionsrolle abgeben?',
    message:
      'Sie verlieren sofort den Zugang zu den Werkzeugen des Museums. Nur die Redaktion kann ihn Ihnen zurückgeben.',
    confirm: 'Rolle abgeben',
  },
  history: {
    title: 'Änderungsverlauf',
    emptyTitle: 'Noch keine Änderungen',
    emptyMessage:
      'Wenn jemand Inhalte des Museums bearbeitet, prüft oder veröffentlicht, steht es hier.',
    formerActor: 'Gelöschtes Konto oder Kommandozeile',
    unnamedActor: 'Früheres Teammitglied',
    subjects: {
      place: 'Ort',
      topic: 'Thema',
      tour: 'Tour',
      historical_map: 'Historische Karte',
      media: 'Bild, Film oder Aufnahme',
      user: 'Konto',
    },
    manyPlaces: 'Mehrere Orte',
    manyTopics: 'Alle Themen',
    actions: {
      created: 'Angelegt',
      updated: 'Bearbeitet',
      reordered: 'Umsortiert',
      published: 'Veröffentlicht',
      unpublished: 'Zurückgezogen',
      archived: 'Archiviert',
      restored: 'Wiederhergestellt',
      deleted: 'Gelöscht',
      imported: 'Importiert',
      submitted: 'Vorgeschlagen',
      approved: 'Freigegeben',
      rejected: 'Abgelehnt',
      taken_down: 'Gesperrt',
      reports_dismissed: 'Meldungen verworfen',
      contributor_granted: 'Als Partner aufgenommen',
      contributor_revoked: 'Nicht mehr Partner',
      editor_granted: 'In die Redaktion aufgenommen',
      editor_revoked: 'Nicht mehr in der Redaktion',
      publishing_barred: 'Für das Veröffentlichen gesperrt',
      publishing_bar_lifted: 'Darf wieder veröffentlichen',
    },
  },
};
