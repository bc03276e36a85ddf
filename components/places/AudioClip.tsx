import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenNarration } from '@/hooks/useNarration';
import type { Media, Schemas } from '@/types/api';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

export function AudioClip({ audio, place }: { audio: Media; place: Schemas['PlaceContent'] }) {
  const { t } = useTranslation();
  const { resolveUrl } = useServices();
  const { formatClock } = useFormatters();
  const title = audio.caption ?? place.title;
  const { status, isPlaying, togglePlayback } = useScreenNarration({
    id: `media-${audio.id}`,
    title,
    albumTitle: place.title,
    passages: [],
    audioUri: resolveUrl(audio.url),
    artworkUri: place.thumbnailUrl && resolveUrl(place.thumbnailUrl),
  });
  const duration = audio.durationSec ? formatClock(audio.durationSec) : null;
  return (
    <Card style={styles.card}>
      <IconButton
        variant="accent"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'places.pauseRecording' : 'places.playRecording', { title })}
        onPress={togglePlayback}
      />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">
          {joinLabels(duration, formatMediaCaption({ ...audio, caption: null }))}
        </AppText>
        <FieldError message={status === 'failed' ? t('places.audioFailed') : null} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
