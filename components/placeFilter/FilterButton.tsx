import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DeferredUpdate } from '@/components/ui/DeferredUpdate';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useTopics } from '@/hooks/content/useTopics';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { PlaceFilter } from '@/types/placeFilter';
import { countRestrictions } from '@/utils/placeFilter/matchFilter';

import { FilterSheet } from './FilterSheet';

interface FilterButtonProps {
  onChange?(filter: PlaceFilter): void;
}

/** Opens the filter, and shows how many of its restrictions apply. */
export const FilterButton = memo(function FilterButton({ onChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const filter = usePlaceFilter();
  const setPreferences = useSetPreferences();
  const restrictionCount = countRestrictions(filter, useTopics().data ?? []);
  const [isOpen, setIsOpen] = useState(false);
  const isActive = restrictionCount > 0;

  function applyFilter(nextFilter: PlaceFilter): void {
    setIsOpen(false);
    if (nextFilter === filter) return;
    setPreferences(nextFilter);
    onChange?.(nextFilter);
  }

  return (
    <View>
      <IconButton
        icon="options-outline"
        variant="floating"
        label={
          isActive ? t('placeFilter.active', { number: restrictionCount }) : t('placeFilter.title')
        }
        style={isActive && styles.active}
        onPress={() => setIsOpen(true)}
      />
      {isActive && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="secondaryStrong" color="background" allowFontScaling={false}>
            {restrictionCount}
          </AppText>
        </View>
      )}
      <DeferredUpdate>
        {isOpen && <FilterSheet initialFilter={filter} onClose={applyFilter} />}
      </DeferredUpdate>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  active: { borderWidth: 2, borderColor: colors.text },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
