import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useCoveringMaps } from '@/hooks/historicalMaps/useHistoricalMaps';
import type { PlaceListItem } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

/** One row with the historical maps that draw `place`. */
export function HistoricalMapLinks({
  place,
}: {
  place: Pick<PlaceListItem, 'id' | 'lat' | 'lon'>;
}) {
  const { t } = useTranslation();
  const coveringMaps = useCoveringMaps(place).data ?? [];
  if (coveringMaps.length === 0) return null;
  const areYearsUnique = new Set(coveringMaps.map(({ year }) => year)).size === coveringMaps.length;

  return (
    <View style={styles.section}>
      <Overline role="heading">{t('historicalMaps.placeLinks')}</Overline>
      <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.row}>
        {coveringMaps.map(({ id, year, title }) => (
          <Button
            key={id}
            variant="secondary"
            icon="layers-outline"
            label={joinLabels(String(year), !areYearsUnique && title)}
            aria-label={t('historicalMaps.seePlace', { year, title })}
            onPress={() =>
              router.dismissTo({
                pathname: '/',
                params: { placeId: place.id, historicalMapId: id },
              })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  row: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
