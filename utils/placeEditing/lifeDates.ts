// The server has the same rules, and both are tested against test/lifeDateRules.json.

const ISO_DATE = /^(\d{4})(?:-(\d\d?))?(?:-(\d\d?))?$/;
const DOTTED_DATE = /^(?:(?:(\d\d?)\.)?(\d\d?)\.)?(\d{4})$/;

function matchDateParts(text: string): (string | undefined)[] | undefined {
  return ISO_DATE.exec(text)?.slice(1) ?? DOTTED_DATE.exec(text)?.slice(1).reverse();
}

/**
 * Converts 17.8.1896, 8.1896, 1896 or their ISO forms to YYYY-MM-DD, YYYY-MM or YYYY.
 * Returns null for other text, and for a date that does not exist or has not begun.
 */
export function parseLifeDate(text: string): string | null {
  const parts = matchDateParts(text.trim().replace(/\.\s+/g, '.'));
  if (!parts) return null;
  const date = parts.flatMap((part) => part?.padStart(2, '0') ?? []).join('-');
  const firstDay = `${date}-01-01`.slice(0, 10);
  const timeMs = Date.parse(firstDay);
  // Date.parse turns 30 February into a day in March.
  return timeMs <= Date.now() && new Date(timeMs).toISOString().startsWith(date) ? date : null;
}

/** The inverse of `parseLifeDate`. */
export function toLifeDateText(date: string | null | undefined): string {
  return date?.split('-').reverse().join('.') ?? '';
}

/** Compares at the precision of the less precise date. */
export function isDeathBeforeBirth(birthText: string, deathText: string): boolean {
  const [birthDate, deathDate] = [parseLifeDate(birthText), parseLifeDate(deathText)];
  if (!birthDate || !deathDate) return false;
  return deathDate.slice(0, birthDate.length) < birthDate.slice(0, deathDate.length);
}
