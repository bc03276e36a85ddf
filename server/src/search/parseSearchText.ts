import { normalizeHouseNumber } from '../streets/houseNumbers.js';

// The letter of `27 a` is no start of a word or of "a. M.", and `17. Juni` is no house number.
const NUMBER = String.raw`\d{1,4}(?: ?[a-z](?![\p{L}.]))?(?: ?[-–/] ?\d{1,4}[a-z]?)?(?![\d\p{L}]|\. ?\p{L})`;
const TRAILING_NUMBER_PATTERN = new RegExp(
  String.raw`(?<street>[^,]*?\p{L}\.?)[ ,]*(?<number>${NUMBER})`,
  'u',
);
const LEADING_NUMBER_PATTERN = new RegExp(
  String.raw`^(?<number>${NUMBER})[ ,]+(?<street>\p{L}[^,]*)`,
  'u',
);
const POSTCODE_PATTERN = /\b\d{5}\b/;
const YEAR_PATTERN = /^\d{4}$/;
const LETTER_PATTERN = /\p{L}/u;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/u;

/** Users put these beside a name, whose title need not contain them. */
const FILLER_WORD_PATTERN =
  /(?<=^| )(?:familie|family|fam|ehepaar|geschwister|geborene|geb|n[ée]e|stolpersteine?)\.?(?= |$)/g;

export interface SearchText {
  /** As typed. A title that equals it ranks first. */
  text: string;
  /** Required in a place's title, birth name or address. */
  nameWords: string;
  /** Required in a place's texts. */
  textWords: string;
  /** Required in the name of a street or district. */
  streetWords: string;
  /** Normalised, such as `27`, `3a` or `20-22`. */
  houseNumber: string | null;
}

/** Matches `Frankfurt am Main` also as `Frankfurt`, `Frankfurt/Main` and `Frankfurt a. M.`. */
function createCityPattern(cityName: string): RegExp {
  const [firstWord, ...laterWords] = cityName.toLowerCase().split(WORD_SEPARATOR_PATTERN);
  const suffixes = laterWords
    .filter(Boolean)
    .map((word) => `(?:[ /(]*(?:${word}\\)?|${word.charAt(0)}\\.))?`);
  return new RegExp(`(?<=^|[ ,])(?:in )?${firstWord}${suffixes.join('')}(?:[ -]|(?=,|$))`, 'g');
}

/** Returns `text` itself if no letter would remain, as for the surname Frankfurt. */
function removeMatches(text: string, pattern: RegExp): string {
  const remainder = text.replace(pattern, '').trim();
  return LETTER_PATTERN.test(remainder) ? remainder : text;
}

export function parseSearchText(text: string, cityName: string): SearchText {
  const singleLine = text.normalize().toLowerCase().replaceAll(/\s+/g, ' ');
  const textWords = [createCityPattern(cityName), POSTCODE_PATTERN, FILLER_WORD_PATTERN].reduce(
    removeMatches,
    singleLine,
  );
  // Whatever follows the street and the number, such as a floor, is ignored.
  const { street, number } =
    (LEADING_NUMBER_PATTERN.exec(textWords) ?? TRAILING_NUMBER_PATTERN.exec(textWords))?.groups ??
    {};
  if (!street || !number) {
    return { text, nameWords: textWords, textWords, streetWords: textWords, houseNumber: null };
  }
  const houseNumber = normalizeHouseNumber(number);
  const nameWords = YEAR_PATTERN.test(number) ? textWords : `${street} ${houseNumber}`;
  return { text, nameWords, textWords, streetWords: street, houseNumber };
}
