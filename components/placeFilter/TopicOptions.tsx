import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { TopicPin } from '@/components/map/TopicPin';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { FilterDraft } from '@/hooks/placeFilter/useFilterDraft';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Category, Topic } from '@/types/api';
import type { MatchCounts } from '@/utils/placeFilter/countMatches';
import { showCategories, toggleCategory } from '@/utils/placeFilter/editFilter';
import { isCategoryShown, listShownCategoryKeys } from '@/utils/placeFilter/matchFilter';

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
  /** Undefined until the places have loaded. */
  count: number | undefined;
  draft: FilterDraft;
}

const CategoryRow = memo(function CategoryRow({
  topic,
  category: { key, name, icon },
  count,
  draft,
}: CategoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const isChecked = useStore(draft.store, (filter) => isCategoryShown(filter, topic.id, key));
  const formattedCount = count === undefined ? undefined : formatNumber(count);

  return (
    <CheckRow
      label={
        formattedCount ? `${name}, ${t('topics.placeCount', { count, formattedCount })}` : name
      }
      isChecked={isChecked}
      onPress={() => draft.update((filter) => toggleCategory(filter, topic, key))}
    >
      {!hasLargeText && <TopicPin color={topic.color} icon={icon ?? topic.icon} size={32} />}
      <AppText style={styles.name}>{name}</AppText>
      {formattedCount ? <AppText variant="secondary">{formattedCount}</AppText> : null}
    </CheckRow>
  );
});

const TopicRow = memo(function TopicRow({
  topic,
  draft,
}: Pick<CategoryRowProps, 'topic' | 'draft'>) {
  const styles = useStyles();
  const shownCount = useStore(draft.store, (filter) => listShownCategoryKeys(filter, topic).length);
  const allKeys = topic.categories.map(({ key }) => key);
  const isComplete = shownCount === allKeys.length;
  return (
    <CheckRow
      label={topic.title}
      isChecked={isComplete || (shownCount > 0 && 'mixed')}
      onPress={() =>
        draft.update((filter) => showCategories(filter, topic, isComplete ? [] : allKeys))
      }
    >
      <AppText variant="rowTitle" style={styles.name}>
        {topic.title}
      </AppText>
    </CheckRow>
  );
});

interface TopicOptionsProps extends Pick<CategoryRowProps, 'topic' | 'draft'> {
  /** Undefined until the places have loaded. */
  counts: MatchCounts | undefined;
}

export function TopicOptions({ topic, counts, draft }: TopicOptionsProps) {
  const styles = useStyles();
  return (
    <View style={styles.topic}>
      <TopicRow topic={topic} draft={draft} />
      {topic.categories.map((category) => (
        <CategoryRow
          key={category.key}
          topic={topic}
          category={category}
          count={counts && (counts.byCategory.get(topic.id)?.get(category.key) ?? 0)}
          draft={draft}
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
