import type { Language } from '../http/language.js';
import type { Media } from '../media/schemas.js';
import type { PlaceContent } from '../places/schemas.js';
import { PAGE_TEXTS } from './texts.js';

const LOCALES = { de: 'de-DE', en: 'en-GB' };

export const joinLabels = (...labels: (string | false | null | undefined)[]) =>
  labels.filter(Boolean).join(' · ');

export function formatDistance(distanceM: number, language: Language): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM}\u00a0m`;
  return `${(distanceM / 1000).toLocaleString(LOCALES[language], { maximumFractionDigits: 1 })}\u00a0km`;
}

/** `date` is YYYY, YYYY-MM or YYYY-MM-DD, and keeps that precision. */
function formatPartialDate(date: string, language: Language): string {
  const [, month, day] = date.split('-');
  return new Date(date).toLocaleDateString(LOCALES[language], {
    timeZone: 'UTC',
    year: 'numeric',
    month: month ? 'long' : undefined,
    day: day ? 'numeric' : undefined,
  });
}

export function formatLifeDates(
  birthDate: string | number | null,
  deathDate: string | number | null,
  language: Language,
): string | null {
  const texts = PAGE_TEXTS[language].place;
  const [birth, death] = [birthDate, deathDate].map((date) =>
    date === null ? null : formatPartialDate(String(date).padStart(4, '0'), language),
  );
  if (birth && death) return `${birth} – ${death}`;
  if (birth) return texts.born(birth);
  return death ? texts.deathDate(death) : null;
}

/** A site may bear a name, beside which an unlabelled period would read as life dates. */
export function formatPlaceDates(place: PlaceContent, language: Language): string | null {
  const { person, periodStart, periodEnd } = place;
  if (person) return formatLifeDates(person.birthDate, person.deathDate, language);
  if (place.isSensitive) return null;
  const years =
    periodEnd && periodEnd !== periodStart ? `${periodStart}–${periodEnd}` : `${periodStart}`;
  return PAGE_TEXTS[language].place.period(years);
}

export function formatMediaCaption({ caption, year, credit }: Media): string {
  const yearText = String(year ?? '');
  return joinLabels(caption, !caption?.includes(yearText) && yearText, credit);
}
