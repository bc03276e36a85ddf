import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { SEARCH_LABEL_KEYS, SearchPanel, type SearchPanelProps } from './SearchPanel';

/** A floating bar over a map. It opens the search in a sheet, which closes on a selection. */
export function SearchBar({ scope = 'all', onSelect }: SearchPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable style={styles.bar} onPress={() => setIsOpen(true)}>
        <Icon name="search" />
        <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
          {t(SEARCH_LABEL_KEYS[scope])}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        isScrollable={false}
        title={t('search.title')}
        onClose={() => setIsOpen(false)}
      >
        <SearchPanel
          scope={scope}
          onSelect={(hit) => {
            setIsOpen(false);
            onSelect(hit);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flex: 1 },
}));
