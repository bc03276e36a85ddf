import type { Language } from '@/types/language';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}

export type LegalDocument = Record<Language, LegalSection[]>;

export interface SoftwareLicense {
  title: string;
  /** Each names packages and their copyright holder. */
  notices: string[];
  terms: string[];
}
