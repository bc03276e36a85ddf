import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Slider } from '@/components/ui/Slider';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useIsRecording, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { useNarrationPosition, useNarrationStatus } from '@/hooks/useNarration';
import type { TourStop } from '@/types/api';

function RecordingPosition({ stop, resumeSec }: { stop: TourStop; resumeSec: number }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const { narration } = useServices();
  const { position: playerSec, length } = useNarrationPosition(stop.id);
  const position = length > 0 ? playerSec : resumeSec;
  // While the thumb is dragged, playback updates must not move it.
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);
  const durationSec = length || stop.audio?.durationSec || 1;

  function finishDrag(positionSec: number) {
    narration.seekTo(positionSec);
    setDragStartSec(null);
  }

  return (
    <Slider
      label={t('tourRun.position')}
      valueText={formatClock(position)}
      value={dragStartSec ?? position}
      minimumValue={0}
      maximumValue={durationSec}
      minimumLabel={formatClock(position)}
      maximumLabel={`−${formatClock(durationSec - position)}`}
      disabled={length === 0}
      onSlidingStart={() => setDragStartSec(position)}
      onSlidingComplete={finishDrag}
    />
  );
}

function SpeechPosition({ stop }: { stop: TourStop }) {
  const { t } = useTranslation();
  const { position, length } = useNarrationPosition(stop.id);
  return (
    <View style={styles.speech}>
      <ProgressBar label={t('tourRun.position')} progress={length > 0 ? position / length : 0} />
      <AppText variant="secondary">{t('tourRun.spokenByPhone')}</AppText>
    </View>
  );
}

export function PlaybackPosition({ run: { stop, progress } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const { tourRun } = useServices();
  const isRecording = useIsRecording(stop);
  if (useNarrationStatus(stop.id) === 'failed') {
    return (
      <Notice
        tone="error"
        message={t('tourRun.audioFailed')}
        action={{ label: t('common.retry'), onPress: tourRun.togglePlayback }}
      />
    );
  }
  if (!isRecording) return <SpeechPosition stop={stop} />;
  const resumePoint = progress.resumePoints[stop.id];
  const resumeSec = resumePoint?.source === 'recording' ? resumePoint.position : 0;
  return <RecordingPosition stop={stop} resumeSec={resumeSec} />;
}

const styles = StyleSheet.create({ speech: { gap: SPACING.sm, paddingTop: SPACING.md } });
