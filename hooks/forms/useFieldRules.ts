import { useTranslation } from 'react-i18next';

import type { City } from '@/types/api';

import { useFormatters } from '../useFormatters';

/** Validators for react-hook-form. Each accepts blank text, and returns true or a message. */
export function useFieldRules() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return {
    validateLength(text: string, maxLength: number, minLength = 1) {
      const trimmedText = text.trim();
      if (trimmedText.length > maxLength)
        return t('forms.tooLong', { max: formatNumber(maxLength) });
      // The server counts the minimum in code points.
      const isTooShort = trimmedText !== '' && [...trimmedText].length < minLength;
      return isTooShort ? t('forms.tooShort', { min: minLength }) : true;
    },
    validateYear(text: string, { yearMin, yearMax }: City['limits']) {
      const year = Number(text);
      const isValid = /^\s*(-?\d+)?\s*$/.test(text) && year >= yearMin && year <= yearMax;
      return isValid || t('forms.invalidYear');
    },
  };
}
