import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicPin } from '@/components/map/TopicPin';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Category, Topic } from '@/types/api';
import type { PlaceFilter } from '@/types/placeFilter';
import type { MatchCounts } from '@/utils/placeFilter/countMatches';
import { showCategories, toggleCategory } from '@/utils/placeFilter/editFilter';
import { listShownCategoryKeys } from '@/utils/placeFilter/matchFilter';

interface CheckRowProps extends PropsWithChildren {
  label: string;
  isChecked: boolean | 'mixed';
  onPress(): void;
}

function CheckRow({ label, isChecked, onPress, children }: CheckRowProps) {
  const styles = useStyles();
  const checkedIcon = isChecked === 'mixed' ? 'remove-circle' : 'checkbox';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.row}
      onPress={onPress}
    >
      {children}
      <Icon
        name={isChecked ? checkedIcon : 'square-outline'}
        color={isChecked ? 'text' : 'inputBorder'}
        size={24}
      />
    </Touchable>
  );
}

interface CategoryRowProps {
  topic: Topic;
  category: Category;
  isChecked: boolean;
  /** Undefined until the places have loaded. */
  count: number | undefined;
  onChange(update: (filter: PlaceFilter) => PlaceFilter): void;
}

const CategoryRow = memo(function CategoryRow({
  topic,
  category: { key, name, icon },
  isChecked,
  count,
  onChange,
}: CategoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const formattedCount = count === undefined ? undefined : formatNumber(count);

  return (
    <CheckRow
      label={
        formattedCount ? `${name}, ${t('topics.placeCount', { count, formattedCount })}` : name
      }
      isChecked={isChecked}
      onPress={() => onChange((filter) => toggleCategory(filter, topic, key))}
    >
      {!hasLargeText && <TopicPin color={topic.color} icon={icon ?? topic.icon} size={32} />}
      <AppText style={styles.name}>{name}</AppText>
      {formattedCount ? <AppText variant="secondary">{formattedCount}</AppText> : null}
    </CheckRow>
  );
});

interface TopicOptionsProps extends Pick<CategoryRowProps, 'topic' | 'onChange'> {
  filter: PlaceFilter;
  /** Undefined until the places have loaded. */
  counts: MatchCounts | undefined;
}

export function TopicOptions({ topic, filter, counts, onChange }: TopicOptionsProps) {
  const styles = useStyles();
  const allKeys = topic.categories.map(({ key }) => key);
  const shownKeys = listShownCategoryKeys(filter, topic);
  const isComplete = shownKeys.length === allKeys.length;

  return (
    <View style={styles.topic}>
      <CheckRow
        label={topic.title}
        isChecked={isComplete || (shownKeys.length > 0 && 'mixed')}
        onPress={() =>
          onChange((current) => showCategories(current, topic, isComplete ? [] : allKeys))
        }
      >
        <AppText variant="rowTitle" style={styles.name}>
          {topic.title}
        </AppText>
      </CheckRow>
      {topic.categories.map((category) => (
        <CategoryRow
          key={category.key}
          topic={topic}
          category={category}
          isChecked={shownKeys.includes(category.key)}
          count={counts && (counts.byCategory.get(topic.id)?.get(category.key) ?? 0)}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  topic: { marginBottom: -SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  name: { flex: 1 },
}));
