import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigateButton } from '@/components/navigation/NavigateButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useCanDetectArrival } from '@/hooks/location/useLocation';
import { useDistanceToStop, type TourRun } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import type { TourStop } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';
import {
  countVisitedStops,
  findLatestQueuedStop,
  findTargetStop,
} from '@/utils/tourRun/tourProgress';

function StopLink({ run, stop }: { run: TourRun; stop: TourStop }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { tourRun } = useServices();
  const { distanceM, isHere } = useDistanceToStop(stop);
  const isManual = !useCanDetectArrival();
  const isQueued = run.progress.queuedStopIds.includes(stop.id);
  const isCurrent = stop.id === run.stop.id;
  const walkingDistanceM = distanceM ?? stop.legDistanceM;

  const heading = isCurrent
    ? t('tourRun.walkTo', { number: run.stopIndex + 1 })
    : t('tourRun.nextOverline');
  const distanceLabel = walkingDistanceM > 0 ? formatDistance(walkingDistanceM) : null;
  const arrivalLabel = isHere ? t('tourRun.youAreHere') : t('tours.visited');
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

/** The stop just reached or still to walk to. After the last one, a link to the end screen. */
export function NextStopCard({ run }: { run: TourRun }) {
  const { t } = useTranslation();
  const { tour, progress } = run;
  const stop = findLatestQueuedStop(tour, progress) ?? findTargetStop(tour, progress);
  if (stop) return <StopLink run={run} stop={stop} />;
  const endHref = `/tours/${tour.id}/end?visitedCount=${countVisitedStops(tour, progress)}`;
  return (
    <Button icon="checkmark" label={t('tourRun.finish')} onPress={() => router.replace(endHref)} />
  );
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
