const SOFT_HYPHEN = '\u00AD';
/** The fewest letters before a word's first break, and after its last. */
const MIN_OUTER_FRAGMENT_LENGTH = 4;
/** The fewest letters between two breaks: National-sozialismus, never Nationalso-zialismus. */
const MIN_INNER_FRAGMENT_LENGTH = 3;

const WORD_PATTERN = /[a-zäöüß]+/gi;
const INNER_CONSONANTS_PATTERN = /[^aeiouyäöü]+(?=[aeiouyäöü])/g;
/** The consonants that move to the next line: a group that starts a syllable, or the last one. */
const ONSET_PATTERN = /(sch[lmnrw]?|str?|spr|ch|ck|ph|pf[lr]|[bfgkp][lr]|[dt]r|zw|.)$/;
/** Consonants that often end a part of a compound, as in Bomben-angriff and Bildungs-amt. */
const AMBIGUOUS_PATTERN = /^([lnr]|st)$|[^ls]s$|sp$/;

function hyphenateWord(word: string): string {
  const breakIndexes = [...word.toLowerCase().matchAll(INNER_CONSONANTS_PATTERN)]
    .filter(([consonants]) => !AMBIGUOUS_PATTERN.test(consonants))
    .map((match) => match.index + match[0].search(ONSET_PATTERN))
    .filter((index) => Math.min(index, word.length - index) >= MIN_OUTER_FRAGMENT_LENGTH)
    .filter(
      (index, breakNumber, indexes) =>
        index - (indexes[breakNumber - 1] ?? 0) >= MIN_INNER_FRAGMENT_LENGTH,
    );
  return [0, ...breakIndexes]
    .map((startIndex, fragmentIndex) => word.slice(startIndex, breakIndexes[fragmentIndex]))
    .join(SOFT_HYPHEN);
}

/**
 * Marks the syllables of each word of at least `minWordLength` letters. It applies German spelling
 * rules, because a dictionary of hyphenation patterns adds 0.24 MB of bytecode.
 */
export function insertSoftHyphens(text: string, minWordLength: number): string {
  return text.replace(WORD_PATTERN, (word) =>
    word.length >= minWordLength ? hyphenateWord(word) : word,
  );
}
