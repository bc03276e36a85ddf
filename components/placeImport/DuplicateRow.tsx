import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { DuplicateChoice, ImportDuplicate } from '@/types/admin';

const CHOICES = ['update', 'create'] as const;

interface DuplicateChoiceControlProps {
  label: string;
  value: DuplicateChoice | undefined;
  onChange(choice: DuplicateChoice): void;
}

export function DuplicateChoiceControl(props: DuplicateChoiceControlProps) {
  const { t } = useTranslation();
  const options = CHOICES.map((value) => ({ value, label: t(`placeImport.duplicates.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}

interface DuplicateRowProps extends DuplicateChoiceControlProps {
  duplicate: ImportDuplicate;
}

export function DuplicateRow({ duplicate, label, ...controlProps }: DuplicateRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { title, storedTitle, distanceM } = duplicate;
  return (
    <View style={styles.item}>
      <Card>
        <View accessible style={styles.texts}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="rowTitle">{title}</AppText>
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="secondary">
            {distanceM === 0
              ? t('placeImport.duplicates.storedHere')
              : t('placeImport.duplicates.storedAway', { distance: formatDistance(distanceM) })}
          </AppText>
          <AppText variant="rowTitle">{storedTitle}</AppText>
        </View>
        <DuplicateChoiceControl label={`${label}: ${title}`} {...controlProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.md }, texts: { gap: 2 } });
