import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FilterField } from '@/components/ui/FilterField';
import { SPACING } from '@/config/theme';
import type { Category } from '@/types/api';
import type { PlaceFilter } from '@/utils/filterPlaces';

interface TopicPlaceFilterProps {
  categories: Category[];
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
  onFocus: () => void;
}

export function TopicPlaceFilter({ categories, filter, onChange, onFocus }: TopicPlaceFilterProps) {
  const { t } = useTranslation();

  function toggleCategory(key: string) {
    const categoryKeys = filter.categoryKeys.includes(key)
      ? filter.categoryKeys.filter((selectedKey) => selectedKey !== key)
      : [...filter.categoryKeys, key];
    onChange({ ...filter, categoryKeys });
  }

  return (
    <View style={styles.filter}>
      <FilterField
        label={t('topics.filterLabel')}
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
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
