import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { usePlacesById } from '@/hooks/content/usePlaces';
import { useSearchState, type SearchSession } from '@/hooks/search/useSearchSession';
import type { PlaceListItem, SearchHit } from '@/types/api';

import { SEARCH_LABEL_KEYS, SearchView } from './SearchPanel';

interface SearchBarProps {
  search: SearchSession;
  hasMap: boolean;
  /** The results stay open, also for the return from another screen, until `search.hide()`. */
  onSelect(hit: SearchHit): void;
  onShowOnMap(places: PlaceListItem[]): void;
}

/** A component of its own, so that a keystroke does not render the sheet. */
function SearchButton({ search, label }: Pick<SearchBarProps, 'search'> & { label: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useSearchState(search, 'text').trim();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={text ? t('search.backToResultsFor', { text }) : undefined}
        style={styles.button}
        onPress={search.open}
      >
        <Icon name="search" />
        <AppText color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.label}>
          {text || label}
        </AppText>
      </Touchable>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.end')}
          onPress={search.clear}
        />
      )}
    </View>
  );
}

/** A floating bar over a map. It opens the search in a sheet, and later leads back to its results. */
export function SearchBar({ search, hasMap, onSelect, onShowOnMap }: SearchBarProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const placesById = usePlacesById();
  const scope = hasMap ? 'all' : 'places';
  const isOpen = useSearchState(search, 'isOpen');

  function showOnMap(placeIds: string[]): void {
    search.showOnMap(placeIds);
    onShowOnMap(placeIds.flatMap((placeId) => placesById.get(placeId) ?? []));
  }

  return (
    <>
      <SearchButton search={search} label={t(SEARCH_LABEL_KEYS[scope])} />
      <Sheet
        isVisible={isOpen && isFocused}
        isScrollable={false}
        title={t('search.title')}
        onClose={search.clear}
      >
        <SearchView
          search={search}
          scope={scope}
          onSelect={onSelect}
          onShowOnMap={hasMap && placesById.size > 0 ? showOnMap : undefined}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
}));
