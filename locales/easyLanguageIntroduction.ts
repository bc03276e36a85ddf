import { APP_NAME } from '@/config/appName';

/** Easy language is a form of German, so both interface languages show this text. */
export const EASY_LANGUAGE_INTRODUCTION = `Diese App heißt ${APP_NAME}.
Die App ist vom Museum.
Sie zeigt Orte in der Stadt.
Und sie erzählt:
Das ist dort früher passiert.

Unten in der App sind 5 Knöpfe.

Karte:
Jedes Zeichen ist ein Ort.
Tippen Sie auf ein Zeichen.
Dann lesen Sie mehr.

Umgebung:
Diese Orte sind nah bei Ihnen.

Themen:
Hier sind die Orte sortiert.

Touren:
Eine Tour ist ein Spazier-Gang.
Die App zeigt Ihnen den Weg.

Konto:
Hier sind die Einstellungen.

Sie möchten einen Text hören?
Dann tippen Sie auf: Anhören.

Manche Orte haben einen Text in Leichter Sprache.
Sie möchten immer diese Texte sehen?
Dann tippen Sie unten auf den Schalter.

Manche Texte sind traurig.
Sie können immer eine Pause machen.

Diesen Text hat noch keine Prüf-Gruppe gelesen.`;
