import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigateButton } from '@/components/navigation/NavigateButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useCanDetectArrival } from '@/hooks/location/useLocation';
import { useDistanceToStop, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreferences';
import type { TourStop } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';
import { findQueuedStop, findTargetStop, isStopVisited } from '@/utils/tourRun/tourProgress';

function StopLink({ run, stop }: { run: TourRunView; stop: TourStop }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { tourRun } = useServices();
  const { distanceM, isHere } = useDistanceToStop(stop);
  const isManual = !useCanDetectArrival();
  const isQueued = isStopVisited(run.progress, stop);
  const isCurrent = stop.id === run.stop.id;
  const walkingDistanceM = distanceM ?? stop.legDistanceM;

  const heading = isCurrent
    ? t('tourRun.walkTo', { number: run.stopIndex + 1 })
    : t('tourRun.nextOverline');
  const distanceLabel = walkingDistanceM > 0 ? formatDistance(walkingDistanceM) : null;
  const arrivalLabel = isHere ? t('tourRun.youAreHere') : t('tourRun.waiting');
  const proximity = isQueued ? arrivalLabel : distanceLabel;
  // With location, the stop on the card needs no tap: arriving there plays it.
  const isSelectable = !isCurrent || isManual;

  const content = (
    <>
      <Icon name={isQueued ? 'location' : 'walk'} size={22} color="accentText" />
      <View style={styles.text}>
        <Overline color="textSecondary">{joinLabels(heading, proximity)}</Overline>
        <AppText variant="rowTitle" numberOfLines={2}>
          {(isCurrent && stop.place.address) || stop.place.title}
        </AppText>
      </View>
      {(isQueued || isManual) && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <Card isPadded={false} style={styles.card}>
      {isSelectable ? (
        <Touchable style={styles.link} onPress={() => tourRun.selectStop(stop)}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.link}>{content}</View>
      )}
      {!isQueued && !isManual && (
        <NavigateButton place={stop.place} isCompact style={styles.navigateButton} />
      )}
    </Card>
  );
}

/** A stop that is queued behind the one on the card, or else the stop to walk to. */
export function NextStopCard({ run }: { run: TourRunView }) {
  const { tour, progress } = run;
  const queuedStop = findQueuedStop(tour, progress);
  // With autoplay off the queue only grows, and would hide the way to the next stop.
  const isQueueShown = usePreference('isAutoplayEnabled') && queuedStop !== run.stop;
  const stop = (isQueueShown && queuedStop) || findTargetStop(tour, progress);
  return stop ? <StopLink run={run} stop={stop} /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  navigateButton: { marginRight: SPACING.xs },
  text: { flex: 1, gap: 2 },
});
