import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { TourFigures } from '@/utils/tourAuthoring/tourFigures';

/** The distance and the duration of a tour with at least one stop. */
export function TourFiguresRow({ figures }: { figures: TourFigures }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const markEstimate = (figure: string) =>
    figures.isEstimate ? t('tourAuthoring.stops.estimate', { figure }) : figure;

  if (figures.stops.length === 0) return null;
  return (
    <View style={styles.row}>
      <IconLabel icon="time-outline" label={markEstimate(formatDuration(figures.durationMin))} />
      <IconLabel icon="walk-outline" label={markEstimate(formatDistance(figures.distanceM))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
