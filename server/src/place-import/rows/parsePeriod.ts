export interface Period {
  start: number;
  end: number | null;
}

// Two digits are ambiguous (33 or 1933), so an early year needs leading zeros.
const YEAR_PATTERN = /^(-?\d{3,4})(?:[.,]0{1,2})?$/;
const GROUPED_YEAR_PATTERN = /^([12])[.,\s](\d{3})$/;

const MONTH = String.raw`(?:j[aä]n|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])\p{L}*\.?`;
const TIME = String.raw`(?:[T ]\d\d?:\d\d\S*(?: [AP]M)?)?`;
// The year is the same whether the day or the month comes first.
const DATE_PATTERNS = [
  String.raw`(\d{4})[-./]\d\d?[-./]\d\d?${TIME}`,
  String.raw`(?:\d\d?[-./] ?)?(?:0?[1-9]|1[0-2])[./] ?(\d{4})${TIME}`,
  String.raw`\d\d?([-/])\d\d?\1(\d{4})${TIME}`,
  String.raw`(?:\d\d?\.?[ -]?)?${MONTH}[ -](?:\d\d?,? )?(\d{4})`,
  String.raw`(?:frühjahr|frühling|sommer|herbst|winter|spring|summer|autumn) (\d{4})`,
].map((pattern) => new RegExp(`^${pattern}$`, 'iu'));

const DECADE_PATTERN = /^(\d{3}0)(?:er(?:[ -]Jahre)?|['’]?s)$/i;
const CENTURY_PATTERN =
  /^(\d\d?)(?:\.|st|nd|rd|th)? ?(?:Jh|Jhdt?|Jahrh|Jahrhunderts?|century|c)\.?$/i;
// Qualifiers that can be dropped without changing the year, unlike "vor" and "nach".
const PREFIX_PATTERN =
  /^(?:(?:um|ca|c|circa|etwa|gegen|about|around|ab|seit|since|von|from|anfang|mitte|ende|early|mid|late|des|der)(?:\. ?| ))+/i;
const SUFFIX_PATTERN = / ?\((?:um|ca\.?|circa)\)$/i;

const SHORT_RANGE_PATTERN = /^(\d{3,4})( ?[-–—/] ?| bis | to )(\d\d)$/i;
const RANGE_SEPARATOR_PATTERN = /\s*[-–—/]\s*|\s*(?:bis|to)\s*/gi;
const MONTH_COUNT = 12;
// "1899/01" ends in 1901, whereas "1942-07" does not end in 2007.
const MAX_SPAN_ACROSS_CENTURIES = 25;
const MAX_TEXT_LENGTH = 80;

function parseYear(text: string): number | undefined {
  const year = YEAR_PATTERN.exec(text.replace(GROUPED_YEAR_PATTERN, '$1$2'))?.[1];
  return year === undefined ? undefined : Number(year);
}

const removeQualifiers = (text: string) =>
  text.replace(PREFIX_PATTERN, '').replace(SUFFIX_PATTERN, '');

/** Parses a year, a date, a decade or a century. A part of a century stands for all of it. */
function parseSingleValue(qualifiedText: string): Period | undefined {
  const text = removeQualifiers(qualifiedText);
  const year = parseYear(text);
  if (year !== undefined) return { start: year, end: null };

  const dateYear = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.at(-1)).find(Boolean);
  if (dateYear) return { start: Number(dateYear), end: null };

  const decade = DECADE_PATTERN.exec(text)?.[1];
  if (decade) return { start: Number(decade), end: Number(decade) + 9 };

  const century = CENTURY_PATTERN.exec(text)?.[1];
  return century ? { start: Number(century) * 100 - 99, end: Number(century) * 100 } : undefined;
}

/** Two digits after a year are the end of a range, a month, or either. */
function parseShortRange(start: number, separator: string, digits: number): Period | 'ambiguous' {
  const endInCentury = start - (start % 100) + digits;
  const crossesCentury = endInCentury + 100 - start <= MAX_SPAN_ACROSS_CENTURIES;
  const end = crossesCentury ? endInCentury + 100 : endInCentury;
  const isMonth = digits >= 1 && digits <= MONTH_COUNT && ['-', '/'].includes(separator);
  if (isMonth && end <= start) return { start, end: null };
  return isMonth && separator === '-' ? 'ambiguous' : { start, end };
}

/** Parses "1848", "1848/49", "1933–1945", "15.09.1942", "um 1900", "1920er" or "14. Jh.". */
export function parsePeriod(cellText: string): Period | 'ambiguous' | undefined {
  if (cellText.length > MAX_TEXT_LENGTH) return undefined;
  const text = removeQualifiers(cellText.replace(/\s+/g, ' '));
  const singleValue = parseSingleValue(text);
  if (singleValue) return singleValue;

  const [, start, separator, digits] = SHORT_RANGE_PATTERN.exec(text) ?? [];
  if (separator) return parseShortRange(Number(start), separator, Number(digits));

  // Dates contain separators too, so each one is tried.
  for (const match of text.matchAll(RANGE_SEPARATOR_PATTERN)) {
    const first = parseSingleValue(text.slice(0, match.index));
    const last = parseSingleValue(text.slice(match.index + match[0].length));
    if (first && last) return { start: first.start, end: last.end ?? last.start };
  }
  return undefined;
}
