import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { PlaceListItem, SearchHit } from '@/types/api';
import { formatLifeYears, splitBirthName } from '@/utils/formatPerson';
import { joinLabels } from '@/utils/joinLabels';

const SYMBOL_SIZE = 44;
const ICONS = {
  place: 'book-outline',
  address: 'location-outline',
  street: 'trail-sign-outline',
  district: 'map-outline',
} as const;

interface SearchHitRowProps {
  hit: SearchHit;
  /** The hit's entry in the place list. A prop, because a query observer per row is slow to mount. */
  place: PlaceListItem | undefined;
  distanceM?: number;
  onPress(hit: SearchHit): void;
}

export const getHitKey = ({ placeId, title, lat, lon }: SearchHit) =>
  placeId ?? `${title} ${lat} ${lon}`;

function formatTitle(t: TFunction, hit: SearchHit): string {
  if (!hit.birthName) return hit.title;
  const { name, birthName } = splitBirthName(hit.title, hit.birthName);
  return `${name}, ${t('people.birthName', { name: birthName })}`;
}

export const SearchHitRow = memo(function SearchHitRow({
  hit,
  place,
  distanceM,
  onPress,
}: SearchHitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { kind, passage } = hit;
  const label = kind === 'place' ? place && formatLifeYears(t, place) : t(`search.${kind}`);
  const details = joinLabels(label, hit.subtitle);

  return (
    <Touchable style={styles.row} onPress={() => onPress(hit)}>
      {place && <PlaceThumbnail place={place} size={SYMBOL_SIZE} isRound />}
      {!place && !hasLargeText && (
        <View style={styles.symbol}>
          <Icon name={ICONS[kind]} size={18} color="textSecondary" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{formatTitle(t, hit)}</AppText>
        {details !== '' && <AppText variant="secondary">{details}</AppText>}
        {passage && (
          <AppText variant="secondary">
            {t('search.openingQuote') + passage.before}
            <Text style={styles.emphasis}>{passage.match}</Text>
            {passage.after + t('search.closingQuote')}
          </AppText>
        )}
      </View>
      {distanceM !== undefined && <AppText variant="label">{formatDistance(distanceM)}</AppText>}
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
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: 2 },
  emphasis: { fontWeight: '700', color: colors.text },
}));
