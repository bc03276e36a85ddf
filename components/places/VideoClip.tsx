import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MediaError } from '@/components/ui/MediaError';
import { PictureScrim } from '@/components/ui/PictureScrim';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Media } from '@/types/api';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

/** Loads nothing and plays nothing until the visitor presses Play. */
export function VideoClip({ video, posterUrl }: { video: Media; posterUrl: string | undefined }) {
  const { t } = useTranslation();
  const { adapters, narration, resolveUrl } = useServices();
  const { formatClock } = useFormatters();
  const [state, setState] = useState<'idle' | 'playing' | 'failed'>('idle');
  const duration = video.durationSec ? formatClock(video.durationSec) : null;

  // The screen stays mounted below the next one, where the clip would keep playing.
  useFocusEffect(useCallback(() => () => setState('idle'), []));

  function playVideo() {
    narration.pause();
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
        {state === 'playing' && (
          <adapters.VideoView
            uri={resolveUrl(video.url)}
            style={styles.player}
            onError={() => setState('failed')}
          />
        )}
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
