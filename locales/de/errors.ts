import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'Internetverbindung nötig',
  unreachable: 'Der Server des Museums antwortet nicht. Bitte versuchen Sie es erneut.',
  unansweredWrite:
    'Der Server des Museums antwortet nicht. Vielleicht hat es trotzdem geklappt. Falls nicht, versuchen Sie es bitte erneut.',
  server: 'Auf dem Server des Museums ist ein Fehler aufgetreten. Bitte versuchen Sie es erneut.',
  signedOut: 'Bitte melden Sie sich erneut an.',
  signedInAgain: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
  forbidden: 'Dafür fehlt Ihrem Konto die Berechtigung.',
  notFound: 'Dieser Inhalt ist nicht mehr verfügbar.',
  conflict: 'Das wurde inzwischen geändert. Laden Sie es neu und versuchen Sie es erneut.',
  tooLarge: 'Das ist zu groß zum Senden.',
  unsupportedCodec:
    'Diese Datei verwendet {{codec}}, was nicht jedes Gerät abspielt. Exportieren Sie sie neu, mit H.264 für das Bild und AAC für den Ton.',
  unsupportedType: 'Diese Dateiart wird nicht unterstützt.',
  rateLimited: 'Zu viele Versuche. Bitte warten Sie einige Minuten.',
  invalidInput: 'Einige Angaben wurden nicht angenommen. Bitte prüfen Sie sie.',
  unknown: 'Etwas ist schiefgegangen. Bitte versuchen Sie es erneut.',
  writeFailed:
    'Die letzte Änderung wurde nicht gespeichert. Geben Sie Speicher auf dem Gerät frei.',
};
