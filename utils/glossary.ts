import type { Schemas } from '@/types/api';

/** The terms of memorial stones, in the order of an inscription. The texts are in `locales/`. */
const TERM_PATTERNS = {
  livedHere: /hier\s+wohnte/i,
  birthYear: /\bjg\b/i,
  born: /\bgeb\./i,
  humiliated: /gedemütigt|entrechtet/i,
  resistance: /widerstand/i,
  treason: /hochverrat/i,
  jehovahsWitness: /jehovas/i,
  paragraph175: /§\s*175/,
  antisocial: /asozial/i,
  arrested: /verhaftet|\bhaft\b|gefängnis|zuchthaus/i,
  protectiveCustody: /schutzhaft/i,
  forcedMove: /unfreiwillig/i,
  polishAction: /polenaktion/i,
  escape: /flucht(?!\s+in\s+den\s+tod)/i,
  kindertransport: /kindertransport/i,
  interned: /internier/i,
  deported: /deport/i,
  ghetto: /gh?etto/i,
  transitCamp: /durchgangslager|sammellager/i,
  concentrationCamp: /\bkz\b|konzentrationslager/i,
  forcedLabor: /zwangsarbeit/i,
  exterminationCamp: /vernichtungslager/i,
  committed: /eingewiesen|heilanstalt/i,
  patientMurder: /\bt\s?4\b|euthanasie|tötungsanstalt/i,
  murdered: /ermorde/i,
  executed: /hingerichtet/i,
  dead: /\btot\b/i,
  suicide: /flucht\s+in\s+den\s+tod|suizid/i,
  unknownFate: /schicksal\s+unbekannt/i,
  hidden: /versteckt|untergetaucht/i,
  survived: /befreit|überlebt/i,
};

export type GlossaryTerm = keyof typeof TERM_PATTERNS;

type Place = Pick<Schemas['PlaceContent'], 'inscription' | 'isSensitive' | 'person' | 'summary'>;

/** The glossary is about Nazi persecution, so a person of another era has none. */
export function hasGlossary({ inscription, isSensitive, person, summary }: Place): boolean {
  return Boolean(person ?? inscription) && (isSensitive || /stolperstein/i.test(summary));
}

/** Separates the terms that occur in the place's inscription or fate from the others. */
export function partitionTerms({ inscription, person }: Place) {
  const text = [inscription, person?.fate].join('\n');
  const terms = Object.keys(TERM_PATTERNS) as GlossaryTerm[];
  const usedTerms = terms.filter((term) => TERM_PATTERNS[term].test(text));
  return { usedTerms, otherTerms: terms.filter((term) => !usedTerms.includes(term)) };
}
