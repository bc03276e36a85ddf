import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceRow } from '@/components/places/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { PlaceListItem, SearchHit } from '@/types/api';

const ICONS = {
  place: 'book-outline',
  address: 'location-outline',
  street: 'trail-sign-outline',
  district: 'map-outline',
} as const;

interface SearchHitRowProps {
  hit: SearchHit;
  /** The hit's entry in the place list, if it has one. */
  place: PlaceListItem | undefined;
  onPress(hit: SearchHit): void;
}

export const SearchHitRow = memo(function SearchHitRow({ hit, place, onPress }: SearchHitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (place) return <PlaceRow place={place} onPress={() => onPress(hit)} />;

  return (
    <Touchable style={styles.row} onPress={() => onPress(hit)}>
      <View style={styles.icon}>
        <Icon name={ICONS[hit.kind]} size={24} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Overline color="textSecondary">{t(`search.${hit.kind}`)}</Overline>
        <AppText variant="rowTitle">{hit.title}</AppText>
        {hit.subtitle ? <AppText variant="secondary">{hit.subtitle}</AppText> : null}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  icon: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: 2 },
}));
