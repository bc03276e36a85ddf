import { APP_NAME } from '@/config/appName';

import type { LegalSection } from './types';
import { YANDEX_PRIVACY_URL } from './urls';

export const GERMAN_PRIVACY_NOTICE: LegalSection[] = [
  {
    heading: 'Kurz gesagt',
    paragraphs: [
      `Alle Orte und Touren können Sie ohne Konto nutzen. ${APP_NAME} zeigt keine Werbung und führt keine eigene Nutzungsanalyse durch. Die App spricht mit dem Server des Museums und, nur wenn Sie zustimmen, für die Karte mit Yandex.`,
    ],
  },
  {
    heading: 'Der Server des Museums',
    paragraphs: [
      'Um Texte, Bilder, Ton und Suchergebnisse zu liefern, erhält der Server Ihre IP-Adresse, Ihre Sprache und Ihre Anfrage. Seine Protokolle enthalten keine Suchtexte, Positionen, E-Mail-Adressen oder Anmeldecodes.',
      'Gegen Missbrauch zählt er manche Anfragen, etwa Anmeldeversuche und falsche Tour-Codes, unter einem Hashwert der IP-Adresse, der E-Mail-Adresse oder beider. Ein Zähler wird kurz nach seinem Ablauf gelöscht. Rechtsgrundlage ist unser berechtigtes Interesse an einem funktionierenden und sicheren Dienst (Art. 6 Abs. 1 lit. f DSGVO).',
    ],
  },
  {
    heading: 'Ihr Standort',
    paragraphs: [
      'Die App nutzt Ihren Standort nur, wenn Sie es in den Einstellungen Ihres Geräts erlauben. Orte in der Nähe, Entfernungen und Ihre Ankunft an einer Station werden auf Ihrem Gerät berechnet.',
      'Wenn Sie sich führen lassen, gehen Ihre Position und Ihr Ziel an den Server des Museums. Er berechnet den Weg und speichert beides nicht. Dasselbe geschieht, wenn Sie die Route verlassen. Übernehmen Sie Ihren Standort als Position eines Ortes, wird er mit diesem Ort gespeichert und veröffentlicht.',
      'Wenn Sie einen Rundgang planen, geht sein Startpunkt, gegebenenfalls Ihre Position, mit Ihrem Filter oder den gewählten Orten an den Server des Museums. Er berechnet den Rundgang und speichert nichts davon. Der Link eines Rundgangs nennt nur die Stationen; sie können aber ungefähr zeigen, wo Sie gestartet sind.',
      'Während einer Tour oder Navigation nutzt die App den Standort auch bei gesperrtem Bildschirm. Das endet, wenn Sie sie beenden, oder nach 30 Minuten ohne Bewegung. Sie können die Erlaubnis jederzeit entziehen (Art. 6 Abs. 1 lit. a DSGVO).',
    ],
  },
  {
    heading: 'Die Karte von Yandex',
    paragraphs: [
      'Die Grundkarte zeichnet Yandex MapKit. Vor Ihrer Zustimmung gibt es keine Verbindung zu Yandex. Danach erhält Yandex Ihre IP-Adresse, technische Daten und Kennungen Ihres Geräts sowie die Kartenausschnitte, die Sie ansehen. Folgt die Karte Ihrer Position, zeigen diese ungefähr, wo Sie sind. Suchen, Routen und Kontodaten gehen nicht an Yandex.',
      'Yandex kann diese Daten außerhalb der Europäischen Union verarbeiten, auch in Russland. Für dieses Land gibt es keinen Angemessenheitsbeschluss der EU: Behörden können dort Zugriff erhalten, und Ihre Rechte lassen sich womöglich kaum durchsetzen.',
      'Rechtsgrundlage ist Ihre Einwilligung (Art. 6 Abs. 1 lit. a und Art. 49 Abs. 1 lit. a DSGVO). Sie können sie unter Konto mit „Yandex-Karte anzeigen“ widerrufen. Die App zeigt dann keine Karte mehr; schließen Sie sie ganz, um auch die bereits laufende Kartensoftware zu beenden. Listen und Touren funktionieren weiter.',
    ],
    links: [{ label: 'Datenschutzerklärung von Yandex', url: YANDEX_PRIVACY_URL }],
  },
  {
    heading: 'Auf Ihrem Gerät',
    paragraphs: [
      'Die App speichert Einstellungen, gemerkte Orte, Rundgänge mit ihren Startpunkten, Tourfortschritt, Downloads, noch nicht gesendete Entwürfe und geöffnete Inhalte auf Ihrem Gerät. Ihre Anmeldung liegt in dessen geschütztem Speicher. Ihre Entwürfe und Kopien Ihrer Touren bleiben nach dem Abmelden erhalten und lassen sich nur mit Ihrem Konto öffnen, bis Sie die App entfernen oder das Konto löschen, während Sie auf diesem Gerät angemeldet sind. Ein Export Ihrer Daten bleibt im Zwischenspeicher der App, bis Sie sich abmelden oder das System ihn leert. Die Datensicherung Ihres Geräts kann diese Daten enthalten, nicht aber Ihre Anmeldung.',
      'Texte liest der Sprachdienst Ihres Geräts vor. Je nach Einstellung kann dessen Hersteller sie online verarbeiten. Die App sieht nur die Fotos und Dateien, die Sie auswählen. Sie erkennt, ob gerade ein Anruf läuft, damit währenddessen kein Ton startet, aber nicht, wer anruft.',
    ],
  },
  {
    heading: 'Ihre Antworten auf einer Tour',
    paragraphs: [
      'Antworten auf die Fragen einer Tour bleiben auf Ihrem Gerät und gegebenenfalls in dessen eigener Sicherung. Weder das Museum noch Ihre Lehrkraft erhält sie, solange Sie nicht „Antworten senden“ wählen; dann gehen sie an die App und die Person Ihrer Wahl. Wer das Gerät benutzt, kann sie lesen. Löschen Sie sie auf einem gemeinsam genutzten Gerät daher am Ende der Tour oder unter „Konto“ bei „Antworten“.',
    ],
  },
  {
    heading: 'Geteilte Links und Webseiten',
    paragraphs: [
      'Links zu Orten, Touren und Rundgängen führen zu Seiten auf dem Server des Museums. Diese setzen keine Cookies und laden nichts von Dritten. Welche Orte der Link eines Rundgangs enthält, speichert und protokolliert der Server nicht.',
    ],
  },
  {
    heading: 'Wenn Sie ein Konto haben',
    paragraphs: [
      'Wir speichern Ihre E-Mail-Adresse, Ihren Anzeigenamen, falls Sie einen angeben, Ihre Rollen und das Datum der Kontoeröffnung. An die Adresse senden wir Ihre Anmeldecodes und die Entscheidungen über Ihre Vorschläge. Mitglieder der Redaktion erhalten außerdem höchstens eine E-Mail am Tag über offene Aufgaben und können sie abschalten. Ein Code gilt 10 Minuten, eine Anmeldung 30 Tage; beide speichern wir nur als Hashwert. Außer Ihnen sieht nur die Redaktion des Museums Ihre Adresse und, bei Ihren Vorschlägen, Ihren Anzeigenamen. Gibt die Redaktion Ihrer Adresse vor der ersten Anmeldung eine Rolle, entsteht dadurch Ihr Konto.',
      'Außerdem speichern wir Ihre Touren und Vorschläge samt Bildern. Standort-, Autoren- und Kameradaten werden aus Bildern, Audio und Video entfernt. Ungenutzte Uploads löschen wir nach einer Woche, die Bilder eines abgelehnten Vorschlags 12 Monate nach der Ablehnung. Eine veröffentlichte Tour ist nach Ihrer Wahl für alle oder nur mit ihrem Code zugänglich. Ein Vorschlag wird öffentlich, sobald die Redaktion ihn annimmt. Die Redaktion sieht, wer Inhalte des Museums geändert hat. Rechtsgrundlage ist Art. 6 Abs. 1 lit. b DSGVO.',
    ],
  },
  {
    heading: 'Eine Tour melden',
    paragraphs: [
      'Wenn Sie eine Tour melden, erhält die Redaktion des Museums den Grund und Ihre Angaben, erfährt aber nicht, wer Sie sind. Sie sieht auch den Anzeigenamen der Person, die die Tour erstellt hat. Nimmt sie die Tour offline oder sperrt sie das Veröffentlichen, speichern wir diese Entscheidung bei deren Konto (Art. 6 Abs. 1 lit. f DSGVO).',
    ],
  },
  {
    heading: 'Eine Korrektur vorschlagen',
    paragraphs: [
      'Wenn Sie eine Korrektur vorschlagen, erhält die Redaktion des Museums Ihren Text und, falls Sie sie angeben, Ihre E-Mail-Adresse, die sie nur für eine Antwort nutzt. Niemand sonst sieht diese Angaben, und sie werden mit keinem Konto verknüpft. Beides wird gelöscht, sobald die Redaktion den Hinweis abschließt. Rechtsgrundlage ist unser berechtigtes Interesse an richtigen Inhalten (Art. 6 Abs. 1 lit. f DSGVO).',
    ],
  },
  {
    heading: 'Ihre Rechte',
    paragraphs: [
      'Unter Konto können Sie eine Kopie Ihrer Daten exportieren oder Ihr Konto löschen. Das Löschen entfernt Konto, Anmeldungen, Touren und die Bilder Ihrer abgelehnten Vorschläge sofort; Ihre Vorschläge und übrigen Uploads bleiben ohne Bezug zu Ihnen erhalten. Damit auch Ihre anderen Geräte ihre Daten löschen, bleiben Hashwerte Ihrer Anmeldeschlüssel höchstens 30 Tage ohne Bezug zu Ihnen gespeichert. In den Sicherungen des Servers bleiben gelöschte Daten höchstens 30 Tage. Sie können das Konto auch ohne die App löschen, auf einer Seite des Museumsservers.',
      'Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Übertragung und Einschränkung der Verarbeitung, auf Widerspruch und auf den Widerruf einer Einwilligung für die Zukunft. Schreiben Sie an die oben genannte Adresse. Sie können sich auch bei einer Aufsichtsbehörde beschweren, etwa beim Hessischen Beauftragten für Datenschutz und Informationsfreiheit.',
    ],
  },
];
