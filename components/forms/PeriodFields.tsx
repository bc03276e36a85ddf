import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SPACING } from '@/config/theme';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { City } from '@/types/api';

interface PeriodValues {
  periodStart: string;
  periodEnd: string;
}

interface PeriodFieldsProps {
  limits: City['limits'];
  isRequired?: boolean;
}

/** The texts `periodStart` and `periodEnd` of the enclosing FormProvider. */
export function PeriodFields({ limits, isRequired = false }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const { validateYear } = useFieldRules();
  const columnStyle = useHasLargeText() ? styles.fullRow : styles.column;
  return (
    <View style={styles.row}>
      <View style={columnStyle}>
        <FormTextField<PeriodValues>
          name="periodStart"
          label={t('forms.periodStart')}
          inputMode="numeric"
          rules={{
            deps: 'periodEnd',
            validate: {
              required: (text) => !isRequired || text.trim() !== '' || t('forms.invalidYear'),
              year: (text) => validateYear(text, limits),
            },
          }}
        />
      </View>
      <View style={columnStyle}>
        <FormTextField<PeriodValues>
          name="periodEnd"
          label={t('forms.periodEnd')}
          inputMode="numeric"
          rules={{
            validate: {
              year: (text) => validateYear(text, limits),
              order: (text, { periodStart }) =>
                text.trim() !== '' && Number(text) < Number(periodStart)
                  ? t('forms.endBeforeStart')
                  : true,
            },
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 140 },
  fullRow: { width: '100%' },
});
