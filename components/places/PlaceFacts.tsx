import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FallbackLanguageLabel } from '@/components/ui/FallbackLanguageLabel';
import { IconLabel } from '@/components/ui/IconLabel';
import { SPACING } from '@/config/theme';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { useLocationFix } from '@/hooks/location/useLocation';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/types/api';
import { canShowPeriod } from '@/utils/canShowPeriod';
import { calculateDistanceM } from '@/utils/geometry';
import { getPlaceText } from '@/utils/getPlaceText';

const MIN_MOVEMENT_M = 10;
const MAX_WALKING_DISTANCE_M = 30_000;

export function PlaceFacts({ place }: { place: Schemas['PlaceContent'] }) {
  const { t } = useTranslation();
  const { formatDistance, formatPeriod } = useFormatters();
  const { topic } = useCategoryLookup()(place);
  const fix = useLocationFix(MIN_MOVEMENT_M);
  const distanceM = fix ? calculateDistanceM(fix, place) : Infinity;
  return (
    <View style={styles.facts}>
      {place.address ? <IconLabel icon="location-outline" label={place.address} /> : null}
      {distanceM <= MAX_WALKING_DISTANCE_M && (
        <IconLabel icon="walk-outline" label={formatDistance(distanceM)} />
      )}
      {place.kind === 'site' && (!canShowPeriod(place, topic) || !place.address) && (
        <IconLabel
          icon="time-outline"
          label={t('places.period', { period: formatPeriod(place.periodStart, place.periodEnd) })}
        />
      )}
      {getPlaceText(place) !== '' && (
        <FallbackLanguageLabel contentLanguage={place.contentLanguage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
});
