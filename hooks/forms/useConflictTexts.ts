import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/types/language';
import type { MergeConflict } from '@/types/saving';
import { joinLabels } from '@/utils/joinLabels';
import { isRecord } from '@/utils/saving/isEqualValue';

/** Keyed by field name, at any depth. */
export type ValueFormatters = Record<string, (value: unknown) => string>;

/** Names conflicts and prints their values. A nested field without a label is left out. */
export function useConflictTexts(
  fieldLabels: Record<string, string>,
  valueFormatters: ValueFormatters = {},
) {
  const { t } = useTranslation();
  const nestedLabels: Record<string, string | undefined> = {
    ...fieldLabels,
    ...Object.fromEntries(LANGUAGES.map((code) => [code, t(`forms.conflict.language.${code}`)])),
    caption: t('forms.media.caption'),
    altText: t('forms.media.altText'),
    creditEn: t('forms.media.creditEn'),
    credit: t('forms.media.credit'),
    year: t('forms.media.year'),
  };

  function getLabel({ path, local }: MergeConflict): string {
    const labels = path.map((segment, depth) => {
      if (typeof segment !== 'string')
        return t('forms.conflict.item', { number: segment.index + 1 });
      return depth === 0 ? fieldLabels[segment] : nestedLabels[segment];
    });
    return joinLabels(...labels, Array.isArray(local) && t('forms.conflict.order'));
  }

  function listTexts(value: unknown): string[] {
    if (typeof value === 'string' || typeof value === 'number') return [String(value)];
    if (Array.isArray(value)) {
      return [value.map((item, index) => `${index + 1}. ${formatValue(item)}`).join('\n')];
    }
    if (!isRecord(value)) return [];
    if ('periodStart' in value) {
      return [[value.periodStart, value.periodEnd].filter(Boolean).join('–')];
    }
    return Object.keys(value)
      .filter((name) => nestedLabels[name] && value[name] !== null)
      .flatMap((name) => valueFormatters[name]?.(value[name]) ?? listTexts(value[name]));
  }

  function formatValue(value: unknown): string {
    if (value === undefined) return t('forms.conflict.removed');
    if (typeof value === 'boolean') return t(value ? 'forms.conflict.yes' : 'forms.conflict.no');
    return joinLabels(...listTexts(value)) || t('forms.conflict.blank');
  }

  function formatSide(conflict: MergeConflict, side: 'local' | 'remote'): string {
    const name = conflict.path.at(-1);
    const formatFieldValue = typeof name === 'string' ? valueFormatters[name] : undefined;
    return (formatFieldValue ?? formatValue)(conflict[side]);
  }

  return { getLabel, formatSide };
}
