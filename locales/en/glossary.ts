export const glossary = {
  title: 'What the words mean',
  usedTerms: 'On this page',
  otherTerms: 'Other terms',
  stolperstein: {
    title: 'What is a Stolperstein?',
    meaning:
      'A “stumbling stone” is a brass plate of about 10 by 10 cm, set into the pavement. It remembers one person whom the Nazi regime persecuted, usually outside their last freely chosen home. Most were Jews. Others include Sinti and Roma, political opponents, Jehovah’s Witnesses, gay men, and ill, disabled or poor people. The artist Gunter Demnig has been laying the stones since the 1990s. They are not graves.',
  },
  sources:
    'Inscription and fate are shown as their sources give them, even where the two differ. On the stones, quotation marks mostly mark the perpetrators’ words.',
  terms: {
    livedHere: {
      term: 'Hier wohnte',
      meaning: '“Here lived”. As a rule, the last home that the person chose freely.',
    },
    birthYear: { term: 'Jg.', meaning: 'Short for Jahrgang: the year of birth.' },
    born: {
      term: 'geb.',
      meaning:
        'Short for geboren, “born”. A name after it is the birth name, and a date the date of birth.',
    },
    humiliated: {
      term: 'gedemütigt, entrechtet',
      meaning:
        '“Humiliated”, “stripped of rights”. From 1933, laws and everyday hostility took away people’s work, property and civil rights.',
    },
    resistance: {
      term: 'im Widerstand',
      meaning:
        '“In the resistance”. The person opposed the Nazi regime, for instance in a banned party or trade union, or out of faith.',
    },
    treason: {
      term: '„Hochverrat“',
      meaning:
        '“High treason”. The charge with which Nazi courts punished political opposition, even passing on a leaflet.',
    },
    jehovahsWitness: {
      term: 'Zeuge, Zeugin Jehovas',
      meaning:
        'Jehovah’s Witness. The faith was banned, and its members were persecuted for refusing the Hitler salute and military service.',
    },
    paragraph175: {
      term: '§ 175',
      meaning:
        'The section of the criminal code that punished sex between men. The Nazi regime made it harsher in 1935.',
    },
    antisocial: {
      term: '„asozial“',
      meaning:
        '“Antisocial”. The perpetrators’ label for people whom they persecuted for being poor or homeless, or for the way they lived.',
    },
    arrested: {
      term: 'verhaftet, Haft, Zuchthaus',
      meaning:
        '“Arrested”, “imprisonment”. Gefängnis is a prison, and Zuchthaus a harsher one with hard labour.',
    },
    protectiveCustody: {
      term: '„Schutzhaft“',
      meaning:
        '“Protective custody”. The perpetrators’ term for imprisonment without trial or time limit, usually in a concentration camp. It protected nobody.',
    },
    forcedMove: {
      term: 'unfreiwillig verzogen',
      meaning: '“Moved involuntarily”. Persecution forced the person to leave their home or town.',
    },
    polishAction: {
      term: '„Polenaktion“',
      meaning:
        'In late October 1938, Germany arrested about 17,000 Jews of Polish nationality and forced them over the border, many at Zbąszyń (Bentschen).',
    },
    escape: {
      term: 'Flucht',
      meaning:
        '“Escape”, with the year and the country. Many who fled to neighbouring countries were seized there after the German invasion.',
    },
    kindertransport: {
      term: 'Kindertransport',
      meaning:
        'The rescue of mostly Jewish children from late 1938, without their parents. About 10,000 reached Britain.',
    },
    interned: {
      term: 'interniert',
      meaning: '“Interned”. Held in a camp without trial, such as Gurs in France.',
    },
    deported: {
      term: 'deportiert',
      meaning:
        '“Deported”. Taken by force to a ghetto, a camp or a killing site, usually by train.',
    },
    ghetto: {
      term: 'Ghetto',
      meaning:
        'A sealed district in which Jews were forced to live, as in Łódź (Litzmannstadt), Minsk or Theresienstadt. Many died of hunger and disease, or were deported onwards and murdered.',
    },
    transitCamp: {
      term: 'Durchgangslager, Sammellager',
      meaning:
        'A transit or assembly camp, in which people were held before deportation, such as Westerbork, Drancy or Mechelen.',
    },
    concentrationCamp: {
      term: 'KZ',
      meaning:
        'Short for Konzentrationslager, concentration camp. There the SS imprisoned, exploited, tortured and killed people, as in Dachau, Buchenwald or Ravensbrück.',
    },
    forcedLabor: {
      term: 'Zwangsarbeit',
      meaning:
        '“Forced labour”. Work under threat of punishment, for companies, the state or the SS, with little or no pay.',
    },
    exterminationCamp: {
      term: 'Vernichtungslager',
      meaning:
        '“Extermination camp”. A camp for mass murder, such as Auschwitz-Birkenau, Treblinka or Sobibor. Most people were murdered on arrival.',
    },
    committed: {
      term: 'eingewiesen, Heilanstalt',
      meaning:
        '“Committed” to a Heilanstalt, a psychiatric institution. Many patients were murdered there, or “transferred” (verlegt) to be murdered.',
    },
    patientMurder: {
      term: '„Aktion T4“, „Euthanasie“, Tötungsanstalt',
      meaning:
        'The murder of ill and disabled people, which the perpetrators called “euthanasia”. In 1940 and 1941, about 70,000 were gassed in six killing centres (Tötungsanstalten), among them Hadamar. The murders went on until 1945.',
    },
    murdered: {
      term: 'ermordet',
      meaning:
        '“Murdered”. The stones also use it for people who died of hunger, disease or abuse in a ghetto or camp.',
    },
    executed: {
      term: 'hingerichtet',
      meaning: '“Executed”, as a rule after a death sentence by a Nazi court.',
    },
    dead: {
      term: 'tot',
      meaning:
        '“Dead”, mostly with the date. The word names no cause, and does not mean a natural death.',
    },
    suicide: {
      term: 'Flucht in den Tod, Suizid',
      meaning:
        '“Escape into death”. The person took their own life under persecution, often shortly before deportation.',
    },
    unknownFate: {
      term: 'Schicksal unbekannt',
      meaning:
        '“Fate unknown”. When the stone was laid, no record had been found of what happened next.',
    },
    hidden: {
      term: 'versteckt',
      meaning:
        '“In hiding”. The person lived in secret or under a false name to escape arrest, often with the help of others.',
    },
    survived: {
      term: 'befreit, überlebt',
      meaning:
        '“Liberated”, “survived”. Stones also remember people who lived through the persecution.',
    },
  },
};
