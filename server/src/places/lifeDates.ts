import { z } from 'zod';

const LIFE_DATE_PATTERN = /^\d{4}(-\d\d){0,2}$/;
const calendarDateSchema = z.iso.date();

/** True for an existing year, month or day that has begun, as YYYY, YYYY-MM or YYYY-MM-DD. */
export function isLifeDate(text: string): boolean {
  const firstDay = `${text}-01-01`.slice(0, 10);
  return (
    LIFE_DATE_PATTERN.test(text) &&
    calendarDateSchema.safeParse(firstDay).success &&
    Date.parse(firstDay) <= Date.now()
  );
}

/** Compares at the precision of the less precise date, so 1942 is not before 1942-05-03. */
export function isDeathBeforeBirth(birthDate: string | null, deathDate: string | null): boolean {
  if (birthDate === null || deathDate === null) return false;
  return deathDate.slice(0, birthDate.length) < birthDate.slice(0, deathDate.length);
}
