import type { Passage } from './schemas.js';

const CONTEXT_LENGTH_BEFORE = 30;
const CONTEXT_LENGTH_AFTER = 60;
const WORD_END_PATTERN = /^[\p{L}\p{M}\p{N}]*/u;

/** Matches the start of a word in NFD text, in each spelling that normalize_search_text folds. */
function createStemPattern(stem: string): RegExp {
  const source = stem.replace(/ss|i$|./gu, (letters, index: number) => {
    if (letters === 'ss') return '(?:ss|ß)';
    // The English stemmer turns a final y into i.
    if (letters === 'i' && index === stem.length - 1) return '[iy]';
    return `${letters}[\u0300-\u036f]*${'aou'.includes(letters) ? 'e?' : ''}`;
  });
  return new RegExp(`(?<![a-z0-9ß\u0300-\u036f])${source}`, 'i');
}

function cutPassage(text: string, start: number): Passage {
  const end = start + (WORD_END_PATTERN.exec(text.slice(start))?.[0].length ?? 0);
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH_BEFORE), start);
  const after = text.slice(end, end + CONTEXT_LENGTH_AFTER);
  const toLine = (part: string) => part.replaceAll(/\s+/g, ' ').normalize();
  return {
    before: toLine(before.length < start ? before.replace(/^\S*\s?/, '… ') : before),
    match: toLine(text.slice(start, end)),
    after: toLine(end + after.length < text.length ? after.replace(/\s?\S*$/, ' …') : after),
  };
}

/**
 * Returns a function that cuts the passage around one of `stems` from the first of `texts` that has
 * it. A stem that `title` lacks is preferred, since it explains the match, and then the longest.
 * `stems` hold letters and digits only.
 */
export function createPassageFinder(stems: string[]) {
  const patterns = stems.toSorted((a, b) => b.length - a.length).map(createStemPattern);

  return function findPassage(title: string, texts: string[]): Passage | null {
    const isInTitle = (pattern: RegExp) => Number(pattern.test(title.normalize('NFD')));
    for (const pattern of patterns.toSorted((a, b) => isInTitle(a) - isInTitle(b))) {
      for (const text of texts) {
        const decomposedText = text.normalize('NFD');
        const start = decomposedText.search(pattern);
        if (start >= 0) return cutPassage(decomposedText, start);
      }
    }
    return null;
  };
}
