import { GERMAN_PRIVACY_NOTICE } from './privacy.de';
import { ENGLISH_PRIVACY_NOTICE } from './privacy.en';
import type { LegalDocument } from './types';

export const PRIVACY_NOTICE: LegalDocument = {
  de: GERMAN_PRIVACY_NOTICE,
  en: ENGLISH_PRIVACY_NOTICE,
};
