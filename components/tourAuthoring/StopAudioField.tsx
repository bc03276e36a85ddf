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
import type { Language } from '@/types/language';

interface StopAudioFieldProps {
  stopId: string;
  audio: Media | null;
  title: string;
  language: Language;
  maxBytes: number;
  onChange(audio: Media | null): void;
}

function AudioPreview({
  audio,
  title,
  language,
  onChange,
}: StopAudioFieldProps & { audio: Media }) {
  const { t } = useTranslation();
  const { resolveUrl } = useServices();
  const { formatClock } = useFormatters();
  const { status, isPlaying, togglePlayback } = useScreenNarration({
    id: `media-${audio.id}`,
    title,
    albumTitle: title,
    language,
    text: '',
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
        onPress={() => onChange(null)}
      />
    </Card>
  );
}

export function StopAudioField(props: StopAudioFieldProps) {
  const { t } = useTranslation();
  const { stopId, audio, maxBytes, onChange } = props;
  const getErrorMessage = useErrorMessage();
  const upload = useAudioUpload(stopId, maxBytes, onChange);
  const megabytes = maxBytes / BYTES_PER_MB;
  const error = hasErrorCode(upload.error, 'payload_too_large', 'unsupported_media_type')
    ? t('tourAuthoring.audio.refused', { megabytes })
    : upload.error && getErrorMessage(upload.error);

  return (
    <Field
      label={t('tourAuthoring.audio.label')}
      hint={t('tourAuthoring.audio.hint', { megabytes })}
      error={error}
    >
      {audio && <AudioPreview {...props} audio={audio} />}
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        label={t(audio ? 'tourAuthoring.audio.replace' : 'tourAuthoring.audio.add')}
        isLoading={upload.isUploading}
        onPress={upload.startUpload}
      />
      {upload.progress !== null && (
        <ProgressBar label={t('tourAuthoring.audio.uploading')} progress={upload.progress} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  length: { flex: 1 },
});
