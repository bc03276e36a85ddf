import type { mapScans as english } from '../en/mapScans';

export const mapScans: typeof english = {
  unfinished: 'Wird ausgerichtet',
  correction: 'Unveröffentlichte Korrektur',
  emptyHint:
    'Laden Sie den Scan eines alten Plans hoch, und richten Sie ihn an den heutigen Straßen aus.',
  point: 'Punkt {{number}}',
  pointCount_one: '{{count}} Punkt',
  pointCount_other: '{{count}} Punkte',
  error: '±{{metres}}\u00a0m',
  upload: {
    action: 'Scan hochladen',
    requirements: 'JPEG, PNG oder TIFF, bis {{megapixels}} Megapixel und {{megabytes}} MB.',
    sending: 'Der Scan wird hochgeladen',
    preparing: 'Der Scan wird vorbereitet',
    tooLarge: 'Dieser Scan ist zu groß.',
    unreadable: 'Diese Datei ist beschädigt oder hat ein anderes Format.',
  },
  align: {
    title: 'Karte ausrichten',
    scan: 'Der Scan',
    today: 'Heute',
    zoomIn: '{{name}}: vergrößern',
    zoomOut: '{{name}}: verkleinern',
    hint: 'Setzen Sie beide Kreuze auf dieselbe Stelle am Boden. Verteilen Sie die Punkte bis zum Rand.',
    add: 'Punkt setzen',
    move: 'Hierher setzen',
    preview: 'Vorschau',
    outsideScan: 'Das obere Kreuz liegt neben dem Scan.',
    outsideCity: 'Das untere Kreuz liegt außerhalb des Gebiets.',
    mapMissing: 'Zum Ausrichten wird die heutige Karte gebraucht.',
    tooMany: 'Ein Scan kann {{count}} Punkte haben. Versetzen oder entfernen Sie einen.',
  },
  list: {
    hint: 'Ab vier Punkten zeigt jeder, wie weit die Vorhersage der übrigen von ihm abweicht. Ein großer Fehler heißt: Der Punkt sitzt falsch, oder in seiner Nähe fehlen Punkte. Wählen Sie einen Punkt, um ihn zu versetzen.',
    remove: 'Punkt {{number}} entfernen',
  },
  problems: {
    too_few: 'Eine Vorschau braucht mindestens drei Punkte.',
    outside_city: 'Außerhalb des Gebiets: Punkt {{points}}.',
    outside_scan: 'Neben dem Scan: Punkt {{points}}.',
    duplicate:
      'Die Punkte {{points}} markieren dieselbe Stelle. Versetzen oder entfernen Sie einen.',
    collinear: 'Die Punkte {{points}} liegen auf einer Linie. Setzen Sie einen abseits davon.',
    mirrored: 'Die Punkte {{points}} würden den Scan spiegeln. Sind zwei vertauscht?',
  },
  preview: {
    title: 'Vorschau',
    rendering: 'Der Scan wird über die Straßen gelegt',
    renderingHint:
      'Das kann einige Minuten dauern. Es läuft weiter, wenn Sie diese Seite verlassen.',
    failed: 'Die Vorschau ist fehlgeschlagen',
    failedHint:
      'Ihre Punkte bleiben erhalten. Passiert es wieder, wenden Sie sich an den Betrieb Ihres Servers.',
    outdated: 'Die Punkte haben sich geändert',
    outdatedHint: 'Gehen Sie zu den Punkten zurück, und fordern Sie eine neue Vorschau an.',
    continue: 'Weiter zum Veröffentlichen',
    saved: 'Die Karte hat diese Ausrichtung',
    savedHint: 'Sie können ihre Punkte jederzeit korrigieren.',
  },
  form: {
    newTitle: 'Neue Karte',
    correctPoints: 'Punkte korrigieren',
    outdated:
      'Die Punkte haben sich seit dieser Vorschau geändert. Gehen Sie zurück, und prüfen Sie sie erneut.',
  },
  delete: {
    action: 'Scan löschen',
    title: 'Diesen Scan löschen?',
    message: 'Der Scan und seine Punkte werden für die ganze Redaktion gelöscht.',
  },
};
