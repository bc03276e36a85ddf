export const TOUR_CODE_LENGTH = 6;

/** The server's alphabet, which omits look-alikes and so matches few ordinary words. */
const CHARACTER = '[234679ACDEFGHJKMNPQRTVWXY]';
const CODE = `(${CHARACTER}{3}[ -]?${CHARACTER}{3})\\b`;

/** In order of certainty: in a link, after the word "code", and as a word in capitals. */
const CODE_PATTERNS = [
  new RegExp(`/(?:t|tours/code)/${CODE}`, 'i'),
  new RegExp(`code\\W+${CODE}`, 'i'),
  new RegExp(`\\b(${CHARACTER}{${TOUR_CODE_LENGTH}})\\b`),
];

export const normalizeTourCode = (code: string) => code.replace(/[\s-]/g, '').toUpperCase();

/** Finds the code in a pasted link or message. */
export function findTourCode(text: string): string | undefined {
  const code = CODE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return code && normalizeTourCode(code);
}
