import type { placeImport as english } from '../en/placeImport';

export const placeImport: typeof english = {
  title: 'Import und Export',
  file: {
    choose: 'Datei auswählen',
    formats: 'CSV, XLSX, GeoJSON oder KML',
    replace: '{{size}} · Andere Datei wählen',
    missing: 'Wählen Sie zuerst eine Datei aus.',
    tooLarge: 'Diese Datei ist größer als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
    hint: 'Jeder Ort braucht einen Titel und Koordinaten oder eine Adresse. Bevor etwas gespeichert wird, sehen Sie, was sich ändern würde.',
  },
  defaults: {
    title: 'Für die ganze Datei',
    hint: 'Optional. Die Angaben gelten für jede Zeile ohne eigenen Wert.',
    topic: 'Thema',
    category: 'Kategorie',
    fromFile: 'Wie in der Datei',
  },
  overwrite: 'Korrekturen überschreiben',
  overwriteHint: 'Sonst bleiben Orte, die in der App korrigiert wurden, wie sie sind.',
  check: 'Datei prüfen',
  export: {
    section: 'Export',
    title: 'Alle Orte exportieren',
    subtitle: 'Eine XLSX-Datei, die Sie korrigieren und wieder importieren können',
  },
  report: {
    dryRunTitle: 'Prüfergebnis',
    appliedTitle: 'Importergebnis',
    dryRun: 'Die Prüfung speichert nichts',
    applied: 'Import abgeschlossen',
    appliedMessage: 'Die Orte sind jetzt für alle sichtbar, sofern ihr Thema kein Entwurf ist.',
    nothingToImport: 'Diese Datei würde nichts ändern.',
    refusedHint:
      'Abgelehnte Zeilen werden ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut: Die übrigen Zeilen werden nicht doppelt angelegt.',
    ignoredSheets: 'Ignorierte Blätter: {{names}}',
    truncated: 'Aufgeführt sind die ersten {{shown}} von {{total}}.',
    apply_one: '1 Ort importieren',
    apply_other: '{{number}} Orte importieren',
    applying: 'Der Import läuft. Eine große Datei kann eine Minute dauern.',
    unanswered:
      'Keine Antwort, aber die Orte sind vielleicht gespeichert. Importieren Sie erneut: Kein Ort wird doppelt angelegt.',
    changeFile: 'Andere Datei wählen',
    recheck: 'Erneut prüfen',
    empty: '(leer)',
    oldValue: 'Bisher: {{value}}',
    newValue: 'Neu: {{value}}',
    rowUnits: { row: 'Zeile {{row}}', feature: 'Objekt {{row}}', sheet: 'Blatt {{row}}' },
    value: '„{{value}}“',
    located: 'Verortet',
    lists: {
      label: 'Liste',
      problems: 'Probleme',
      changes: 'Änderungen',
      geocoded: 'Per Adresse',
    },
    outcomes: {
      created: 'Neu',
      updated: 'Aktualisiert',
      unchanged: 'Unverändert',
      skipped: 'Übersprungen',
      refused: 'Abgelehnt',
      accepted: 'Hinweis',
    },
  },
  reading: {
    title: 'So wird die Datei gelesen',
    columns: 'Spalten',
    columnCount: '{{used}} von {{total}}',
    ignored: 'Ignoriert: {{names}}',
    language: 'Sprache der Texte',
    fromHeaders: 'Laut den Spalten',
    encoding: 'Zeichensatz',
    sample: 'Beispiel: {{sample}}',
  },
  languages: { de: 'Deutsch', en: 'Englisch' },
  kinds: { site: 'Ort', person: 'Person' },
  encodings: {
    'utf-8': 'UTF-8',
    'utf-16': 'UTF-16',
    'windows-1252': 'Windows-1252',
    macintosh: 'Mac Roman',
    cp850: 'DOS (850)',
  },
  mapping: {
    title: 'Spalten zuordnen',
    hint: 'Wählen Sie, was jede Spalte enthält. Vor- und Nachname ergeben den Titel; Straße, Hausnummer und Postleitzahl die Adresse.',
    untitled: 'Spalte {{number}}',
    ignore: 'Nicht importieren',
  },
  duplicates: {
    hint: '„Derselbe Ort“ aktualisiert den gespeicherten Ort, „Neuer Ort“ legt einen weiteren an.',
    all: 'Für alle',
    update: 'Derselbe Ort',
    create: 'Neuer Ort',
    storedHere: 'Gespeichert, an derselben Stelle',
    storedAway: 'Gespeichert, {{distance}} entfernt',
    undecided_one:
      '1 Ort ist vielleicht schon gespeichert. Er wird übersprungen, bis Sie unten entscheiden.',
    undecided_other:
      '{{count}} Orte sind vielleicht schon gespeichert. Sie werden übersprungen, bis Sie unten entscheiden.',
    skipped_one:
      '1 mögliche Dublette wurde übersprungen. Prüfen Sie die Datei erneut, um zu entscheiden.',
    skipped_other:
      '{{count}} mögliche Dubletten wurden übersprungen. Prüfen Sie die Datei erneut, um zu entscheiden.',
  },
  problems: {
    value_missing: 'Hier fehlt ein Wert.',
    text_length: 'Der Text muss {{min}} bis {{max}} Zeichen haben.',
    text_unreadable:
      'Der Text enthält unlesbare Zeichen. Korrigieren Sie sie und speichern Sie die Datei als XLSX.',
    url_invalid: 'Der Link muss mit http:// oder https:// beginnen.',
    id_invalid:
      'Das ist keine ID aus einem Export. Ordnen Sie eigene Nummern unter „Spalten“ der Inventarnummer zu.',
    revision_invalid: 'Die Revision muss so bleiben, wie sie exportiert wurde.',
    topic_unknown: 'Dieses Thema gibt es nicht. Möglich sind: {{accepted}}.',
    category_unknown: 'Das Thema hat keine solche Kategorie. Möglich sind: {{accepted}}.',
    name_ambiguous: 'Mehrere Einträge haben diesen Namen. Möglich sind: {{accepted}}.',
    year_invalid:
      'Geben Sie ein Jahr bis {{max}}, ein Datum oder einen Zeitraum an, etwa 1848, 15.09.1942 oder 1933–1945.',
    period_reversed: 'Der Zeitraum endet, bevor er beginnt.',
    kind_unknown: 'Unbekannte Art. Möglich sind: {{accepted}}.',
    date_invalid:
      'Geben Sie ein gültiges Datum in der Vergangenheit an, etwa 17.8.1896, 1896-08 oder 1896.',
    death_before_birth: 'Das Todesdatum liegt vor dem Geburtsdatum.',
    person_values_ignored:
      'Geburtsname, Lebensdaten und Schicksal werden bei einem Ort nicht übernommen. Schreiben Sie dafür „person“ in die Spalte „kind“.',
    coordinate_invalid: 'Geben Sie Breite und Länge in Grad an, etwa {{example}}.',
    coordinates_swapped: 'Breiten- und Längengrad scheinen vertauscht zu sein.',
    outside_covered_area: 'Der Ort liegt außerhalb des abgedeckten Gebiets.',
    values_conflict: 'Dieser Wert widerspricht den einzelnen Spalten derselben Zeile.',
    position_missing: 'Die Zeile hat weder Koordinaten noch eine Adresse.',
    address_not_found:
      'Keine Adresse stimmt genau überein. Geben Sie Straße und Hausnummer oder Koordinaten an.',
    address_ambiguous: 'Diese Adresse gibt es mehrfach. Geben Sie Koordinaten an.',
    surplus_cell:
      'Die Zeile hat mehr Zellen als die Kopfzeile. Vielleicht enthält eine Zelle ein Trennzeichen ohne Anführungszeichen.',
    duplicate_row: 'Zeile {{otherRow}} beschreibt denselben Ort.',
    external_id_taken: 'Ein anderer Ort dieses Themas hat diese Nummer.',
    match_ambiguous:
      'Mehrere gespeicherte Orte passen zu dieser Zeile. Verwenden Sie die Spalte „id“ aus einem Export.',
    edited_since_import:
      'Die Redaktion hat diesen Ort geändert, daher bleibt er, wie er ist. Um ihn zu ersetzen, schalten Sie „Korrekturen überschreiben“ ein.',
    edited_since_export:
      'Dieser Ort wurde seit dem Export geändert, daher bleibt er, wie er ist. Exportieren Sie erneut oder schalten Sie „Korrekturen überschreiben“ ein.',
    remark_ignored: 'Die Bemerkung hinter den Koordinaten wird ignoriert.',
    period_ambiguous:
      'Das ist mehrdeutig: ein Monat oder ein Zeitraum. Schreiben Sie beide Jahre aus oder nur das eine Jahr.',
    date_ambiguous:
      'Diese Zelle ist ein Datum oder eine als Datum formatierte Jahreszahl. Formatieren Sie sie als Text und geben Sie den Wert neu ein.',
    coordinate_projected:
      'Das sieht nach einer projizierten Koordinate aus, etwa UTM. Rechnen Sie sie in Grad um (WGS 84), etwa {{example}}.',
    position_centered: 'Das ist eine Linie oder Fläche. Ihre Mitte wird zur Position.',
    identifier_repeated:
      'Zeile {{otherRow}} hat denselben Wert. Leeren oder ändern Sie ihn in der Zeile des neuen Orts.',
    characters_lost:
      'Der gespeicherte Text enthält Zeichen, die der Zeichensatz dieser Datei nicht kennt. Exportieren Sie neu und speichern Sie als XLSX oder CSV UTF-8.',
  },
  fileError: {
    title: 'Diese Datei lässt sich nicht importieren',
    defaultsHint:
      'Thema, Kategorie und Zeitraum können Sie auch unten für die ganze Datei angeben.',
    columnsTitle: 'Die Spalten sind noch nicht klar',
    position: 'Position: Koordinaten oder Adresse',
    unknown: 'unbekannt',
    causes: {
      file_too_large: 'Sie ist größer als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
      content_too_large:
        'Ihre Zellen enthalten mehr als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
      too_many_rows: 'Sie hat mehr als {{max}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
      file_unsupported:
        'Ihr Format ist {{name}}. Speichern Sie sie als CSV, XLSX, GeoJSON oder KML.',
      file_damaged:
        'Sie lässt sich nicht als {{name}} lesen. Speichern oder exportieren Sie sie erneut.',
      file_empty: 'Sie enthält keine Zeilen mit Orten.',
      column_unknown: 'Sie hat keine Spalte {{name}}. Wählen Sie die Datei erneut.',
      projection_unsupported:
        'Ihre Positionen stehen in einem projizierten Koordinatensystem ({{name}}). Exportieren Sie sie mit WGS 84 (EPSG:4326).',
      quote_unclosed:
        'In Zeile {{row}} beginnt eine Zelle mit einem Anführungszeichen und endet ohne eines. Speichern Sie die Datei erneut aus einem Tabellenprogramm.',
      header_not_found:
        'Kein Blatt hat eine Zeile mit Spaltenüberschriften wie „Titel“. Führen Sie alle Orte auf einem Blatt unter einer Kopfzeile auf, einen pro Zeile.',
      multiple_sheets:
        'Mehrere Blätter enthalten Orte: {{sheets}}. Importieren Sie ein Blatt pro Datei.',
      columns_duplicate: 'Diese Spalten bedeuten dasselbe: {{headers}}. Wählen Sie, welche gilt.',
      columns_missing: 'Keine Spalte gefunden für:',
    },
  },
  columns: {
    title_de: 'Titel',
    first_name: 'Vorname',
    last_name: 'Nachname',
    summary_de: 'Kurztext',
    body_de: 'Text',
    coordinates: 'Koordinaten',
    lat: 'Breitengrad',
    lon: 'Längengrad',
    address: 'Adresse',
    street: 'Straße',
    house_number: 'Hausnummer',
    postcode: 'Postleitzahl',
    period: 'Zeitraum',
    period_start: 'Jahr von',
    period_end: 'Jahr bis',
    external_id: 'Inventarnummer',
    topic: 'Thema',
    category: 'Kategorie',
    credit: 'Nachweis',
    source_url: 'Link',
    kind: 'Ort oder Person',
    birth_name: 'Geburtsname',
    birth_date: 'Geburtsdatum',
    death_date: 'Todesdatum',
    fate_de: 'Schicksal',
    inscription: 'Inschrift',
    easy_language_body: 'Leichte Sprache',
    title_en: 'Titel (Englisch)',
    summary_en: 'Kurztext (Englisch)',
    body_en: 'Text (Englisch)',
    fate_en: 'Schicksal (Englisch)',
    credit_en: 'Nachweis (Englisch)',
    id: 'ID',
    revision: 'Revision',
  },
};
