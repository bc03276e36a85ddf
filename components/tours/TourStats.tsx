import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { TourSummary } from '@/types/api';

function Stat({ value, unit }: { value: string | number; unit: string }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.stat, hasLargeText && styles.halfRow]}>
      <AppText variant="cardTitle">{value}</AppText>
      <AppText variant="secondary">{unit}</AppText>
    </View>
  );
}

export function TourStats({ tour }: { tour: TourSummary }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Stat value={tour.durationMin} unit={t('tours.stats.minutes')} />
      <Stat value={formatDecimal(tour.distanceM / 1000)} unit={t('tours.stats.kilometres')} />
      <Stat value={tour.stopCount} unit={t('tours.stats.stops', { count: tour.stopCount })} />
      {tour.audioDurationSec > 0 && (
        <Stat
          value={Math.max(1, Math.round(tour.audioDurationSec / 60))}
          unit={t('tours.stats.audioMinutes')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  stat: { flexGrow: 1, alignItems: 'center' },
  halfRow: { flexBasis: '40%' },
}));
