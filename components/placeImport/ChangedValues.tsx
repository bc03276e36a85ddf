import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/config/theme';
import { useAdminTopics } from '@/hooks/admin/useAdminTopics';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import type { ImportReport } from '@/types/admin';

type Change = ImportReport['changes'][number];
type Column = Change['values'][number]['column'];

/** The report has keys where the editor knows names. */
function useValueFormatter() {
  const { t } = useTranslation();
  const selectTranslation = useTranslationSelector();
  const topics = useAdminTopics().data ?? [];
  return (column: Column, value: string | null): string => {
    if (value === null) return t('placeImport.report.empty');
    if (column === 'kind' && (value === 'person' || value === 'site')) {
      return t(`placeImport.kinds.${value}`);
    }
    const topic = topics.find(({ key }) => column === 'topic' && key === value);
    const category = topics
      .flatMap(({ categories }) => categories)
      .find(({ key }) => column === 'category' && key === value);
    const name = topic?.title ?? category?.name;
    return name ? selectTranslation(name) : value;
  };
}

/** Shows what a new place would hold, or the old and the new value of each change. */
export function ChangedValues({ change: { action, title, values } }: { change: Change }) {
  const { t } = useTranslation();
  const formatValue = useValueFormatter();

  if (action === 'created') {
    return values
      .filter(({ newValue }) => newValue !== title)
      .map(({ column, newValue }) => (
        <AppText key={column} variant="secondary" numberOfLines={3}>
          {t(`placeImport.columns.${column}`)}:{' '}
          <AppText variant="secondary" color="text">
            {formatValue(column, newValue)}
          </AppText>
        </AppText>
      ));
  }

  return values.map(({ column, oldValue, newValue }) => (
    <View key={column} style={styles.change}>
      <AppText variant="secondaryStrong">{t(`placeImport.columns.${column}`)}</AppText>
      <AppText variant="secondary">
        {t('placeImport.report.oldValue', { value: formatValue(column, oldValue) })}
      </AppText>
      <AppText variant="secondary" color="text">
        {t('placeImport.report.newValue', { value: formatValue(column, newValue) })}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({ change: { gap: 2, paddingTop: SPACING.sm } });
