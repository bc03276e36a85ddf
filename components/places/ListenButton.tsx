import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { APP_NAME } from '@/config/appName';
import { useLanguage } from '@/hooks/useLanguage';
import { useScreenNarration } from '@/hooks/useNarration';
import type { Place } from '@/types/api';
import { listPlacePassages } from '@/utils/placeSpeech';

/** Reads the place aloud, each passage with a voice for the language that it is written in. */
export function ListenButton({ place, isEasyLanguage }: { place: Place; isEasyLanguage: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const passages = listPlacePassages(place, { language, t, isEasyLanguage });
  const { status, isPlaying, togglePlayback } = useScreenNarration({
    // A new ID stops the reading of the other version.
    id: `place-${place.id}${isEasyLanguage ? '-easy' : ''}`,
    title: place.title,
    albumTitle: APP_NAME,
    passages,
    audioUri: null,
    artworkUri: null,
  });

  useEffect(() => {
    if (status === 'failed') toast.error(t('places.audioFailed'));
  }, [status, t]);

  if (passages.length === 0) return null;
  const startLabel = status === 'paused' ? t('places.resume') : t('places.listen');
  return (
    <Button
      variant="secondary"
      icon={isPlaying ? 'pause' : 'headset-outline'}
      label={isPlaying ? t('places.pause') : startLabel}
      onPress={togglePlayback}
      style={{ flexGrow: 1 }}
    />
  );
}
