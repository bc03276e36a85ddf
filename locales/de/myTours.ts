import type { myTours as english } from '../en/myTours';

export const myTours: typeof english = {
  title: { own: 'Meine Touren', curated: 'Museumstouren' },
  create: 'Tour erstellen',
  signInPrompt:
    'Melden Sie sich mit Ihrer E-Mail-Adresse an, um eine Tour zu erstellen. Ihre Klasse braucht kein Konto.',
  emptyTitle: 'Noch keine Touren',
  empty: {
    own: 'Wählen Sie einige Orte, ergänzen Sie Ihre Fragen und teilen Sie die Tour mit einem Code.',
    curated:
      'Wählen Sie die Stationen, ergänzen Sie die Aufnahmen und veröffentlichen Sie eine Tour von 30 bis 60 Minuten.',
  },
  untitled: 'Tour ohne Titel',
  status: { draft: 'Entwurf', published: 'Veröffentlicht', takenDown: 'Gesperrt' },
  warnings: {
    conflict: 'Auf einem anderen Gerät geändert: Fassung wählen',
    queued: 'Auf diesem Gerät, wartet auf das Speichern',
    unsaved: 'Enthält noch nicht gespeicherte Änderungen',
    refused: 'Konnte nicht gespeichert werden',
    hiddenStops_one: 'Eine Station ist ausgeblendet: Der Ort ist nicht mehr veröffentlicht',
    hiddenStops_other:
      '{{count}} Stationen sind ausgeblendet: Die Orte sind nicht mehr veröffentlicht',
  },
  refreshFailed:
    'Das sind die Touren auf diesem Gerät. Die Liste konnte nicht aktualisiert werden.',
  invitation: 'Für eine Klasse oder Freunde, geteilt per Code',
  useAsStartingPoint: 'Als Vorlage verwenden',
  useAsStartingPointHint: 'Kopiert die Stationen in eine eigene Tour',
};
