import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MediaError } from '@/components/ui/MediaError';
import { PictureScrim } from '@/components/ui/PictureScrim';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { isAudible } from '@/store/narrationStore';
import type { Media } from '@/types/api';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

/** Of a clip and a voice, the one that started last is heard. */
function ClipPlayer({ video, onError }: { video: Media; onError(): void }) {
  const { adapters, narration, resolveUrl } = useServices();
  const { clips } = narration;
  const isNarrating = useStore(narration.store, ({ status }) => isAudible(status));
  const playingClipId = useStore(clips.store, (state) => state.playingClipId);

  useEffect(() => () => clips.setClipPlaying(video.id, false), [clips, video.id]);
  // A clip that is still loading reports no change when it is paused.
  useEffect(() => {
    if (isNarrating) clips.setClipPlaying(video.id, false);
  }, [clips, video.id, isNarrating]);

  return (
    <adapters.VideoView
      uri={resolveUrl(video.url)}
      style={styles.player}
      isInterrupted={isNarrating || (playingClipId !== null && playingClipId !== video.id)}
      onPlayingChange={(isPlaying) => clips.setClipPlaying(video.id, isPlaying)}
      onError={onError}
    />
  );
}

/** Loads nothing and plays nothing until the visitor presses Play. */
export function VideoClip({ video, posterUrl }: { video: Media; posterUrl: string | undefined }) {
  const { t } = useTranslation();
  const { clips } = useServices().narration;
  const { formatClock } = useFormatters();
  const [state, setState] = useState<'idle' | 'playing' | 'failed'>('idle');
  const duration = video.durationSec ? formatClock(video.durationSec) : null;

  // The screen stays mounted below the next one, where the clip would keep playing.
  useFocusEffect(useCallback(() => () => setState('idle'), []));

  function playVideo() {
    clips.setClipPlaying(video.id, true);
    setState('playing');
  }

  return (
    <View style={styles.clip}>
      <View style={styles.frame}>
        {state === 'idle' && (
          <>
            {posterUrl ? (
              <RemoteImage url={posterUrl} fallback={null} style={StyleSheet.absoluteFill} />
            ) : null}
            <PictureScrim />
            <IconButton
              icon="play"
              variant="accent"
              size={64}
              label={t('places.playVideo')}
              onPress={playVideo}
            />
          </>
        )}
        {state === 'playing' && <ClipPlayer video={video} onError={() => setState('failed')} />}
        {state === 'failed' && <MediaError message={t('places.videoFailed')} onRetry={playVideo} />}
      </View>
      <AppText variant="secondary">{joinLabels(duration, formatMediaCaption(video))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { gap: SPACING.sm },
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  player: { width: '100%', height: '100%' },
});
