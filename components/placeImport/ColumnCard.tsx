import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SPACING } from '@/config/theme';
import { placeImport } from '@/locales/en/placeImport';
import type { ImportFileColumn } from '@/types/admin';

interface ColumnCardProps {
  column: ImportFileColumn;
  onChange(field: ImportFileColumn['field']): void;
}

const FIELDS = Object.keys(placeImport.columns) as (keyof typeof placeImport.columns)[];

export function ColumnCard({ column: { id, header, field, samples }, onChange }: ColumnCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = header || t('placeImport.mapping.untitled', { number: id.slice(1) });
  const getLabel = (value: ImportFileColumn['field']) =>
    value ? t(`placeImport.columns.${value}`) : t('placeImport.mapping.ignore');
  const color = field ? 'accentText' : 'textSecondary';

  return (
    <>
      <Card
        aria-label={`${title}: ${getLabel(field)}`}
        accessibilityHint={samples.join(', ')}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          {samples.map((sample) => (
            <AppText key={sample} variant="secondary" numberOfLines={1}>
              {sample}
            </AppText>
          ))}
        </View>
        <Divider />
        <View style={styles.assignment}>
          <Icon name={field ? 'arrow-forward-circle' : 'remove-circle-outline'} color={color} />
          <AppText variant="label" color={color} style={styles.label}>
            {getLabel(field)}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </View>
      </Card>
      {isOpen && (
        <OptionSheet
          isVisible
          label={title}
          options={[null, ...FIELDS].map((value) => ({ value, label: getLabel(value) }))}
          value={field}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  assignment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
