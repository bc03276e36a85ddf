import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  inLanguage: { de: '{{label}} (Deutsch)', en: '{{label}} (Englisch)' },
  tooShort: 'Verwenden Sie mindestens {{min}} Zeichen.',
  tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
  periodStart: 'Von (Jahr)',
  periodEnd: 'Bis (optional)',
  invalidYear: 'Geben Sie ein Jahr ein, etwa 1848.',
  endBeforeStart: 'Das liegt vor dem ersten Jahr.',
  easyLanguageHint:
    'Optional. Beginnen Sie für jeden Satz eine neue Zeile; Umbrüche bleiben erhalten.',
  moveUp: 'Nach oben: {{name}}',
  moveDown: 'Nach unten: {{name}}',
  conflict: {
    title: 'Inzwischen geändert',
    compatible:
      'Jemand hat eine andere Fassung gespeichert, Ihre ist deshalb noch nicht gespeichert. Die Änderungen passen zusammen: Übernehmen Sie Ihre, prüfen Sie das Ergebnis und speichern Sie.',
    choose:
      'Jemand hat eine andere Fassung gespeichert, Ihre ist deshalb noch nicht gespeichert. Wählen Sie, was gilt, wo Sie beide dasselbe geändert haben. Alles andere wird zusammengeführt.',
    local: 'Ihre Fassung',
    remote: 'Die andere Fassung',
    merge: 'Meine Änderungen übernehmen',
    discard: 'Meine Änderungen verwerfen',
    language: { de: 'Deutsch', en: 'Englisch' },
    item: 'Nr. {{number}}',
    order: 'Reihenfolge',
    period: 'Zeitraum',
    removed: '(entfernt)',
    blank: '(kein Text)',
    yes: 'Ja',
    no: 'Nein',
  },
  media: {
    add: {
      image: 'Bild hinzufügen',
      video: 'Film hinzufügen (MP4, MOV)',
      audio: 'Audio hinzufügen (MP3, M4A)',
    },
    numbered: { image: '{{number}}. Bild', video: '{{number}}. Film', audio: '{{number}}. Audio' },
    caption: 'Beschriftung',
    altText: 'Bildbeschreibung',
    altTextHint: 'Was ist zu sehen? Screenreader lesen das blinden Menschen vor.',
    credit: 'Nachweis',
    creditEn: 'Nachweis auf Englisch (optional)',
    creditRequired: 'Geben Sie an, von wem oder woher das Bild stammt.',
    year: 'Jahr',
    remove: 'Entfernen: {{title}}',
    full: 'Mehr als {{max}} sind nicht möglich. Entfernen Sie eine Datei, um eine andere hinzuzufügen.',
    tooLarge: '„{{name}}“ ist größer als {{max}} MB und wurde nicht hinzugefügt.',
    unreadable: '„{{name}}“ ließ sich nicht als Bild lesen und wurde nicht hinzugefügt.',
    noRoom: '„{{name}}“ wurde nicht hinzugefügt, weil die Höchstzahl erreicht ist.',
    notStored: '„{{name}}“ konnte nicht hinzugefügt werden. Prüfen Sie den freien Speicher.',
    notSent:
      'Noch nicht gesendet, weil nicht alle Dateien hinzugefügt wurden. Bitte prüfen Sie das Formular.',
    pickFailed: 'Die Auswahl ließ sich nicht öffnen. Bitte versuchen Sie es erneut.',
  },
};
