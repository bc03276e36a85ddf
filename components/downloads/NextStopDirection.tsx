import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/config/theme';
import { useLocationFix } from '@/hooks/location/useLocation';
import { useTourProgress } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tour } from '@/types/api';
import { calculateBearingDeg, calculateDistanceM } from '@/utils/geometry';
import { findTargetStop } from '@/utils/tourRun/tourProgress';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const MIN_MOVEMENT_M = 5;

/** The straight-line direction and distance. The arrow is relative to the sketch, with north up. */
export function NextStopDirection({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const fix = useLocationFix(MIN_MOVEMENT_M);
  const progress = useTourProgress(tour.id);
  const stop = progress ? findTargetStop(tour, progress) : tour.stops[0];
  if (!fix || !stop) return null;

  const bearingDeg = calculateBearingDeg(fix, stop.place);
  const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'n';
  return (
    <View accessible style={styles.row}>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
        <Icon name="arrow-up-circle" size={32} color="accentText" />
      </View>
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {t('downloads.stopDirection', {
            distance: formatDistance(calculateDistanceM(fix, stop.place)),
            direction: t(`downloads.directions.${compassPoint}`),
          })}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {t('downloads.nextStop', { number: tour.stops.indexOf(stop) + 1 })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
