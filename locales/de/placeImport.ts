import type { placeImport as english } from '../en/placeImport';

export const placeImport: typeof english = {
  title: 'Import und Export',
  file: {
    choose: 'Tabelle auswählen',
    formats: 'CSV oder XLSX, ein Ort pro Zeile',
    replace: '{{size}} · Andere Datei wählen',
    missing: 'Wählen Sie zuerst eine Tabelle aus.',
    tooLarge: 'Diese Datei ist größer als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
    hint: 'Jede Zeile braucht einen Titel und Koordinaten oder eine Adresse. Bevor etwas gespeichert wird, sehen Sie, was sich ändern würde.',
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
    dryRun: 'Noch nichts gespeichert',
    applied: 'Import abgeschlossen',
    appliedMessage: 'Die Orte sind jetzt für alle sichtbar, sofern ihr Thema kein Entwurf ist.',
    nothingToImport: 'Diese Datei würde nichts ändern.',
    refusedHint:
      'Abgelehnte Zeilen werden ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut: Die übrigen Zeilen werden nicht doppelt angelegt.',
    ignoredColumns: 'Ignorierte Spalten: {{names}}',
    ignoredSheets: 'Ignorierte Blätter: {{names}}',
    truncated: 'Aufgeführt sind die ersten {{shown}} von {{total}}.',
    apply_one: '1 Ort importieren',
    apply_other: '{{number}} Orte importieren',
    applying: 'Der Import läuft. Eine große Datei kann eine Minute dauern.',
    changeFile: 'Andere Datei wählen',
    row: 'Zeile {{row}}',
    changedColumns: 'Änderungen: {{names}}',
    value: '„{{value}}“',
    located: 'Verortet',
    lists: { label: 'Liste', problems: 'Probleme', changes: 'Änderungen', geocoded: 'Per Adresse' },
    outcomes: {
      created: 'Neu',
      updated: 'Aktualisiert',
      unchanged: 'Unverändert',
      skipped: 'Übersprungen',
      refused: 'Abgelehnt',
      accepted: 'Hinweis',
    },
  },
  problems: {
    value_missing: 'Hier fehlt ein Wert.',
    text_length: 'Der Text muss {{min}} bis {{max}} Zeichen haben.',
    text_unreadable:
      'Der Text enthält unlesbare Zeichen. Korrigieren Sie sie und speichern Sie die Datei als XLSX.',
    url_invalid: 'Der Link muss mit http:// oder https:// beginnen.',
    id_invalid:
      'Das ist keine ID aus einem Export. Nennen Sie die Spalte für eigene Nummern „Inventarnummer“.',
    revision_invalid: 'Die Revision muss so bleiben, wie sie exportiert wurde.',
    topic_unknown: 'Dieses Thema gibt es nicht. Möglich sind: {{accepted}}.',
    category_unknown: 'Das Thema hat keine solche Kategorie. Möglich sind: {{accepted}}.',
    name_ambiguous: 'Mehrere Einträge haben diesen Namen. Möglich sind: {{accepted}}.',
    year_invalid: 'Geben Sie eine vierstellige Jahreszahl bis {{max}} an, etwa 1848.',
    period_reversed: 'Der Zeitraum endet, bevor er beginnt.',
    kind_unknown: 'Unbekannte Art. Möglich sind: {{accepted}}.',
    date_invalid:
      'Geben Sie ein gültiges Datum in der Vergangenheit an, etwa 17.8.1896, 1896-08 oder 1896.',
    death_before_birth: 'Das Todesdatum liegt vor dem Geburtsdatum.',
    person_values_ignored:
      'Geburtsname, Lebensdaten und Schicksal werden bei einem Ort nicht übernommen. Schreiben Sie dafür „person“ in die Spalte „kind“.',
    coordinate_invalid:
      'Geben Sie eine Position in Dezimalgrad an, etwa Breite 50,1106 und Länge 8,6821.',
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
  },
  fileError: {
    title: 'Diese Datei lässt sich nicht importieren',
    missingColumn: '{{name}}: Die Spalte kann {{headers}} heißen.',
    missingPosition:
      'Position: eine Spalte namens „Koordinaten“ oder „Adresse“, oder zwei namens „Breitengrad“ und „Längengrad“.',
    defaultsHint:
      'Thema, Kategorie und Zeitraum können Sie auch unten für die ganze Datei angeben.',
    unknownHeaders: 'Nicht erkannt: {{names}}',
    causes: {
      file_too_large: 'Sie ist größer als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
      content_too_large:
        'Ihre Zellen enthalten mehr als {{max}} MB. Teilen Sie sie in kleinere Dateien auf.',
      too_many_rows: 'Sie hat mehr als {{max}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
      file_unsupported: 'Sie ist weder CSV noch XLSX. Speichern Sie sie in einem dieser Formate.',
      file_damaged:
        'Sie ist keine lesbare XLSX-Arbeitsmappe. Speichern Sie sie erneut als XLSX oder CSV.',
      file_empty: 'Sie enthält keine Zeilen mit Orten.',
      quote_unclosed:
        'In Zeile {{row}} beginnt eine Zelle mit einem Anführungszeichen und endet ohne eines. Speichern Sie die Datei erneut aus einem Tabellenprogramm.',
      header_not_found:
        'Kein Blatt hat eine Zeile mit Spaltenüberschriften wie „Titel“. Führen Sie alle Orte auf einem Blatt unter einer Kopfzeile auf, einen pro Zeile.',
      multiple_sheets:
        'Mehrere Blätter enthalten Orte: {{sheets}}. Importieren Sie ein Blatt pro Datei.',
      columns_duplicate:
        'Diese Spalten bedeuten dasselbe: {{headers}}. Behalten Sie eine und benennen Sie die anderen um.',
      columns_missing:
        'Es fehlen Pflichtspalten. Benennen Sie Spalten in der Kopfzeile um oder ergänzen Sie sie, und wählen Sie die Datei erneut.',
    },
  },
  columns: {
    id: 'ID',
    revision: 'Revision',
    external_id: 'Inventarnummer',
    topic: 'Thema',
    category: 'Kategorie',
    title_de: 'Titel',
    title_en: 'Titel (Englisch)',
    summary_de: 'Kurztext',
    summary_en: 'Kurztext (Englisch)',
    body_de: 'Text',
    body_en: 'Text (Englisch)',
    address: 'Adresse',
    lat: 'Breitengrad',
    lon: 'Längengrad',
    coordinates: 'Koordinaten',
    period_start: 'Jahr von',
    period_end: 'Jahr bis',
    period: 'Zeitraum',
    credit: 'Nachweis',
    credit_en: 'Nachweis (Englisch)',
    source_url: 'Link',
    easy_language_body: 'Leichte Sprache',
    inscription: 'Inschrift',
    kind: 'Ort oder Person',
    birth_name: 'Geburtsname',
    birth_date: 'Geburtsdatum',
    death_date: 'Todesdatum',
    fate_de: 'Schicksal',
    fate_en: 'Schicksal (Englisch)',
  },
};
