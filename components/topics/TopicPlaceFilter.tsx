import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FilterField } from '@/components/ui/FilterField';
import { SPACING } from '@/config/theme';
import type { Category } from '@/types/api';
import { EMPTY_TOPIC_SEARCH, type TopicSearch } from '@/utils/topics/topicSearch';

interface TopicPlaceFilterProps {
  categories: Category[];
  onChange: (filter: TopicSearch) => void;
  onFocus: () => void;
}

/** Holds its own state, so that a keystroke does not wait for the list. A new `key` clears it. */
export function TopicPlaceFilter({ categories, onChange, onFocus }: TopicPlaceFilterProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_TOPIC_SEARCH);

  function updateFilter(changes: Partial<TopicSearch>) {
    const nextFilter = { ...filter, ...changes };
    setFilter(nextFilter);
    startTransition(() => onChange(nextFilter));
  }

  function toggleCategory(key: string) {
    const categoryKeys = filter.categoryKeys.includes(key)
      ? filter.categoryKeys.filter((selectedKey) => selectedKey !== key)
      : [...filter.categoryKeys, key];
    updateFilter({ categoryKeys });
  }

  return (
    <View style={styles.filter}>
      <FilterField
        label={t('topics.filterLabel')}
        value={filter.text}
        onChangeText={(text) => updateFilter({ text })}
        onFocus={onFocus}
      />
      <View style={styles.chips}>
        {categories.map(({ key, name }) => (
          <Chip
            key={key}
            label={name}
            isSelected={filter.categoryKeys.includes(key)}
            onPress={() => toggleCategory(key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
