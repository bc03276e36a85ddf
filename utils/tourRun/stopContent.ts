import type { Media, TourStop } from '@/types/api';
import type { SpokenPassage } from '@/types/speech';
import { listPlacePassages, type SpeechOptions } from '@/utils/placeSpeech';

export function findStopImage(stop: TourStop): Media | undefined {
  return stop.place.media.find((media) => media.kind === 'image');
}

/** A recording is in standard language, so a text in easy language replaces it. */
export function findStopRecording(stop: TourStop, isEasyLanguage: boolean): Media | null {
  return isEasyLanguage && stop.place.easyLanguageBody ? null : stop.audio;
}

/** What is read aloud instead of a recording. */
export function listStopPassages(
  { place, transcript }: TourStop,
  options: SpeechOptions,
): SpokenPassage[] {
  const { language, isEasyLanguage } = options;
  const hasEasyText = isEasyLanguage && place.easyLanguageBody !== null;
  const passages =
    transcript && !hasEasyText
      ? [{ text: transcript, language }]
      : listPlacePassages(place, options);
  return passages.length > 0 ? passages : [{ text: place.title, language: place.contentLanguage }];
}
