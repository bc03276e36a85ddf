import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { useCanDetectArrival } from '@/hooks/location/useLocation';
import { useTourRun, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { getStopStatus } from '@/utils/tourRun/tourProgress';

import { PlayButton } from './PlayButton';
import { StopPositionLabel } from './StopPositionLabel';

/** One line, so whatever needs the visitor's attention replaces the stop's position. */
function StatusLabel({ run }: { run: TourRunView }) {
  const { t } = useTranslation();
  const canDetectArrival = useCanDetectArrival();

  function describeProblem(): string | null {
    if (run.tracking === 'idle') return t('tourRun.gpsOff');
    if (getStopStatus(run.progress, run.stop) === 'queued') {
      return t('tourRun.stopWaiting', { number: run.stopIndex + 1 });
    }
    return run.tracking === 'weak' && canDetectArrival ? t('tourRun.weakSignal') : null;
  }

  const problem = describeProblem();
  if (problem) return <Overline numberOfLines={1}>{problem}</Overline>;
  return <StopPositionLabel run={run} numberOfLines={1} />;
}

export function MiniPlayer() {
  const { t } = useTranslation();
  const run = useTourRun();
  const hasLargeText = useHasLargeText();
  if (!run) return null;
  const { place } = run.stop;
  return (
    <RemembranceScope isActive={run.tour.isSensitive}>
      <Card isFloating style={styles.card}>
        <Touchable
          aria-label={t('tourRun.open', { title: place.title })}
          style={styles.link}
          onPress={() => router.navigate(`/tours/${run.tour.id}/run`)}
        >
          <PlaceThumbnail place={place} size={48} />
          <View style={[styles.text, hasLargeText && styles.withoutThumbnail]}>
            <StatusLabel run={run} />
            <AppText variant="rowTitle" numberOfLines={1}>
              {place.title}
            </AppText>
          </View>
        </Touchable>
        <PlayButton stopId={run.stop.id} />
      </Card>
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  withoutThumbnail: { paddingLeft: SPACING.sm },
});
