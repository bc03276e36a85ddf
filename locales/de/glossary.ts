import type { glossary as english } from '../en/glossary';

export const glossary: typeof english = {
  title: 'Was die Wörter bedeuten',
  usedTerms: 'Auf dieser Seite',
  otherTerms: 'Weitere Begriffe',
  stolperstein: {
    title: 'Was ist ein Stolperstein?',
    meaning:
      'Eine Messingtafel von etwa 10 mal 10 cm im Gehweg. Sie erinnert an einen Menschen, den das NS-Regime verfolgt hat, meist vor seiner letzten frei gewählten Wohnung. Die meisten waren Jüdinnen und Juden. Erinnert wird auch an Sinti und Roma, politisch Verfolgte, Zeugen Jehovas, homosexuelle Männer sowie kranke, behinderte und arme Menschen. Der Künstler Gunter Demnig verlegt die Steine seit den 1990er-Jahren. Sie sind keine Gräber.',
  },
  sources:
    'Inschrift und Schicksal stehen hier so wie in ihren Quellen, auch wo sie voneinander abweichen. Anführungszeichen kennzeichnen auf den Steinen vor allem Wörter der Täter.',
  terms: {
    livedHere: {
      term: 'Hier wohnte',
      meaning: 'In der Regel die letzte Wohnung, die der Mensch frei gewählt hat.',
    },
    birthYear: { term: 'Jg.', meaning: 'Jahrgang, also das Geburtsjahr.' },
    born: {
      term: 'geb.',
      meaning:
        'Vor einem Namen „geborene“ oder „geborener“: der Geburtsname. Vor einem Datum „geboren“.',
    },
    humiliated: {
      term: 'gedemütigt, entrechtet',
      meaning:
        'Ab 1933 nahmen Gesetze und alltägliche Anfeindung den Verfolgten Beruf, Eigentum und Bürgerrechte.',
    },
    resistance: {
      term: 'im Widerstand',
      meaning:
        'Der Mensch stellte sich gegen das NS-Regime, etwa in einer verbotenen Partei oder Gewerkschaft oder aus seinem Glauben heraus.',
    },
    treason: {
      term: '„Hochverrat“',
      meaning:
        'Mit diesem Vorwurf bestraften NS-Gerichte politische Gegnerschaft, schon das Weitergeben eines Flugblatts.',
    },
    jehovahsWitness: {
      term: 'Zeuge, Zeugin Jehovas',
      meaning:
        'Die Glaubensgemeinschaft war verboten. Ihre Mitglieder wurden verfolgt, weil sie Hitlergruß und Kriegsdienst verweigerten.',
    },
    paragraph175: {
      term: '§ 175',
      meaning:
        'Der Paragraf des Strafgesetzbuchs, der sexuelle Handlungen zwischen Männern bestrafte. Das NS-Regime verschärfte ihn 1935.',
    },
    antisocial: {
      term: '„asozial“',
      meaning:
        'Ein Wort der Täter für Menschen, die sie wegen Armut, Wohnungslosigkeit oder ihrer Lebensweise verfolgten.',
    },
    arrested: {
      term: 'verhaftet, Haft, Zuchthaus',
      meaning:
        'Festgenommen und eingesperrt. Das Zuchthaus war eine verschärfte Haft mit schwerer Arbeit.',
    },
    protectiveCustody: {
      term: '„Schutzhaft“',
      meaning:
        'Ein Wort der Täter für Haft ohne Urteil und ohne Frist, meist im Konzentrationslager. Sie schützte niemanden.',
    },
    forcedMove: {
      term: 'unfreiwillig verzogen',
      meaning: 'Die Verfolgung zwang den Menschen, seine Wohnung oder seinen Wohnort zu verlassen.',
    },
    polishAction: {
      term: '„Polenaktion“',
      meaning:
        'Ende Oktober 1938 ließ das NS-Regime etwa 17.000 Jüdinnen und Juden polnischer Staatsangehörigkeit verhaften und über die Grenze abschieben, viele bei Zbąszyń (Bentschen).',
    },
    escape: {
      term: 'Flucht',
      meaning:
        'Es folgen meist Jahr und Land. Viele, die in Nachbarländer geflohen waren, wurden dort nach dem deutschen Einmarsch gefasst.',
    },
    kindertransport: {
      term: 'Kindertransport',
      meaning:
        'Die Rettung meist jüdischer Kinder ins Ausland ab Ende 1938, ohne ihre Eltern. Etwa 10.000 kamen nach Großbritannien.',
    },
    interned: {
      term: 'interniert',
      meaning: 'Ohne Urteil in einem Lager festgehalten, etwa in Gurs in Frankreich.',
    },
    deported: {
      term: 'deportiert',
      meaning:
        'Unter Zwang in ein Ghetto, ein Lager oder an eine Mordstätte verschleppt, meist mit dem Zug.',
    },
    ghetto: {
      term: 'Ghetto',
      meaning:
        'Ein abgeriegelter Bezirk, in dem Jüdinnen und Juden leben mussten, etwa in Łódź (Litzmannstadt), Minsk oder Theresienstadt. Viele starben an Hunger und Krankheit oder wurden weiter deportiert und ermordet.',
    },
    transitCamp: {
      term: 'Durchgangslager, Sammellager',
      meaning:
        'Ein Lager, in dem Menschen vor der Deportation festgehalten wurden, etwa Westerbork, Drancy oder Mechelen.',
    },
    concentrationCamp: {
      term: 'KZ',
      meaning:
        'Konzentrationslager. Dort hielt die SS Menschen gefangen, beutete sie aus, quälte und tötete sie, etwa in Dachau, Buchenwald oder Ravensbrück.',
    },
    forcedLabor: {
      term: 'Zwangsarbeit',
      meaning:
        'Unter Strafandrohung erzwungene Arbeit für Unternehmen, den Staat oder die SS, ohne Lohn oder für geringen Lohn.',
    },
    exterminationCamp: {
      term: 'Vernichtungslager',
      meaning:
        'Ein Lager für den Massenmord, etwa Auschwitz-Birkenau, Treblinka oder Sobibor. Die meisten Menschen wurden gleich nach der Ankunft ermordet.',
    },
    committed: {
      term: 'eingewiesen, Heilanstalt',
      meaning:
        'In eine psychiatrische Anstalt gebracht. Viele Patientinnen und Patienten wurden dort ermordet oder zur Ermordung „verlegt“.',
    },
    patientMurder: {
      term: '„Aktion T4“, „Euthanasie“, Tötungsanstalt',
      meaning:
        'Der Mord an kranken und behinderten Menschen, den die Täter „Euthanasie“ nannten. 1940 und 1941 wurden etwa 70.000 in sechs Tötungsanstalten mit Gas ermordet, darunter Hadamar. Die Morde gingen bis 1945 weiter.',
    },
    murdered: {
      term: 'ermordet',
      meaning:
        'Das Wort steht auf den Steinen auch für Menschen, die in einem Ghetto oder Lager durch Hunger, Krankheit oder Misshandlung starben.',
    },
    executed: {
      term: 'hingerichtet',
      meaning: 'Getötet, in der Regel nach dem Todesurteil eines NS-Gerichts.',
    },
    dead: {
      term: 'tot',
      meaning:
        'Meist folgt das Todesdatum. Das Wort nennt keine Ursache und bedeutet nicht, dass es ein natürlicher Tod war.',
    },
    suicide: {
      term: 'Flucht in den Tod, Suizid',
      meaning:
        'Der Mensch nahm sich unter dem Druck der Verfolgung das Leben, oft kurz vor der Deportation.',
    },
    unknownFate: {
      term: 'Schicksal unbekannt',
      meaning: 'Als der Stein verlegt wurde, war kein Beleg dafür bekannt, was danach geschah.',
    },
    hidden: {
      term: 'versteckt',
      meaning:
        'Der Mensch lebte im Verborgenen oder unter falschem Namen, um der Verhaftung zu entgehen, oft mit der Hilfe anderer.',
    },
    survived: {
      term: 'befreit, überlebt',
      meaning: 'Die Steine erinnern auch an Menschen, die die Verfolgung überlebt haben.',
    },
  },
};
