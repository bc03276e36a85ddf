import { APP_NAME } from '@/config/appName';

import type { placeEditing as english } from '../en/placeEditing';

export const placeEditing: typeof english = {
  exportQrCode: 'QR-Code exportieren (SVG)',
  sections: {
    basics: 'Der Ort',
    person: 'Die Person',
    story: 'Seine Geschichte',
    media: { proposal: 'Bilder', editor: 'Bilder, Filme und Audio' },
    source: 'Quelle',
  },
  labels: {
    language: 'Sprache Ihres Textes',
    kind: 'Ort oder Person',
    title: 'Titel',
    topicId: 'Thema',
    category: 'Kategorie',
    periodStart: 'Von (Jahr)',
    periodEnd: 'Bis (Jahr)',
    birthName: 'Geburtsname',
    birthDate: 'Geburtsdatum',
    deathDate: 'Todesdatum',
    fate: 'Schicksal',
    position: 'Lage',
    address: 'Adresse',
    summary: 'Kurztext',
    body: 'Text',
    easyLanguageBody: 'Text in Leichter Sprache',
    inscription: 'Inschrift',
    media: 'Bilder und Dateien',
    thenMediaKey: 'Früheres Bild',
    nowMediaKey: 'Späteres Bild',
    credit: 'Verfasst von oder Quelle',
    creditEn: 'Quelle auf Englisch (optional)',
    sourceUrl: 'Link zur Quelle',
  },
  kinds: { site: 'Ein Ort', person: 'Eine Person' },
  personHint: 'Der Name ist der Titel. Angezeigt werden die Lebensdaten, nicht der Zeitraum.',
  personDiscarded:
    'Ein Ort wird ohne die Angaben zu Geburtsname, Lebensdaten und Schicksal gespeichert.',
  birthDateHint: 'So genau wie bekannt: 17.8.1896, 8.1896 oder 1896.',
  deathDateHint:
    'Fehlt es, ist von einer Geburt vor weniger als 110 Jahren nur das Jahr öffentlich.',
  invalidDate: 'Geben Sie ein vergangenes Datum ein, etwa 17.8.1896, 8.1896 oder 1896.',
  deathBeforeBirth: 'Das liegt vor dem Geburtsdatum.',
  fateHint: 'In den Worten Ihrer Quelle.',
  inscriptionHint: 'Der Wortlaut auf dem Stein oder der Tafel, unübersetzt und Zeile für Zeile.',
  pair: {
    hint: 'Optional. Zwei Bilder lassen sich mit einem Regler vergleichen. Beide füllen denselben Rahmen: Wählen Sie denselben Standpunkt und Ausschnitt.',
    none: 'Kein Bild',
    incomplete: 'Wählen Sie zwei verschiedene Bilder oder keines.',
  },
  addressLabel: 'Adresse (optional)',
  translationHint: 'Eine Sprache genügt. Sie wird dann in beiden angezeigt.',
  summaryHint: 'Erscheint auf der Karte. Fehlt er, steht dort der Anfang des Textes.',
  bodyHint: {
    proposal: 'Was ist hier geschehen, und woher wissen Sie es? Bitte nennen Sie Ihre Quellen.',
    editor: 'Trennen Sie Absätze durch eine Leerzeile.',
  },
  mediaHint: {
    proposal: 'Bis zu {{max}} Bilder, die das Museum zeigen darf. Das erste ist das Titelbild.',
    editor: 'Bis zu {{max}} Dateien. Das erste Bild ist das Titelbild.',
  },
  languageFixed:
    'Das Museum hat diesen Vorschlag übersetzt. Seine Sprache lässt sich deshalb nicht mehr ändern.',
  titleRequired: 'Geben Sie einen Titel ein.',
  topicRequired: 'Wählen Sie ein Thema.',
  categoryRequired: 'Wählen Sie eine Kategorie.',
  invalidUrl: 'Geben Sie einen vollständigen Link mit https:// ein.',
  checkFields: 'Bitte prüfen Sie: {{fields}}',
  position: {
    pin: 'Lage des Ortes',
    setPin: 'Auf der Karte markieren',
    movePin: 'Markierung verschieben',
    search: 'Adresse suchen',
    useLocation: 'Meinen Standort verwenden',
    pickerTitle: 'Wo liegt der Ort?',
    pickerHint: 'Tippen Sie auf die Karte, um den Ort zu markieren.',
    confirm: 'Lage übernehmen',
    required: 'Legen Sie die Lage fest.',
    outside: 'Der Ort liegt außerhalb des abgedeckten Gebiets',
    geocoded: 'Der Import hat die Lage aus der Adresse ermittelt. Bitte prüfen Sie sie.',
    status: {
      locating: 'Ihr genauer Standort wird gesucht. Im Freien geht das am besten.',
      denied: `${APP_NAME} darf Ihren Standort nicht verwenden. Erlauben Sie es oder markieren Sie den Ort auf der Karte.`,
      'services-off':
        'Die Ortungsdienste sind aus. Schalten Sie sie ein oder markieren Sie den Ort auf der Karte.',
    },
  },
  actions: {
    submit: 'Zur Prüfung einreichen',
    resubmit: 'Neu einreichen',
    save: 'Speichern',
    publish: 'Veröffentlichen',
  },
  done: { proposal: 'Vielen Dank. Das Museum prüft Ihren Vorschlag.', editor: 'Ort gespeichert' },
  uploading: 'Datei {{number}} von {{total}} wird gesendet',
  uploadProgress: 'Übertragung',
  uploadFailed:
    'Datei {{number}} von {{total}} wurde nicht gesendet, Ihr Entwurf bleibt erhalten. {{reason}}',
  sendFailed:
    'Der Ort wurde nicht gesendet. Ihr Entwurf bleibt erhalten: Öffnen Sie ihn und versuchen Sie es erneut.',
  sendUnanswered:
    'Keine Antwort, aber der Ort ist vielleicht angekommen. Falls nicht, öffnen Sie Ihren Entwurf und versuchen Sie es erneut.',
  stillSending: {
    title: 'Wird noch gesendet',
    message: 'Das Formular öffnet sich, sobald Ihre letzten Änderungen gesendet sind.',
  },
  pending: {
    proposal: 'Dieser Vorschlag wartet auf die Prüfung. Sie können ihn noch ändern.',
    editor: 'Dies ist ein Vorschlag. Er wird erst öffentlich, wenn Sie ihn freigeben.',
  },
  errors: {
    saveAfterApproval:
      'Nicht gesendet: Der Ort ist schon freigegeben. Der Text bleibt auf diesem Gerät.',
    alreadyApproved: 'Das Museum hat den Ort freigegeben. Nur die Redaktion kann ihn noch ändern.',
    importedIdTaken: 'In diesem Thema gibt es schon einen Ort mit derselben ID aus einem Import.',
    limitReached:
      '{{max}} Ihrer Vorschläge warten auf die Prüfung. Bitte senden Sie diesen später.',
  },
  draft: {
    listTitle: 'Noch nicht gesendete Änderungen',
    restored: 'Ihre nicht gesendeten Änderungen wurden wiederhergestellt.',
    alreadySent:
      'Dieser Entwurf ist bereits als „{{title}}“ angekommen. Erneutes Senden ändert diesen Ort. Für einen anderen Ort verwerfen Sie zuerst die Änderungen.',
    storageFailed:
      'Der Entwurf lässt sich auf diesem Gerät nicht speichern. Lassen Sie die App bis zum Senden geöffnet.',
    footnote: {
      proposal: 'Ihr Entwurf bleibt auf diesem Gerät, bis Sie ihn einreichen.',
      editor: 'Ihre Änderungen bleiben auf diesem Gerät, bis Sie sie speichern.',
    },
    discard: 'Änderungen verwerfen',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Alles, was Sie noch nicht gesendet haben, wird von diesem Gerät entfernt.',
    discardConfirm: 'Verwerfen',
  },
  archive: {
    button: 'Ort archivieren',
    title: 'Ort archivieren?',
    message: 'Er ist dann nicht mehr öffentlich. Sie können ihn jederzeit wiederherstellen.',
    tours_one: 'Er ist Station in {{count}} Tour. Deren Route wird ohne ihn neu berechnet.',
    tours_other: 'Er ist Station in {{count}} Touren. Deren Routen werden ohne ihn neu berechnet.',
    confirm: 'Archivieren',
    done: 'Ort archiviert',
    notice: 'Dieser Ort ist archiviert und nicht öffentlich.',
  },
  restore: {
    button: 'Ort wiederherstellen',
    title: 'Ort wiederherstellen?',
    message: 'Er wird wieder öffentlich und kehrt in seine Touren zurück.',
    confirm: 'Wiederherstellen',
    done: 'Ort wiederhergestellt',
  },
  list: {
    title: 'Orte',
    create: 'Neuer Ort',
    edit: 'Ort bearbeiten',
    search: 'Titel, Adresse oder ID',
    allTopics: 'Alle Themen',
    inDraftTopic: 'Thema nicht veröffentlicht',
    draftTopic: '{{title}} (Entwurf)',
    status: 'Status',
    anyStatus: 'Jeder Status',
    unsaved: 'Nicht gespeicherte Änderungen',
    empty: {
      title: 'Noch keine Orte',
      message: 'Legen Sie den ersten Ort an oder importieren Sie eine Tabelle.',
    },
    complete: { title: 'Nichts zu ergänzen', message: 'Das fehlt keinem veröffentlichten Ort.' },
    noMatch: {
      title: 'Kein passender Ort',
      message: 'Versuchen Sie weniger Wörter, ein anderes Thema oder einen anderen Status.',
    },
  },
};
