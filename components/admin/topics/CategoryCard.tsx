import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { MoveButtons, type MoveButtonsProps } from '@/components/forms/MoveButtons';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { usePlaceCountLabel } from '@/hooks/topics/usePlaceCountLabel';

import { CategoryIconField } from './CategoryIconField';

interface CategoryCardProps extends MoveButtonsProps {
  placeCount: number;
  nameMaxLength: number;
  onRemove(): void;
}

export function CategoryCard({
  placeCount,
  nameMaxLength,
  onRemove,
  ...moveProps
}: CategoryCardProps) {
  const { t } = useTranslation();
  const places = usePlaceCountLabel(placeCount);
  const { index, itemCount } = moveProps;
  const name = t('admin.topics.categories.numbered', { number: index + 1 });
  return (
    <Card isPadded={false} role="group" aria-label={name}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label">{name}</AppText>
          {placeCount > 0 && (
            <AppText variant="secondary">{t('admin.topics.categories.inUse', { places })}</AppText>
          )}
        </View>
        <MoveButtons name={name} {...moveProps} />
        {placeCount === 0 && itemCount > 1 && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('admin.topics.categories.remove', { name })}
            onPress={onRemove}
          />
        )}
      </View>
      <View style={styles.fields}>
        <TranslatedTextField
          name={`categories.${index}.name`}
          label={t('admin.topics.categories.name')}
          maxLength={nameMaxLength}
          requiredMessage={t('admin.topics.categories.nameMissing')}
        />
        <CategoryIconField index={index} />
      </View>
      <FormSwitchRow
        name={`categories.${index}.isSensitive`}
        title={t('admin.topics.categories.sensitive')}
        subtitle={t('admin.topics.categories.sensitiveHint')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
