import type { Request } from 'express';
import { z } from 'zod';

export const languageSchema = z.enum(['de', 'en']).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;

/** Returns German without a preference, and English for a preference of neither language. */
export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('de', 'en') === 'de' ? 'de' : 'en';
}
