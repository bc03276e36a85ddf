import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { createThemedStyles, RemembranceScope } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import type { PlaceListItem } from '@/types/api';

import { PlaceOverline } from './PlaceOverline';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps {
  place: PlaceListItem;
  /** Follows the address, so that the overline and the title keep the row's full width. */
  trailing?: ReactNode;
  /** Replaces the default action, which opens the place. */
  onPress?: (place: PlaceListItem) => void;
}

export const PlaceRow = memo(function PlaceRow({ place, trailing, onPress }: PlaceRowProps) {
  const router = useRouter();
  const styles = useStyles();
  const { isSensitive } = useCategoryLookup()(place);
  return (
    <RemembranceScope isActive={isSensitive}>
      <Touchable
        onPress={() => (onPress ? onPress(place) : router.push(`/places/${place.id}`))}
        style={styles.row}
      >
        <PlaceThumbnail place={place} />
        <View style={styles.texts}>
          <PlaceOverline place={place} />
          <AppText variant="rowTitle" numberOfLines={3}>
            {place.title}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary" numberOfLines={2} style={styles.address}>
              {place.address}
            </AppText>
            {trailing}
          </View>
        </View>
      </Touchable>
    </RemembranceScope>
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
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  address: { flex: 1 },
}));
