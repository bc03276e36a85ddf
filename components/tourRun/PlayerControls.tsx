import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { useIsRecording, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useNarrationStatus } from '@/hooks/useNarration';
import type { TourStop } from '@/types/api';
import { findFollowingStop } from '@/utils/tourRun/tourProgress';

import { PlayButton } from './PlayButton';

const SKIP_SEC = 15;

function SkipButton({ stop, direction }: { stop: TourStop; direction: 'rewind' | 'forward' }) {
  const { t } = useTranslation();
  const { narration } = useServices();
  const status = useNarrationStatus(stop.id);
  const isRecording = useIsRecording(stop);
  if (!isRecording) return null;
  const offsetSec = direction === 'rewind' ? -SKIP_SEC : SKIP_SEC;
  const canSkip =
    status === 'playing' || status === 'paused' || (status === 'ended' && offsetSec < 0);
  return (
    <Touchable
      aria-label={t(`tourRun.${direction}`, { seconds: SKIP_SEC })}
      disabled={!canSkip}
      isRepeatable
      style={styles.skipButton}
      onPress={() => narration.seekTo(narration.store.getState().position + offsetSec)}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {`${offsetSec < 0 ? '−' : '+'}${SKIP_SEC} s`}
      </AppText>
    </Touchable>
  );
}

export function PlayerControls({ run: { tour, progress, stop, stopIndex } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const { tourRun } = useServices();
  const previousStop = tour.stops[stopIndex - 1];
  const nextStop = findFollowingStop(tour, progress, stop);
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        label={t('tourRun.previous')}
        disabled={!previousStop}
        onPress={() => previousStop && tourRun.selectStop(previousStop)}
      />
      <SkipButton stop={stop} direction="rewind" />
      <PlayButton stopId={stop.id} size={68} />
      <SkipButton stop={stop} direction="forward" />
      <IconButton
        icon="play-skip-forward"
        label={t('tourRun.next')}
        disabled={!nextStop}
        onPress={tourRun.skipToNextStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skipButton: { alignItems: 'center', justifyContent: 'center' },
});
