import type { tourAuthoring as english } from '../en/tourAuthoring';

export const tourAuthoring: typeof english = {
  editTitle: 'Tour bearbeiten',
  newTitle: 'Neue Tour',
  saveState: {
    saved: 'Gespeichert',
    saving: 'Speichert …',
    onDevice: 'Auf dem Gerät',
    notSaved: 'Nicht gespeichert',
  },
  fields: {
    title: 'Titel',
    titleError: 'Verwenden Sie {{min}} bis {{max}} Zeichen.',
    description: 'Beschreibung',
    tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
    language: 'Sprache',
    topic: 'Thema',
    noTopic: 'Kein Thema',
  },
  stops: {
    empty: 'Wählen Sie die Orte, die Sie besuchen möchten, auf der Karte oder über die Suche.',
    fromMap: 'Von der Karte',
    search: 'Suchen',
    searchTitle: 'Station hinzufügen',
    full: 'Eine Tour kann bis zu {{max}} Stationen haben.',
    repeated: '„{{title}}“ ist schon Station {{number}} und wurde deshalb nicht hinzugefügt.',
    addNote: 'Notiz oder Frage hinzufügen',
    addAudio: 'Audio und Transkript hinzufügen',
    unknownPlace: 'Ort nicht mehr verfügbar',
    hidden: 'Ausgeblendet: Dieser Ort ist nicht mehr veröffentlicht',
    textTooLong: 'Der Text ist zu lang',
    straightLeg: 'Hierher führt kein Fußweg, daher zählt die Luftlinie',
    estimate: 'ca. {{figure}}',
    estimateHint: 'Strecke und Dauer sind geschätzt, bis die Route online berechnet werden kann.',
  },
  stop: {
    position: 'Station {{number}} von {{stopCount}}',
    note: 'Notiz',
    noteHint: 'Ein Hinweis oder eine Aufgabe, für alle an dieser Station sichtbar.',
    question: 'Frage',
    questionHint:
      'Die Klasse antwortet auf dem Gerät oder dem Arbeitsblatt und kann Ihnen die Antworten am Ende senden.',
    transcript: 'Transkript',
    transcriptHint: 'Der Wortlaut der Aufnahme, für alle, die nicht zuhören können.',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    remove: 'Station entfernen',
    removed: 'Station entfernt',
  },
  audio: {
    label: 'Audio',
    hint: 'MP3 oder M4A, bis {{megabytes}} MB.',
    add: 'Audio hinzufügen',
    replace: 'Ersetzen',
    remove: 'Audio entfernen',
    play: 'Aufnahme abspielen',
    pause: 'Aufnahme anhalten',
    discardUpload: 'Hochladen verwerfen',
    uploading: 'Audio wird hochgeladen',
    failed: 'Das Audio konnte nicht hochgeladen werden',
    refused: 'Wählen Sie eine MP3- oder M4A-Datei mit höchstens {{megabytes}} MB.',
  },
  picker: {
    hint: 'Tippen Sie auf einen Ort, um ihn zur Tour hinzuzufügen.',
    add: 'Als Station {{number}} hinzufügen',
    addAgain: 'Erneut besuchen',
    remove: 'Station {{number}} entfernen',
  },
  actions: {
    saveDraft: 'Speichern',
    publish: 'Veröffentlichen',
    showCode: 'Tour-Code',
    view: 'Tour ansehen',
    listing: 'Wer sie findet',
  },
  saved: 'Tour gespeichert',
  saveWarnings: {
    takenDown: 'Das Museum hat diese Tour gesperrt. Niemand sonst kann sie öffnen.',
    unpublished:
      'Diese Tour wurde auf einem anderen Gerät zurückgezogen. Niemand sonst kann sie öffnen.',
    changedElsewhere:
      'Diese Tour wurde auf einem anderen Gerät geändert. Sie sehen jetzt diese Fassung.',
    deleted: 'Nicht gespeichert: Diese Tour wurde auf einem anderen Gerät gelöscht.',
  },
  savedOnDevice:
    'Auf diesem Gerät gesichert. Die Tour wird gespeichert, sobald der Server erreichbar ist.',
  publishedToast: 'Tour veröffentlicht',
  notices: {
    storage:
      'Dieses Gerät konnte Ihre Änderungen nicht sichern. Schaffen Sie Speicherplatz und speichern Sie, solange Sie online sind.',
    unreachable:
      'Niemand kann diese Tour öffnen, auch nicht mit ihrem Code, weil alle Stationen ausgeblendet sind. Fügen Sie andere Orte hinzu und speichern Sie.',
    takenDownTitle: 'Vom Museum gesperrt',
    hiddenStops_one:
      'Eine Station ist ausgeblendet, weil ihr Ort nicht mehr veröffentlicht ist. Die Route lässt sie aus.',
    hiddenStops_other:
      '{{count}} Stationen sind ausgeblendet, weil ihre Orte nicht mehr veröffentlicht sind. Die Route lässt sie aus.',
    published:
      'Diese Tour ist veröffentlicht. Andere sehen Ihre Änderungen erst, wenn Sie speichern.',
    deleted: 'Diese Tour wurde auf einem anderen Gerät gelöscht. Ihre Änderungen sind noch da.',
    saveAsNew: 'Als neue Tour speichern',
  },
  errors: {
    tooFewStops: 'Fügen Sie mindestens {{limit}} Stationen hinzu',
    hiddenStops: 'Entfernen Sie zuerst die ausgeblendeten Stationen',
    recordingPending:
      'Eine Aufnahme ist noch nicht hochgeladen. Warten Sie, oder verwerfen Sie das Hochladen.',
    invalidFields: 'Prüfen Sie die markierten Felder',
    tooShort_one: 'Eine Minute zu kurz: Eine Museumstour dauert mindestens {{limit}} Minuten.',
    tooShort_other:
      '{{count}} Minuten zu kurz: Eine Museumstour dauert mindestens {{limit}} Minuten.',
    tooLong_one: 'Eine Minute zu lang: Eine Museumstour dauert höchstens {{limit}} Minuten.',
    tooLong_other:
      '{{count}} Minuten zu lang: Eine Museumstour dauert höchstens {{limit}} Minuten.',
    tourLimit:
      'Ein Konto kann {{limit}} Touren enthalten. Löschen Sie eine, um diese zu speichern.',
    listedTourLimit:
      'Ein Konto kann {{limit}} Touren für alle anzeigen. Teilen Sie diese per Code oder nehmen Sie eine andere aus der Liste.',
    banned: 'Das Museum hat Ihr Konto für das Veröffentlichen von Touren gesperrt.',
    takenDown: 'Das Museum hat diese Tour gesperrt. Sie kann nicht veröffentlicht werden.',
    audioMissing: 'Eine Aufnahme ist nicht mehr auf dem Server. Fügen Sie sie erneut hinzu.',
    tooMuchText: 'Diese Tour enthält zu viel Text. Kürzen Sie die längsten Texte.',
  },
  publish: {
    title: 'Tour veröffentlichen',
    question: 'Wer soll sie finden können?',
    unlisted: 'Nur mit dem Code',
    unlistedHint: 'Für Ihre Klasse oder Gruppe. Sie erscheint in keiner Liste.',
    listed: 'Für alle gelistet',
    listedHint: 'Alle finden sie unter „Touren“, mitsamt den Notizen.',
    confirm: 'Jetzt veröffentlichen',
    choose: 'Wählen Sie, wer die Tour finden kann.',
    outdated:
      'Diese Tour wurde auf einem anderen Gerät geändert. Prüfen Sie sie und versuchen Sie es dann erneut.',
    curatedMessage: 'Alle finden sie unter „Touren“ sowie bei ihrem Thema und ihren Orten.',
  },
  discard: {
    label: 'Änderungen verwerfen',
    title: 'Änderungen verwerfen?',
    message: 'Die Tour kehrt zum zuletzt gespeicherten Stand zurück.',
  },
  unpublish: {
    savesChanges:
      'Ihre ungespeicherten Änderungen werden dann mitgespeichert, weil ein Entwurf sich selbst speichert. Wenn Sie das nicht möchten, verwerfen Sie sie zuerst.',
    label: 'Zurückziehen',
    title: 'Tour zurückziehen?',
    message:
      'Niemand kann sie öffnen, bis Sie sie wieder veröffentlichen. Hat sie einen Code, bleibt er gleich.',
  },
  delete: {
    label: 'Tour löschen',
    title: 'Diese Tour löschen?',
    message:
      'Sie verschwindet für alle, und ihr Code funktioniert nicht mehr. Das lässt sich nicht rückgängig machen.',
  },
  conflict: {
    header: 'Zwei Fassungen',
    title: 'Diese Tour wurde auf einem anderen Gerät geändert',
    message: 'Wählen Sie die Fassung, die bleiben soll. Unterschiede sind markiert.',
    local: 'Auf diesem Gerät',
    server: 'Anderswo gespeichert am {{date}}',
    differs: 'Abweichend',
    keepLocal: 'Fassung dieses Geräts behalten',
    keepServer: 'Andere Fassung behalten',
    keepBoth: 'Beide als eigene Touren behalten',
  },
  statusConflict: {
    header: 'Nicht geändert',
    titles: {
      draft: 'Diese Tour wurde inzwischen zurückgezogen',
      listed: 'Diese Tour ist inzwischen für alle gelistet',
      unlisted: 'Diese Tour ist inzwischen nur mit Code zu öffnen',
    },
    message:
      'Ihre Auswahl wurde nicht übernommen. Wenn sie weiter gelten soll, treffen Sie sie in der Tour noch einmal.',
    confirm: 'Zurück zur Tour',
  },
  list: {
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
  },
};
