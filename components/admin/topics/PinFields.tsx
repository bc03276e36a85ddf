import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { PIN_ICONS, TOPIC_COLORS } from '@/config/topicStyles';
import { createThemedStyles } from '@/context/ThemeContext';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import type { AdminTopic } from '@/types/admin';
import type { TopicValues } from '@/utils/admin/topicForm';

import { SwatchGroup } from './SwatchGroup';
import { TopicPin } from '@/components/map/TopicPin';

interface PinFieldsProps {
  /** A city data import may have set a colour outside the palette. It stays selectable. */
  storedColor: string;
  otherTopics: AdminTopic[];
}

export function PinFields({ storedColor, otherTopics }: PinFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectTranslation = useTranslationSelector();
  const { field: color } = useController<TopicValues, 'color'>({ name: 'color' });
  const { field: icon } = useController<TopicValues, 'icon'>({ name: 'icon' });
  const [title, shortTitle] = useWatch<TopicValues, ['title', 'shortTitle']>({
    name: ['title', 'shortTitle'],
  });

  const colors = TOPIC_COLORS.some(({ value }) => value === storedColor)
    ? TOPIC_COLORS
    : [...TOPIC_COLORS, { name: 'custom', value: storedColor } as const];
  const colorOptions = colors.map(({ name, value }) => ({
    value,
    color: value,
    label: t(`admin.topics.colors.${name}`),
  }));
  const sameColorTopic = otherTopics.find((topic) => topic.color.toUpperCase() === color.value);
  const previewTitle = selectTranslation(title) || t('admin.topics.add');
  const previewLabel = t('admin.topics.pin.preview', {
    icon: t(`admin.topics.icons.${icon.value}`),
    color: colorOptions.find(({ value }) => value === color.value)?.label,
  });

  return (
    <Card isPadded={false}>
      <View accessible role="img" aria-label={previewLabel} style={styles.preview}>
        <TopicPin color={color.value} icon={icon.value} size={56} />
        <View style={styles.previewTexts}>
          <Overline dotColor={color.value} numberOfLines={1}>
            {selectTranslation(shortTitle) || previewTitle}
          </Overline>
          <AppText variant="cardTitle" numberOfLines={2}>
            {previewTitle}
          </AppText>
        </View>
      </View>
      <View style={styles.fields}>
        <SwatchGroup
          label={t('admin.topics.pin.color')}
          hint={
            sameColorTopic &&
            t('admin.topics.pin.colorTaken', { name: selectTranslation(sameColorTopic.title) })
          }
          options={colorOptions}
          value={color.value}
          onChange={color.onChange}
        />
        <SwatchGroup
          label={t('admin.topics.pin.icon')}
          options={PIN_ICONS.map((value) => ({
            value,
            icon: value,
            label: t(`admin.topics.icons.${value}`),
          }))}
          value={icon.value}
          onChange={icon.onChange}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    backgroundColor: colors.surfaceMuted,
  },
  previewTexts: { flex: 1, gap: SPACING.xs },
  fields: { gap: SPACING.lg, padding: SPACING.lg },
}));
