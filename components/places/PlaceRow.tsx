import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { createThemedStyles, RemembranceScope } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import type { PlaceListItem } from '@/types/api';
import { formatLifeYears, formatNames, splitBirthName } from '@/utils/formatPerson';
import { joinLabels } from '@/utils/joinLabels';

import { PlaceFeatureSummary } from './PlaceFeatureSummary';
import { PlaceOverline } from './PlaceOverline';
import { PlaceThumbnail } from './PlaceThumbnail';

const MAX_NAME_COUNT = 2;

interface PlaceRowProps {
  place: PlaceListItem;
  /** The people at the address of `place`, including it. The row names them, `place` first. */
  addressGroup?: PlaceListItem[];
  /** Follows the address, so that the overline and the title keep the row's full width. */
  trailing?: ReactNode;
  /** Replaces the default action, which opens the place. */
  onPress?: (place: PlaceListItem) => void;
}

function describePlace(t: TFunction, place: PlaceListItem, addressGroup: PlaceListItem[] = []) {
  const others = addressGroup.filter(({ id }) => id !== place.id);
  if (others.length === 0) {
    return { title: place.title, facts: joinLabels(formatLifeYears(t, place), place.address) };
  }
  const names = [place, ...others].map(({ title }) => splitBirthName(title, null).name);
  return {
    title: formatNames(t, names, MAX_NAME_COUNT),
    facts: joinLabels(place.address, t('placeRow.personCount', { count: names.length })),
  };
}

export const PlaceRow = memo(function PlaceRow({
  place,
  addressGroup,
  trailing,
  onPress,
}: PlaceRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { isSensitive } = useCategoryLookup()(place);
  const { title, facts } = describePlace(t, place, addressGroup);
  const details = (
    <>
      {facts ? (
        <AppText variant="secondary" numberOfLines={2}>
          {facts}
        </AppText>
      ) : null}
      {place.features && <PlaceFeatureSummary features={place.features} />}
    </>
  );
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
            {title}
          </AppText>
          {trailing ? (
            <View style={styles.details}>
              <View style={styles.texts}>{details}</View>
              {trailing}
            </View>
          ) : (
            details
          )}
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
  details: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
}));
