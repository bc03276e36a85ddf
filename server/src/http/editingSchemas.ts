import { z } from 'zod';

/** A text in both languages, without the fallback that visitors get. */
export const storedTranslationsSchema = z.object({
  de: z.string().nullable(),
  en: z.string().nullable(),
});

export const orderedPeriodCheck = z.refine<{
  periodStart: number | null;
  periodEnd: number | null;
}>(
  ({ periodStart, periodEnd }) =>
    periodStart === null || periodEnd === null || periodEnd >= periodStart,
  { path: ['periodEnd'], error: 'expected a year that is not before periodStart' },
);
