import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { BYTES_PER_MB } from '@/config/media';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useAudioUpload } from '@/hooks/tourAuthoring/useAudioUpload';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenNarration } from '@/hooks/useNarration';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Media } from '@/types/api';

interface StopAudioFieldProps {
  tourId: string;
  stopId: string;
  audio: Media | null;
  title: string;
  maxBytes: number;
  onRemove(): void;
}

function AudioPreview({ audio, title, onRemove }: StopAudioFieldProps & { audio: Media }) {
  const { t } = useTranslation();
  const { resolveUrl } = useServices();
  const { formatClock } = useFormatters();
  const { status, isPlaying, togglePlayback } = useScreenNarration({
    id: `media-${audio.id}`,
    title,
    albumTitle: title,
    passages: [],
    audioUri: resolveUrl(audio.url),
    artworkUri: null,
  });

  return (
    <Card style={styles.preview}>
      <IconButton
        variant="accent"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'tourAuthoring.audio.pause' : 'tourAuthoring.audio.play')}
        onPress={togglePlayback}
      />
      <AppText
        variant="label"
        color={status === 'failed' ? 'danger' : 'text'}
        style={styles.length}
      >
        {status === 'failed' ? t('places.audioFailed') : formatClock(audio.durationSec ?? 0)}
      </AppText>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('tourAuthoring.audio.remove')}
        onPress={onRemove}
      />
    </Card>
  );
}

export function StopAudioField(props: StopAudioFieldProps) {
  const { t } = useTranslation();
  const { tourId, stopId, audio, maxBytes } = props;
  const getErrorMessage = useErrorMessage();
  const upload = useAudioUpload(tourId, stopId, maxBytes);
  const megabytes = maxBytes / BYTES_PER_MB;
  // The general message names a refused codec.
  const isWrongTypeOrSize =
    hasErrorCode(upload.error, 'payload_too_large', 'unsupported_media_type') &&
    !upload.error.details?.codec;
  const error = isWrongTypeOrSize
    ? t('tourAuthoring.audio.refused', { megabytes })
    : getErrorMessage(upload.error);

  return (
    <Field
      label={t('tourAuthoring.audio.label')}
      hint={t('tourAuthoring.audio.hint', { megabytes })}
      error={upload.hasFailed ? error : null}
    >
      {audio && <AudioPreview {...props} audio={audio} />}
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        label={t(audio ? 'tourAuthoring.audio.replace' : 'tourAuthoring.audio.add')}
        isLoading={upload.isUploading}
        onPress={upload.startUpload}
      />
      {upload.progress !== undefined && (
        <ProgressBar label={t('tourAuthoring.audio.uploading')} progress={upload.progress} />
      )}
      {(upload.hasFailed || upload.isUploading) && (
        <Button
          variant="text"
          label={t('tourAuthoring.audio.discardUpload')}
          onPress={upload.discardUpload}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  length: { flex: 1 },
});
