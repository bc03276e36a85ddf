import type { SpokenPassage } from '@/types/speech';

/** Abbreviations of three or more letters that a name or a number follows. */
const ABBREVIATIONS = `
  abb abs apr aug bspw bzw dec dez dipl ehem evtl fabr fam feb febr frl geb gebr gegr gen gesch gest
  ggf hrsg ing inkl jan jhd jun jur kath med mio mrd mrs nov oct okt pfr phil prof sen sep sept sog
  verh verw vgl vorm
`
  .trim()
  .split(/\s+/);

// A full stop that ends no sentence: after an ordinal ("18."), initials ("I.G."), one or two letters
// ("Jg."), a listed abbreviation, or a street name ("Klapperfeldstr.").
const INNER_FULL_STOP = new RegExp(
  `(?:(?:^|[^\\p{L}\\d])(?:\\d{1,3}|\\p{L}{1,2}|${ABBREVIATIONS.join('|')})|str)\\.$`,
  'iu',
);
const BOUNDARY_CANDIDATE = /(?<=[.!?]["“”»«]?)\s+(?![\s\p{Ll}])|\s*\n\s*/u;

// Android's speech engine throws above about 4,000 characters.
const UTTERANCE = /.{1,3000}(?:\s|$)|.{1,3000}/g;

function splitParagraph(paragraph: string): string[] {
  const sentences: string[] = [];
  let isSentenceOpen = false;
  for (const fragment of paragraph.split(BOUNDARY_CANDIDATE)) {
    sentences.push(isSentenceOpen ? `${sentences.pop()} ${fragment}` : fragment);
    isSentenceOpen = INNER_FULL_STOP.test(fragment);
  }
  return sentences;
}

export function splitSentences(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .flatMap(splitParagraph)
    .flatMap((sentence) => sentence.match(UTTERANCE) ?? [])
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

/** One passage for each sentence. */
export function splitPassages(passages: SpokenPassage[]): SpokenPassage[] {
  return passages.flatMap(({ text, language }) =>
    splitSentences(text).map((sentence) => ({ text: sentence, language })),
  );
}
