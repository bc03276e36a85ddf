import type { TFunction } from 'i18next';

import type { PlaceListItem, Schemas } from '@/types/api';

type Person = Schemas['Person'];

const BIRTH_NAME_SUFFIX = /,?\s+(?:geb\.\s*|geb\s+|née\s+)(\p{L}.*)$/u;
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

const normalizeName = (name: string) =>
  name.toLowerCase().replace(/[äöüß\s-]/g, (character) => TRANSLITERATIONS[character] ?? '');

/** Moves a birth name out of `title`. Both are kept if it differs from `storedBirthName`. */
export function splitBirthName(title: string, storedBirthName: string | null) {
  const titleBirthName = BIRTH_NAME_SUFFIX.exec(title)?.[1];
  if (!titleBirthName) return { name: title, birthName: storedBirthName };
  const isRepeated = normalizeName(titleBirthName).includes(normalizeName(storedBirthName ?? ''));
  return {
    name: title.replace(BIRTH_NAME_SUFFIX, ''),
    birthName: isRepeated ? titleBirthName : `${titleBirthName} / ${storedBirthName}`,
  };
}

/** `date` is YYYY, YYYY-MM or YYYY-MM-DD. No Date is built, so no time zone can shift it. */
function describeDate(t: TFunction, date: string) {
  const [year, month, day] = date.split('-').map(Number);
  const precision = day ? 'day' : month ? 'month' : 'year';
  const monthName = month && t('people.months', { returnObjects: true })[month - 1];
  const text = t(`people.date.${precision}`, { year, month: monthName, day });
  return { precision, text } as const;
}

export function formatBirthDate(t: TFunction, birthDate: string): string {
  const { precision, text } = describeDate(t, birthDate);
  return t(`people.born.${precision}`, { date: text });
}

export function formatDeathDate(t: TFunction, deathDate: string): string {
  return t('people.deathDate', { date: describeDate(t, deathDate).text });
}

export function formatLifeDates(
  t: TFunction,
  { birthDate, deathDate }: Pick<Person, 'birthDate' | 'deathDate'>,
): string | null {
  if (!birthDate) return deathDate && formatDeathDate(t, deathDate);
  if (!deathDate) return formatBirthDate(t, birthDate);
  return `${describeDate(t, birthDate).text} – ${describeDate(t, deathDate).text}`;
}

export function formatLifeYears(
  t: TFunction,
  { birthYear, deathYear }: Pick<PlaceListItem, 'birthYear' | 'deathYear'>,
): string | null {
  if (birthYear === null) {
    return deathYear === null ? null : t('people.deathYear', { year: deathYear });
  }
  return deathYear === null ? formatBirthDate(t, String(birthYear)) : `${birthYear}–${deathYear}`;
}

/** "A, B and C", or "A, B and 3 more" past `maxCount`. Hermes has no Intl.ListFormat. */
export function formatNames(t: TFunction, names: string[], maxCount = Infinity): string {
  if (names.length > maxCount + 1) {
    const number = names.length - maxCount;
    return t('people.truncatedNames', { names: names.slice(0, maxCount).join(', '), number });
  }
  if (names.length < 2) return names.join('');
  return t('people.names', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) });
}
