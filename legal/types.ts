import type { Language } from '@/types/language';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}

export type LegalDocument = Record<Language, LegalSection[]>;
